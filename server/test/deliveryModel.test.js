// Random histories of a small club, run against the server and against a plain model of the rules.
import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { startSession } from '../services/sessions.js';
import { clientFor, readAll, startStandIn } from './support/index.js';

const VINS = [1, 2, 3, 4];

const createWorld = async (standIn) => {
  const office = await standIn.addAdministrator();
  const people = [];
  let messages = [];
  const ownerOf = (vin) =>
    people.find((one) => one.status === 'verified' && one.vins.includes(vin));

  const decide = async (person, action, from, to, body) => {
    const { status } = await office.post(`/admin/members/${person.id}/${action}`, body);
    const allowed =
      from.includes(person.status) &&
      (action !== 'verify' || take(person, person.vins, body.transfer));
    assert.equal(status, allowed ? 200 : 409, action);
    if (allowed) person.status = to;
    return allowed;
  };
  const take = (person, vins, transfer) => {
    const holders = people.filter(
      (other) =>
        other !== person &&
        other.status !== 'pending' &&
        other.vins.some((vin) => vins.includes(vin)),
    );
    if (holders.length > 0 && !transfer) return false;
    for (const holder of holders) holder.vins = holder.vins.filter((vin) => !vins.includes(vin));
    return true;
  };

  const steps = {
    async join({ vin }) {
      const client = await standIn.addMember({ status: 'pending', vins: [vin] });
      people.push({
        id: client.id,
        client,
        status: 'pending',
        vins: [vin],
        blocks: new Set(),
      });
    },
    verify: ({ person, flag }) =>
      decide(person, 'verify', ['pending'], 'verified', { transfer: flag }),
    async suspend({ person, flag }) {
      if (!(await decide(person, 'suspend', ['verified'], 'suspended', { withdraw_held: flag })))
        return;
      if (flag) messages = messages.filter(({ from, to }) => from !== person || to);
      person.client = null;
    },
    reinstate: ({ person }) => decide(person, 'reinstate', ['suspended'], 'verified'),
    async unverify({ person }) {
      if (!(await decide(person, 'unverify', ['verified', 'suspended'], 'pending'))) return;
      for (const message of messages) {
        if (message.to === person) Object.assign(message, { to: null, read: false });
      }
    },
    async transfer({ person, vin, flag }) {
      const vins = [...new Set([...person.vins, vin])];
      const { status } = await office.put(`/admin/members/${person.id}/vins`, {
        vins,
        transfer: flag,
      });
      const allowed = person.status === 'pending' || take(person, vins, flag);
      assert.equal(status, allowed ? 200 : 409);
      if (allowed) person.vins = vins;
    },
    async sell({ person, vin }) {
      if (!person.client) return;
      await person.client.delete(`/me/vins/${vin}`);
      person.vins = person.vins.filter((other) => other !== vin);
    },
    async block({ person, other, flag }) {
      if (person.status !== 'verified' || other.status !== 'verified' || other === person) return;
      await person.client[flag ? 'put' : 'delete'](`/me/blocks/${other.id}`);
      person.blocks[flag ? 'add' : 'delete'](other);
    },
    async send({ person, vin }) {
      if (!person.client) return;
      const { code, body } = await person.client.send(vin);
      const refusals = [
        person.status === 'pending' && 'awaiting_verification',
        person.vins.includes(vin) && 'own_vin',
        ownerOf(vin)?.blocks.has(person) && 'blocked',
        messages.filter(({ from }) => from === person).length >= 20 && 'daily_limit',
      ];
      assert.equal(code, refusals.find(Boolean));
      if (!code) messages.unshift({ id: body.id, from: person, vin, to: null, read: false });
    },
    async read({ person }) {
      const message = messages.find(({ to, read }) => to === person && !read);
      if (!message || person.status !== 'verified') return;
      await person.client.post(`/messages/${message.id}/read`);
      message.read = true;
    },
  };

  const ids = (list) => list.map(({ id }) => id);
  const checkPerson = async (person) => {
    const inbox = messages.filter(({ to, from }) => to === person && !person.blocks.has(from));
    assert.deepEqual(ids(await readAll(person.client, '/messages?box=inbox')), ids(inbox));
    const sent = await person.client.read('/messages?box=sent');
    assert.deepEqual(ids(sent.items), ids(messages.filter(({ from }) => from === person)));
    assert.equal(sent.unread, inbox.filter(({ read }) => !read).length, 'the badge');
    const notTheirs = messages.find(({ from, to }) => from !== person && to !== person);
    if (notTheirs) assert.equal((await person.client.get(`/messages/${notTheirs.id}`)).status, 404);
  };

  return async ([name, who, whom, vin, flag]) => {
    await steps[name]({
      person: people[who % people.length],
      other: people[whom % people.length],
      vin,
      flag,
    });
    // The whole delivery rule: whatever waits goes to its car's verified owner, if there is one.
    for (const message of messages) message.to ??= ownerOf(message.vin) ?? null;
    assert.deepEqual(
      await standIn
        .db('messages')
        .orderBy('seq', 'desc')
        .select('id', 'state', 'recipient_member_id'),
      messages.map(({ id, to }) => ({
        id,
        state: to ? 'delivered' : 'held',
        recipient_member_id: to?.id ?? null,
      })),
    );
    for (const number of VINS) {
      assert.equal(standIn.context.memory.directory.ownerOf(number)?.id, ownerOf(number)?.id);
    }
    for (const person of people.filter(({ status }) => status !== 'suspended')) {
      const signIn = () => standIn.context.write((trx) => startSession(trx, person.id));
      person.client ??= clientFor(standIn.address, (await signIn()).access_token);
      if (person.status === 'verified') await checkPerson(person);
    }
  };
};

const WEIGHTS = {
  join: 1,
  verify: 4,
  suspend: 1,
  reinstate: 3,
  unverify: 1,
  transfer: 2,
  sell: 2,
  block: 2,
  send: 8,
  read: 2,
};
const step = fc.tuple(
  fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  fc.nat(20),
  fc.nat(20),
  fc.constantFrom(...VINS),
  fc.boolean(),
);
const OPENING = [0, 1, 2].flatMap((at) => [
  ['join', 0, 0, at + 1],
  ['verify', at, 0, 0, false],
]);

test('nothing is lost, left held, shown to a third party or miscounted', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 60 }), async (history) => {
      const standIn = await startStandIn();
      try {
        const run = await createWorld(standIn);
        for (const one of [...OPENING, ...history]) await run(one);
      } finally {
        await standIn.stop();
      }
    }),
    { numRuns: 15 },
  ));
