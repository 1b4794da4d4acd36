// A plain model of who holds which car and who has which message. Each step acts on the real
// server too, and checks that it is allowed or refused as the model says.
import assert from 'node:assert/strict';
import { joinRequest } from './index.js';

export const createModel = (standIn, office) => {
  const model = { people: [], messages: [], holdings: [] };
  const { people, holdings } = model;
  let arrivals = 0;
  let strangers = 0;
  const invitations = [];
  const vouching = new Map();

  const ownerOf = (vin) =>
    people.find((one) => one.status === 'verified' && one.vins.includes(vin));
  const isHeld = ({ to }) => to === null;
  const drop = (unwanted) => (model.messages = model.messages.filter((one) => !unwanted(one)));
  const holdingOf = (vin) => holdings.find((one) => one.vin === vin && !one.end);
  const latestOf = (person, vin) =>
    holdings.findLast((one) => one.person === person && one.vin === vin);
  const endInvitationOf = ({ invitation }) => {
    if (!invitation) return;
    invitation.ended = true;
    if (vouching.get(invitation.vin) === invitation) vouching.delete(invitation.vin);
  };
  const startHolding = (holding) => {
    holdings.push(holding);
    vouching.delete(holding.vin);
    if (holding.person.invitation?.vin === holding.vin) endInvitationOf(holding.person);
  };
  const erase = (person) => {
    people.splice(people.indexOf(person), 1);
    person.status = 'deleted';
    followCars('deleted');
    drop(({ from }) => from === person);
  };
  /** Ends and starts holdings to fit the cars that each person has by now. */
  const followCars = (end = 'sold') => {
    const owned = ({ status, vins }) => (['verified', 'suspended'].includes(status) ? vins : []);
    for (const one of holdings) if (!owned(one.person).includes(one.vin)) one.end ??= end;
    for (const person of people) {
      for (const vin of owned(person)) if (!holdingOf(vin)) startHolding({ person, vin });
    }
  };
  const markMistake = (holding) => {
    if (!holding) return;
    Object.assign(holding, { end: 'mistake', untrue: true });
    drop((message) => message.holding === holding && message.from.status === 'pending');
    for (const message of model.messages) {
      if (message.fromHolding === holding) message.fromVin = null;
      if (message.holding === holding)
        Object.assign(message, { to: null, holding: null, read: false });
    }
  };
  const take = (person, vins, { transfer, transfer_reason } = {}) => {
    const taken = vins.map(holdingOf).filter((one) => one && one.person !== person);
    if (taken.length > 0 && !transfer) return false;
    for (const holding of taken) {
      holding.person.vins = holding.person.vins.filter((vin) => vin !== holding.vin);
      holding.end = 'sold';
      if (transfer_reason === 'mistake') markMistake(holding);
      startHolding({ person, vin: holding.vin, takenFrom: holding.person });
    }
    return true;
  };
  const decide = async (person, action, from, to, body) => {
    const { status } = await office.post(`/admin/members/${person.id}/${action}`, body);
    const allowed =
      from.includes(person.status) && (action !== 'verify' || take(person, person.vins, body));
    assert.equal(status, allowed ? 200 : 409, action);
    if (allowed) person.status = to;
    return allowed;
  };

  const assign = async (person, vins, more) => {
    const body = { vins, expected_vins: person.vins, ...more };
    const { status } = await office.put(`/admin/members/${person.id}/vins`, body);
    const allowed = person.status === 'pending' || take(person, vins, more);
    assert.equal(status, allowed ? 200 : 409);
    if (allowed) person.vins = vins;
  };

  const write = async (person, request, refusals, message) => {
    const { code, body } = await person.client.post('/messages', { ...request, body: 'Hello' });
    const expected = [
      person.status === 'pending' && 'awaiting_verification',
      ...refusals,
      person.blocks.has(message.to) && 'unblock_first',
      message.to?.blocks.has(person) && 'blocked',
      model.messages.filter(({ from }) => from === person).length >= 20 && 'daily_limit',
    ];
    assert.equal(code, expected.find(Boolean));
    if (code) return;
    assert.equal(body.target_vin, message.vin);
    const fromVin = body.sender_vin;
    const fromHolding = holdingOf(fromVin);
    const holding = message.to && !message.isReply ? holdingOf(message.vin) : null;
    const sent = { id: body.id, from: person, fromVin, fromHolding, holding, arrival: ++arrivals };
    model.messages.unshift({ ...message, ...sent });
  };

  const steps = {
    async join({ vin }) {
      const client = await standIn.addMember({ status: 'pending', vins: [vin] });
      people.push({ id: client.id, client, status: 'pending', vins: [vin], blocks: new Set() });
    },
    async invite({ vin }) {
      const name = `Invitee ${++strangers}`;
      const details = {
        first_name: 'Robin',
        last_name: name,
        email: `${strangers}@example.org`,
        vins: [vin],
      };
      const { id, code } = (await office.post('/admin/invitations', details)).body;
      invitations.push({ id, code, details, vin });
      vouching.set(vin, invitations.at(-1));
    },
    async applyWithoutLink({ invitation }) {
      if (!invitation || invitation.ended || invitation.applicant) return;
      const client = await standIn.addMember({ ...invitation.details, status: 'pending' });
      const { id, vins } = client;
      invitation.applicant = { id, client, status: 'pending', vins, blocks: new Set(), invitation };
      people.push(invitation.applicant);
    },
    async useLink({ invitation }) {
      if (!invitation) return;
      const { code, details, vin, ended, applicant } = invitation;
      const request = joinRequest({ ...details, invitation: code });
      const answer = await standIn.visitor.post('/members/join-requests', request);
      assert.equal(answer.code, ended ? 'wrong_code' : undefined);
      if (ended) return;
      const status = vouching.get(vin) === invitation && !holdingOf(vin) ? 'verified' : 'pending';
      assert.equal(answer.body.status, status);
      const person = applicant?.status === 'pending' ? applicant : { blocks: new Set() };
      assert.equal(answer.body.member_id, (person.id ??= answer.body.member_id));
      if (!people.includes(person)) people.push(person);
      endInvitationOf(Object.assign(person, { status, vins: [vin], invitation }));
    },
    async reissueAll() {
      const { items } = (await office.post('/admin/invitations/reissue', { status: 'open' })).body;
      const standing = invitations.filter((one) => vouching.get(one.vin) === one);
      assert.deepEqual(
        items.map(({ id }) => id),
        standing.map(({ id }) => id),
      );
      standing.forEach((one, at) => (one.code = items[at].code));
    },
    async reject({ person }) {
      if (person.status !== 'pending' || people.length < 3) return;
      await office.post(`/admin/members/${person.id}/reject`);
      for (const vin of person.vins) vouching.delete(vin);
      endInvitationOf(person);
      erase(person);
    },
    verify: ({ person, flag, why }) =>
      decide(person, 'verify', ['pending'], 'verified', { transfer: flag, transfer_reason: why }),
    async suspend({ person, flag }) {
      if (!(await decide(person, 'suspend', ['verified'], 'suspended', { withdraw_held: flag })))
        return;
      if (flag) drop((message) => message.from === person && isHeld(message));
      endInvitationOf(person);
      person.client = null;
    },
    reinstate: ({ person }) => decide(person, 'reinstate', ['suspended'], 'verified'),
    async unverify({ person, vin, flag }) {
      const take_back = flag ? [vin] : undefined;
      if (!(await decide(person, 'unverify', ['verified', 'suspended'], 'pending', { take_back })))
        return;
      followCars('mistake');
      endInvitationOf(person);
      drop((message) => message.from === person && isHeld(message));
      for (const number of take_back ?? person.vins) markMistake(latestOf(person, number));
    },
    transfer: ({ person, vin, flag, why }) =>
      assign(person, [...new Set([...person.vins, vin])], { transfer: flag, transfer_reason: why }),
    async buyBack({ vin }) {
      const { person } = holdings.findLast((one) => one.vin === vin && one.end === 'sold') ?? {};
      if (people.includes(person)) await steps.transfer({ person, vin, flag: true });
    },
    async takeBack({ person, vin, flag }) {
      const holding = latestOf(person, vin);
      const owner = flag && holding && !holding.end && holding.takenFrom;
      const givesBack = ['verified', 'suspended'].includes(owner?.status);
      const kept = person.vins.filter((other) => other !== vin);
      await assign(person, kept, { take_back: [vin], give_back: givesBack ? [vin] : [] });
      markMistake(holding);
      if (givesBack) owner.vins = [...owner.vins, vin];
    },
    async handOn({ person }) {
      if (person.status === 'pending') return;
      await assign(person, person.vins, { hand_on: person.vins });
      const isDeleted = (one) => one.person.status === 'deleted' && one.end !== 'sold';
      for (const vin of person.vins) {
        markMistake(holdings.findLast((one) => one.vin === vin && isDeleted(one)));
      }
    },
    async remove({ person }) {
      if (people.length < 3) return;
      await office.delete(`/admin/members/${person.id}`);
      endInvitationOf(person);
      erase(person);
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
    async send({ person, other, vin, flag }) {
      if (!person.client) return;
      const to = ownerOf(vin) ?? null;
      const expected = flag && other.vins.includes(vin) ? other : undefined;
      const refusals = [
        person.vins.includes(vin) && 'own_vin',
        expected && expected !== to && 'recipient_changed',
      ];
      await write(person, { target_vin: vin, expected_recipient: expected?.id }, refusals, {
        vin,
        to,
      });
    },
    async reply({ person, flag }) {
      const isTheirs = ({ from, to }) => to && [from, to].includes(person);
      const first = model.messages[flag ? 'find' : 'findLast'](isTheirs);
      if (!person.client || !first) return;
      const [to, vin] = first.to === person ? [first.from, first.fromVin] : [first.to, first.vin];
      const unreachable = (to === person || to.status !== 'verified') && 'unreachable';
      const message = { vin, to, isReply: true };
      await write(person, { reply_to: first.id }, [unreachable], message);
    },
    async withdraw({ person }) {
      const message = model.messages.find(({ from }) => from === person);
      if (!message || person.status !== 'verified') return;
      const { status } = await person.client.delete(`/messages/${message.id}`);
      assert.equal(status, isHeld(message) ? 204 : 409);
      drop((one) => one === message && isHeld(one));
    },
    async read({ person }) {
      const message = model.messages.find(({ to, read }) => to === person && !read);
      if (!message || person.status !== 'verified') return;
      await person.client.post(`/messages/${message.id}/read`);
      message.read = true;
    },
  };

  return Object.assign(model, {
    ownerOf,
    holdingOf,
    async run([name, who, whom, vin, flag, why]) {
      const [person, other] = [who, whom].map((at) => people[at % people.length]);
      const invitation = invitations.at(-1 - (whom % 3));
      await steps[name]({ person, other, vin, flag, why, invitation });
      followCars();
      for (const one of people.filter(({ status }) => status !== 'suspended')) {
        one.client ??= await standIn.signIn(one);
      }
      // The whole delivery rule: whatever waits goes to its car's verified owner, if there is one.
      for (const message of model.messages.filter(isHeld).reverse()) {
        const to = ownerOf(message.vin) ?? null;
        Object.assign(message, { to, holding: to && holdingOf(message.vin), arrival: ++arrivals });
      }
    },
  });
};
