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
