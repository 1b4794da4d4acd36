// Random histories with a backup in the middle. After a restore, nobody can see, receive or sign in
// to more than they could just before it.
import assert from 'node:assert/strict';
import { join } from 'node:path';
import test from 'node:test';
import fc from 'fast-check';
import { RELEASABLE_FIELDS } from '#rules';
import { setPassword } from '../services/sessions.js';
import { databaseIn } from '../storage/dataFolder.js';
import { restore } from '../services/restoring/restore.js';
import { createModel } from './support/clubModel.js';
import { OPENING, step, VINS } from './support/clubSteps.js';
import { PASSWORD, readAll, startStandIn, temporaryFolder } from './support/index.js';

/** What members and administrators do that the model of delivery has no need of. */
const OWN_STEPS = {
  release: ({ person, fields }) => person.client?.showOnly(fields),
  edit: ({ person, serial }) =>
    person.client?.patch('/me', { phone: `555 010${serial}`, email: `new${serial}@example.org` }),
  password: ({ standIn, person, serial }) =>
    standIn.context
      .write((trx) => setPassword(trx, person.id, `hash ${serial}`, { except: undefined }))
      .then(() => (person.client = null)),
  async leave({ model, person }) {
    if (model.people.length < 3 || !person.client) return;
    const { status } = await person.client.delete('/me', { password: PASSWORD });
    if (status === 204) await model.run(['remove', model.people.indexOf(person), 0]);
  },
  addAdministrator: ({ standIn, serial }) => standIn.addAdministrator(`deputy${serial}`),
  async removeAdministrator({ office }) {
    const { items, you } = await office.read('/admin/administrators');
    const other = items.find(({ id }) => id !== you);
    if (other) await office.delete(`/admin/administrators/${other.id}`);
  },
};

const ownStep = fc.tuple(
  fc.constantFrom('release', 'release', ...Object.keys(OWN_STEPS)),
  fc.nat(20),
  fc.subarray(RELEASABLE_FIELDS),
);
const steps = fc.array(
  fc.oneof({ arbitrary: step, weight: 3 }, { arbitrary: ownStep, weight: 1 }),
  {
    minLength: 35,
    maxLength: 45,
  },
);

/** Everything that anyone can see, receive or sign in to, as one line for each thing. */
const listAccess = async (standIn) => {
  const { db } = standIn;
  const lines = (await db('administrators')).map(
    (one) => `${one.id} signs in with ${one.password_hash}`,
  );
  const everyone = await db('members');
  for (const { id, status, email_key, password_hash } of everyone) {
    if (status === 'suspended') continue;
    lines.push(`${id} signs in as ${email_key} with ${password_hash}`);
    if (status !== 'verified') continue;
    const member = await standIn.signIn({ id });
    for (const box of ['inbox', 'sent']) {
      const messages = await readAll(member, `/messages?box=${box}`);
      lines.push(...messages.map((message) => `${id} has ${message.id} in ${box}`));
    }
    const blocked = (await member.read('/me/blocks')).items.map((one) => one.id);
    for (const other of everyone) {
      if (other.status === 'verified' && !blocked.includes(other.id)) {
        lines.push(`${other.id} can write to ${id}`);
      }
      const { status: found, body } = await member.get(`/members/${other.id}`);
      const { vins = [], ...fields } = found === 200 ? body : {};
      lines.push(...vins.map((number) => `${other.id} receives for ${number}`));
      lines.push(...Object.entries(fields).map((field) => `${id} sees ${other.id} ${field}`));
    }
  }
  for (const number of VINS) {
    const held = db('messages').where({ state: 'held', target_vin: number });
    if (standIn.context.memory.directory.ownerOf(number)) assert.deepEqual(await held, []);
  }
  return lines;
};

const withClub = async (folder, work) => {
  const standIn = await startStandIn({ file: databaseIn(folder) });
  return work(standIn).finally(standIn.stop);
};

test('a restore gives nobody more than they had just before it, nor does a second', () =>
  fc.assert(
    fc.asyncProperty(steps, steps, async (before, after) => {
      const folder = temporaryFolder();
      const backup = join(folder, 'backup.sqlite');
      const had = await withClub(folder, async (standIn) => {
        const office = await standIn.addAdministrator();
        const model = createModel(standIn, office);
        let serial = 0;
        const run = async (history) => {
          for (const one of history) {
            const [name, who, fields] = one;
            const person = model.people[who % model.people.length];
            if (!OWN_STEPS[name]) await model.run(one);
            // The model expects an applicant to use their link with the details that they applied
            // with.
            else if (!person.invitation || person.invitation.ended)
              await OWN_STEPS[name]({ standIn, office, model, person, fields, serial: ++serial });
            if (person?.status === 'verified') person.client ??= await standIn.signIn(person);
          }
        };
        await run([...OPENING, ...before]);
        await standIn.db.raw('vacuum into ?', backup);
        await run(after);
        return listAccess(standIn);
      });
      const outcomes = [];
      for (let time = 0; time < 2; time++) {
        await restore(folder, backup);
        outcomes.push(await withClub(folder, listAccess));
      }
      assert.deepEqual(
        outcomes.flat().filter((line) => !had.includes(line)),
        [],
      );
      assert.ok(outcomes[0].length > 0);
    }),
    { numRuns: 8, endOnFailure: true },
  ));
