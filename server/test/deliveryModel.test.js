// Random histories of a small club, run against the server and against a plain model of the rules.
import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { createModel } from './support/clubModel.js';
import { OPENING, step, VINS } from './support/clubSteps.js';
import { readAll, startStandIn } from './support/index.js';

const ids = (list) => list.map(({ id }) => id);

const checkThread = async ({ messages }, person, inbox, message) => {
  const other = message.from === person ? message.to : message.from;
  const sent = messages.filter(({ from, to }) => from === person && to === other);
  const thread = messages.filter((one) => {
    if (!other) return sent.includes(one) && one.vin === message.vin;
    if (other.status === 'deleted') return one === message;
    return sent.includes(one) || (inbox.includes(one) && one.from === other);
  });
  assert.deepEqual(
    ids(await readAll(person.client, `/messages/${message.id}/thread?`)),
    ids(thread),
  );
};

const checkPerson = async (model, person) => {
  const { messages } = model;
  const inbox = messages
    .filter(({ to, from }) => to === person && !person.blocks.has(from))
    .sort((a, b) => b.arrival - a.arrival);
  assert.deepEqual(ids(await readAll(person.client, '/messages?box=inbox')), ids(inbox));
  const sent = await person.client.read('/messages?box=sent');
  assert.deepEqual(ids(sent.items), ids(messages.filter(({ from }) => from === person)));
  assert.equal(sent.unread, inbox.filter(({ read }) => !read).length, 'the badge');

  const isTheirs = ({ from, to }) => from === person || to === person;
  if (messages.some(isTheirs)) await checkThread(model, person, inbox, messages.find(isTheirs));
  const notTheirs = messages.filter((message) => !isTheirs(message));
  for (const { id } of new Set([
    ...notTheirs.slice(0, 1),
    ...notTheirs.filter(({ isReply }) => isReply).slice(0, 1),
  ])) {
    for (const path of [id, `${id}/thread`]) {
      assert.equal((await person.client.get(`/messages/${path}`)).status, 404);
    }
  }
};

/**
 * Nobody can ever read a message that arrived during another person's true holding. This follows
 * where the server put each message, and takes from the model only what the office has declared.
 */
const checkPrivacy = async ({ db }, model, arrivedIn) => {
  for (const row of await db('messages').whereNotNull('recipient_member_id')) {
    const last = arrivedIn.get(row.id);
    const moved = last && last.recipientId !== row.recipient_member_id;
    assert.ok(!moved || last.holding?.untrue, 'a message left a true holding');
    if (last && !moved && !last.holding?.untrue) continue;
    const holding = row.reply_to ? null : model.holdingOf(row.target_vin);
    arrivedIn.set(row.id, { recipientId: row.recipient_member_id, holding });
  }
};

const checkAll = async (standIn, model) => {
  const byCar = (a, b) => a.vin_number - b.vin_number;
  assert.deepEqual(
    await standIn.db('holdings').select('vin_number', 'end_reason').orderBy(['vin_number', 'id']),
    model.holdings.map(({ vin, end = null }) => ({ vin_number: vin, end_reason: end })).sort(byCar),
  );
  assert.deepEqual(
    await standIn
      .db('messages')
      .orderBy('seq', 'desc')
      .select('id', 'sender_vin', 'state', 'recipient_member_id'),
    model.messages.map(({ id, fromVin, to }) => ({
      id,
      sender_vin: fromVin,
      state: to ? 'delivered' : 'held',
      recipient_member_id: to && to.status !== 'deleted' ? to.id : null,
    })),
  );
  for (const number of VINS) {
    assert.equal(standIn.context.memory.directory.ownerOf(number)?.id, model.ownerOf(number)?.id);
  }
  for (const person of model.people.filter(({ status }) => status === 'verified')) {
    await checkPerson(model, person);
  }
};

test('nothing is lost, left held, shown to a third party or miscounted', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 60 }), async (history) => {
      const standIn = await startStandIn();
      try {
        const model = createModel(standIn, await standIn.addAdministrator());
        const arrivedIn = new Map();
        for (const one of [...OPENING, ...history]) {
          await model.run(one);
          await checkPrivacy(standIn, model, arrivedIn);
          await checkAll(standIn, model);
        }
      } finally {
        await standIn.stop();
      }
    }),
    // Shrinking a history of this length would take many minutes.
    { numRuns: 15, endOnFailure: true },
  ));
