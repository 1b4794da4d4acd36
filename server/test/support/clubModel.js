// A plain model of who holds which car and who has which message. Each step acts on the real
// server too, and checks that it is allowed or refused as the model says.
import assert from 'node:assert/strict';
import { joinRequest } from './index.js';

export const createModel = (standIn, office) => {
  const model = { people: [], messages: [] };
  const { people } = model;
  let arrivals = 0;
  let invited = 0;

  const ownerOf = (vin) =>
    people.find((one) => one.status === 'verified' && one.vins.includes(vin));
  const isHeld = ({ to }) => to === null;
  const drop = (unwanted) => (model.messages = model.messages.filter((one) => !unwanted(one)));
  const holdAgain = (wasWith, vins) => {
    for (const message of model.messages) {
      if (!message.isReply && message.to && wasWith(message.to) && vins.includes(message.vin)) {
        Object.assign(message, { to: null, read: false });
      }
    }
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

  const decide = async (person, action, from, to, body) => {
    const { status } = await office.post(`/admin/members/${person.id}/${action}`, body);
    const allowed =
      from.includes(person.status) &&
      (action !== 'verify' || take(person, person.vins, body.transfer));
    assert.equal(status, allowed ? 200 : 409, action);
    if (allowed) person.status = to;
    return allowed;
  };

  const assign = async (person, vins, more) => {
    const body = { vins, expected_vins: person.vins, ...more };
    const { status } = await office.put(`/admin/members/${person.id}/vins`, body);
    const allowed = person.status === 'pending' || take(person, vins, more.transfer);
    assert.equal(status, allowed ? 200 : 409);
    if (allowed) person.vins = vins;
  };

  const write = async (person, request, refusals, message) => {
    const { code, body } = await person.client.post('/messages', { ...request, body: 'Hello' });
    const expected = [
      person.status === 'pending' && 'awaiting_verification',
      ...refusals,
      message.to?.blocks.has(person) && 'blocked',
      model.messages.filter(({ from }) => from === person).length >= 20 && 'daily_limit',
    ];
    assert.equal(code, expected.find(Boolean));
    if (code) return;
    assert.equal(body.target_vin, message.vin);
    const fromVin = body.sender_vin;
    model.messages.unshift({ ...message, id: body.id, from: person, fromVin, arrival: ++arrivals });
  };

  const steps = {
    async join({ vin }) {
      const client = await standIn.addMember({ status: 'pending', vins: [vin] });
      people.push({ id: client.id, client, status: 'pending', vins: [vin], blocks: new Set() });
    },
    async acceptInvitation({ vin }) {
      const { password, ...invitee } = joinRequest({
        vins: [vin],
        email: `${++invited}@example.org`,
      });
      const { code } = (await office.post('/admin/invitations', invitee)).body;
      const request = { ...invitee, password, invitation: code };
      const { body } = await standIn.visitor.post('/members/join-requests', request);
      const person = { id: body.member_id, vins: [vin], blocks: new Set() };
      person.status = take(person, [vin], false) ? 'verified' : 'pending';
      assert.equal(body.status, person.status);
      people.push(person);
    },
    verify: ({ person, flag }) =>
      decide(person, 'verify', ['pending'], 'verified', { transfer: flag }),
    async suspend({ person, flag }) {
      if (!(await decide(person, 'suspend', ['verified'], 'suspended', { withdraw_held: flag })))
        return;
      if (flag) drop((message) => message.from === person && isHeld(message));
      person.client = null;
    },
    reinstate: ({ person }) => decide(person, 'reinstate', ['suspended'], 'verified'),
    async unverify({ person, vin, flag }) {
      const take_back = flag ? [vin] : undefined;
      if (!(await decide(person, 'unverify', ['verified', 'suspended'], 'pending', { take_back })))
        return;
      holdAgain((to) => to === person, take_back ?? person.vins);
      drop((message) => message.from === person && isHeld(message));
    },
    transfer: ({ person, vin, flag }) =>
      assign(person, [...new Set([...person.vins, vin])], { transfer: flag }),
    async takeBack({ person, vin }) {
      await assign(
        person,
        person.vins.filter((other) => other !== vin),
        { take_back: [vin] },
      );
      holdAgain((to) => to === person, [vin]);
    },
    async handOn({ person }) {
      if (person.status === 'pending') return;
      await assign(person, person.vins, { hand_on: person.vins });
      holdAgain((to) => to.status === 'deleted', person.vins);
    },
    async remove({ person }) {
      if (people.length < 3) return;
      await office.delete(`/admin/members/${person.id}`);
      people.splice(people.indexOf(person), 1);
      person.status = 'deleted';
      drop(({ from }) => from === person);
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
      const first = model.messages[flag ? 'find' : 'findLast'](({ to }) => to === person);
      if (!person.client || !first) return;
      const unreachable =
        (first.from === person || first.from.status !== 'verified') && 'unreachable';
      const message = { vin: first.fromVin, to: first.from, isReply: true };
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
    async run([name, who, whom, vin, flag]) {
      const [person, other] = [who, whom].map((at) => people[at % people.length]);
      await steps[name]({ person, other, vin, flag });
      // The whole delivery rule: whatever waits goes to its car's verified owner, if there is one.
      for (const message of model.messages.filter(isHeld).reverse()) {
        Object.assign(message, { to: ownerOf(message.vin) ?? null, arrival: ++arrivals });
      }
    },
  });
};
