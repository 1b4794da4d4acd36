// Each release's database, as that release wrote it, under today's code.
import assert from 'node:assert/strict';
import test from 'node:test';
import Database from 'better-sqlite3';
import { connect } from '../models/database.js';
import { databaseIn, openDatabase } from '../storage/dataFolder.js';
import { fixtureFolder, openOffice } from './support/folders.js';
import { casePath, clientFor, joinRequest, PASSWORD, placesHolding } from './support/index.js';

const folderOf = (release) => fixtureFolder('', casePath(`release-${release}.sqlite`));

for (const release of ['1.0.0', '1.1.0', '1.2.0']) {
  test(`migrating release ${release} keeps every value`, async () => {
    const file = databaseIn(folderOf(release));
    const before = new Database(file);
    const tables = before
      .prepare(
        "select name from sqlite_master where type = 'table' and name not like 'knex%' and name not like 'sqlite%'",
      )
      .pluck()
      .all()
      .map((table) => [table, before.prepare(`select * from ${table} order by rowid`).all()]);
    before.close();
    assert.ok(tables.length > 12);

    const db = await openDatabase(file);
    for (const [table, rows] of tables) {
      // These two are the program's own bookkeeping.
      const stored = rows.map(({ search_text, unscrubbed, ...row }) => row);
      assert.deepEqual(
        await db(table)
          .select(Object.keys(stored[0] ?? {}))
          .orderBy('rowid'),
        stored,
        table,
      );
    }
    assert.deepEqual(await db.raw('pragma foreign_key_check'), []);
    await db.destroy();
  });
}

test('a database of release 1.0.0 opens whole', async (t) => {
  const { address, office } = await openOffice(t, fixtureFolder());
  const { body } = await clientFor(address).post('/auth/login', {
    login_id: 'harper',
    password: PASSWORD,
  });
  const harper = clientFor(address, body.access_token);
  const { cars, members, waiting_requests, open_updates, held_messages } =
    await office.read('/admin/overview');
  assert.deepEqual([cars, members, waiting_requests, open_updates, held_messages], [4, 3, 1, 2, 1]);
  const { city, options, owner } = await harper.read('/vehicles/525');
  assert.deepEqual(
    [city, options, owner.city],
    ['Köln', ['Luggage rack', 'Side stripes'], 'Austin'],
  );
  const { items, unread } = await harper.read('/messages');
  assert.deepEqual(
    [items[0].body, items[0].other_party.name, unread],
    ['Grüße 🚗', 'Kim Härtel', 1],
  );
  assert.deepEqual((await harper.read(`/messages/${items[0].id}/thread`)).items.at(-1), items[0]);
  assert.equal((await harper.read('/me/blocks')).items.length, 1);
  assert.equal(
    (await office.read('/admin/history?vin_number=10234')).items[0].note,
    'Saw the title',
  );
});

test('a database of release 1.1.0 opens whole', async (t) => {
  const { address, office } = await openOffice(t, folderOf('1.1.0'));
  const signIn = (login_id) =>
    clientFor(address).post('/auth/login', { login_id, password: PASSWORD });
  const harper = clientFor(address, (await signIn('harper')).body.access_token);
  const [reply] = (await harper.read('/messages')).items;
  const thread = await harper.read(`/messages/${reply.id}/thread`);
  assert.deepEqual(
    thread.items.map(({ body }) => body),
    ['A reply', 'Waited'],
  );
  assert.equal((await office.read(`/admin/members/${reply.sender_member_id}`)).proof, 'The title');
  const { items } = await office.read('/admin/invitations');
  assert.deepEqual(
    items.map(({ status, vins }) => [status, vins]),
    [
      ['open', [78]],
      ['used', [77]],
    ],
  );
  assert.equal((await signIn('declined@example.org')).body.error.reason, 'No proof');
  assert.equal((await office.read('/admin/places/merges')).items[0].city, 'Cologne');
});

