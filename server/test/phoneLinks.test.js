import assert from 'node:assert/strict';
import test from 'node:test';
import { clubFor } from './support/index.js';

const LINKS = {
  '+1 512 555 0142 #12': 'tel:+15125550142',
  '(512) 555-0142 ext. 5': 'tel:5125550142',
  '0044 (0)113 496 0100': 'tel:+441134960100',
  '+44 (0)113 496 0100': 'tel:+441134960100',
  '011 44 113 496 0100': 'tel:+441134960100',
  '011 496 0100': 'tel:0114960100',
  '0113 496 0100': 'tel:01134960100',
  '0711/123456': 'tel:0711123456',
  'Mobile: +44 7700 900123 (evenings)': 'tel:+447700900123',
  '0113 496 0100 / 0113 496 0101': undefined,
  '+49 30 123456/57': undefined,
  '+1 512 555 0142, +1 512 555 0143': undefined,
  '555-0142 555-0143': undefined,
  '512 555 0142 after 6': undefined,
  '512-555-0142 (9-5)': undefined,
  '+1 555 0100': undefined,
  '1-800-FLOWERS': undefined,
  '+49 7031/123456': 'tel:+497031123456',
  '+49 (0)7031 / 12 34 56': 'tel:+497031123456',
  '+49 (711) 123456-17': 'tel:+4971112345617',
  '+33 6 12 34 56 78': 'tel:+33612345678',
  '+7 495 123-45-67': 'tel:+74951234567',
  '06 12 34 56 78': 'tel:0612345678',
  '0171 12345678': 'tel:017112345678',
  '1-512-555-0142': 'tel:15125550142',
  '+49 711 123456 (9-17)': undefined,
  '+49 711 123456 9-17 Uhr': undefined,
  '+49 711 123456, 9-17': undefined,
  '555-0142 (9-5)': undefined,
  '32 12 34 56': 'tel:32123456',
  '0711 123456/57': undefined,
};

test('a phone is shown as typed, and linked only when it is surely one number', async (t) => {
  const { addMember } = await clubFor(t);
  const [owner, viewer] = [await addMember({ released: ['phone'] }), await addMember()];
  for (const [phone, link] of Object.entries(LINKS)) {
    await owner.patch('/me', { phone });
    const profile = await viewer.read(`/members/${owner.id}`);
    assert.deepEqual([profile.phone, profile.phone_link], [phone, link]);
  }
});

test('the link is withheld whenever the phone is', async (t) => {
  const { addMember } = await clubFor(t);
  const owner = await addMember({ phone: '+1 512 555 0142', released: ['phone'] });
  const [blocked, other] = [await addMember(), await addMember()];
  const linkFor = async (viewer) => (await viewer.read(`/members/${owner.id}`)).phone_link;
  await owner.put(`/me/blocks/${blocked.id}`);
  assert.deepEqual([await linkFor(blocked), await linkFor(other)], [undefined, 'tel:+15125550142']);
  await owner.showOnly([]);
  assert.equal(await linkFor(other), undefined);
});

test('the direction marks around pasted text are dropped from a line, and kept in a message', async (t) => {
  const member = await (await clubFor(t)).addMember();
  const pasted = { phone: '\u202d+1 512 555 0142\u202c', city: '\u2066Leeds \u2069\u200e' };
  const { body } = await member.patch('/me', pasted);
  assert.deepEqual([body.phone, body.city], ['+1 512 555 0142', 'Leeds']);
  assert.equal((await member.send(7, 'שלום\u200e!')).body.body, 'שלום\u200e!');
});