test('a database of release 1.2.0 opens whole', async (t) => {
  const { address, office } = await openOffice(t, folderOf('1.2.0'));
  const login = { login_id: 'harper', password: PASSWORD };
  const { body } = await clientFor(address).post('/auth/login', login);
  const [update] = (await clientFor(address, body.access_token).read('/updates')).items;
  assert.deepEqual([update.text, update.reply], ['A question', 'An answer']);
  assert.equal((await office.read(`/admin/members/${body.member_id}`)).notes, 'Pays by cheque');
  assert.equal((await office.read('/admin/vehicles/525')).notes, 'Owner: Alex');
  const { items } = await office.read('/admin/members');
  assert.equal(items.filter(({ left_at }) => left_at).length, 1);
});

const SALES = '1.1.0-sales';

/** The club in that file, and a way to reach each of its members by last name. */
const clubWithSales = async (t) => {
  const { address, office } = await openOffice(t, folderOf(SALES));
  const { items } = await office.read('/admin/members');
  const visitor = clientFor(address);
  const idOf = (name) => items.find(({ last_name }) => last_name === name).id;
  return {
    office,
    visitor,
    assign: (name, body) => office.put(`/admin/members/${idOf(name)}/vins`, body),
    async messagesOf(name, box = 'inbox') {
      const login = { login_id: `${name}@example.org`, password: PASSWORD };
      const { access_token } = (await visitor.post('/auth/login', login)).body;
      return (await clientFor(address, access_token).read(`/messages?box=${box}`)).items;
    },
  };
};

test('the holdings of release 1.1.0 are worked out from its history', async (t) => {
  const { office, assign, messagesOf } = await clubWithSales(t);
  const { items } = await office.read('/admin/cars?vins=41;525;600');
  const brief = (one) =>
    [one.member?.name, one.end_reason, one.messages, one.taken_from?.name].join();
  assert.deepEqual(
    items.map(({ holdings }) => holdings.map(brief)),
    [
      ['Pat Buyer,mistake,0,'],
      ['Pat Seller,,1,Pat Buyer', 'Pat Buyer,sold,0,Pat Seller', 'Pat Seller,sold,2,'],
      [',deleted,1,', ',deleted,1,'],
    ],
  );
  await assign('Seller', { vins: [], take_back: [525] });
  await assign('Buyer', { vins: [525, 600], hand_on: [600] });
  const bodies = async (name) => (await messagesOf(name)).map(({ body }) => body);
  assert.deepEqual(await bodies('Seller'), ['For the seller', 'Waited for the seller']);
  assert.deepEqual(await bodies('Buyer'), ['For the true owner', 'During the mistake']);
  assert.equal((await messagesOf('Buyer', 'sent'))[0].sender_vin, null);
});

test('the invitations of release 1.1.0 vouch only where nothing newer was decided', async (t) => {
  const { visitor } = await clubWithSales(t);
  const outcome = async (last_name, number, invitation) => {
    const email = `${last_name}@example.org`;
    const request = joinRequest({ last_name, email, vins: [number], invitation });
    const { code, body } = await visitor.post('/members/join-requests', request);
    return code ?? body.status;
  };
  assert.equal(await outcome('Older', 700, 'CKKP-KUDQ-NTVP-DEYY'), 'pending');
  assert.equal(await outcome('Newer', 700, 'Y3CF-3ZG2-KERV-KX88'), 'verified');
  assert.equal(await outcome('Suspended', 701, 'GFS2-TEYF-T8R2-SGAC'), 'wrong_code');
  assert.equal(await outcome('Overtaken', 702, 'DWQW-RGGZ-FAQ8-EPM8'), 'pending');
});

test('what release 1.1.0 kept of deleted and declined people is erased', async () => {
  const file = databaseIn(folderOf(SALES));
  const stored = connect(file);
  assert.ok((await placesHolding(stored, /erased|no proof/i)).length > 5);
  await stored.destroy();
  const db = await openDatabase(file);
  assert.deepEqual(await placesHolding(db, /erased(?!-people)|no proof/i), []);
  await db.destroy();
});
