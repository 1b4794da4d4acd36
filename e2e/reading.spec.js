// Reading a conversation, reporting from it, and finding drafts again.
import { button, expect, field, inDialog, inspect, NETWORK_DOWN, test, text } from './support.js';

const LONG = 'These words make a message tall. '.repeat(7);
const bubble = (page, words) => page.getByTestId('bubble').filter({ hasText: words });
const unreadOf = async (member) => (await member.read('/messages')).unread;

test('a conversation opens at its first unread message, and marks only what was shown', async ({
  open,
  club,
}) => {
  const sent = [];
  for (let at = 0; at < 18; at++) sent.push((await club.sam.send(525, `<${at}> ${LONG}`)).body.id);
  await club.alex.post('/messages/read', { ids: sent.slice(0, 3) });
  const page = await open(club, `/inbox/${sent.at(-1)}`, { member: club.alex });
  await expect(bubble(page, '<3>')).toBeInViewport({ ratio: 1 });
  await expect.poll(() => unreadOf(club.alex)).toBe(12);
  await expect(bubble(page, '<7>')).not.toBeInViewport();
  expect(club.answered(/^POST \/messages.*read/)).toBe(2);
  await inspect(page, 'thread-first-unread');
  await bubble(page, '<17>').scrollIntoViewIfNeeded();
  await expect
    .poll(async () => (await club.alex.read(`/messages/${sent.at(-1)}`)).read_at)
    .not.toBeNull();
  expect((await club.alex.read(`/messages/${sent[10]}`)).read_at).toBeNull();
});

test('an arriving message is followed only by a reader who is at the foot', async ({
  open,
  club,
}) => {
  let last;
  for (let at = 0; at < 25; at++)
    last = await (at % 2 ? club.sam.send(525, `<${at}>`) : club.alex.send(4410, `<${at}>`));
  const page = await open(club, `/inbox/${last.body.id}`, { member: club.alex });
  await expect(bubble(page, '<1>')).toBeInViewport();
  await expect.poll(() => unreadOf(club.alex)).toBeLessThan(12);
  const place = await bubble(page, '<0>').boundingBox();
  await club.sam.send(525, 'Meanwhile');
  await expect(bubble(page, 'Meanwhile')).toBeAttached();
  await inspect(page, 'thread-arrival');
  expect(await bubble(page, '<0>').boundingBox()).toEqual(place);

  const before = await unreadOf(club.alex);
  await field(page, 'Reply').scrollIntoViewIfNeeded();
  await expect.poll(() => unreadOf(club.alex)).toBeLessThan(before);
  for (const mark of ['<a>', '<b>', '<c>', '<d>']) {
    const { body } = await club.sam.send(525, `${mark} ${LONG}`);
    await expect
      .poll(async () => (await club.alex.read(`/messages/${body.id}`)).read_at)
      .not.toBeNull();
  }
  await expect(bubble(page, '<d>')).toBeInViewport({ ratio: 1 });
});

test('a blocked member’s message can be chosen and reported, and writing to them asks to unblock', async ({
  open,
  club,
}) => {
  for (const words of [`Unwanted. ${LONG}`, 'Harmless']) await club.sam.send(525, words);
  await club.alex.put(`/me/blocks/${club.sam.id}`);
  const page = await open(club, '/blocked', { member: club.alex });
  await button(page, 'Report: Sam Harding').click();
  await expect(page.getByRole('radio', { checked: false })).toHaveCount(2);
  await button(page, 'Report').click();
  await expect(text(page, 'Choose a message')).toBeVisible();
  await inspect(page, 'report-choice');
  await page.getByRole('radio', { name: /Unwanted/ }).click();
  await button(page, 'Report').click();
  await expect(text(page, 'UPD-0001')).toBeVisible();
  expect((await club.office.read('/admin/updates')).items[0].reported_text).toMatch(/^Unwanted/);

  await page.goto('/compose?to=4410');
  await field(page, 'Message').fill('Sorry');
  await expect(text(page, 'Sam Harding is blocked')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await inspect(page, 'compose-blocked');
  await button(page, 'Unblock').click();
  await button(page, 'Send').click();
  await expect(text(page, 'delivered to member')).toBeVisible();
});

test('Messages lists every draft, and a reply’s text outlasts the other member', async ({
  open,
  club,
}) => {
  const { body: first } = await club.sam.send(525);
  const page = await open(club, `/inbox/${first.id}`, { member: club.alex, expected: /404/ });
  await field(page, 'Reply').fill('For Sam');
  for (const number of [7, 8]) {
    await page.goto(`/compose?to=${number}`);
    await field(page, 'Message').fill(`For car ${number}`);
  }
  await page.goto('/inbox');
  await page.getByRole('tab', { name: 'Drafts' }).click();
  await expect(text(page, 'Reply · Sam Harding')).toBeVisible();
  await button(page, 'Go on writing').nth(1).click();
  await expect(field(page, 'Message')).toHaveValue('For car 7');
  await button(page, 'Back').click();
  await club.office.delete(`/admin/members/${club.sam.id}`);
  await expect(text(page, 'This reply cannot be sent')).toBeVisible();
  await expect(text(page, 'For Sam')).toBeVisible();
  await inspect(page, 'drafts');
  await inDialog(page, button(page, 'Discard').last(), 'Discard');
  await expect(text(page, 'For Sam')).toBeHidden();
});

test('a retry of a withdrawn message says so, and "held" turns to delivered on the screen', async ({
  open,
  club,
}) => {
  const expected = new RegExp(`409|${NETWORK_DOWN.source}`);
  const page = await open(club, '/compose?to=4300', { member: club.alex, expected });
  club.fail(/POST \/messages$/, { how: 'lost answer', times: 1 });
  await field(page, 'Message').fill('Still yours?');
  await button(page, 'Send').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await club.alex.delete(`/messages/${(await club.alex.read('/messages?box=sent')).items[0].id}`);
  await button(page, 'Retry').click();
  await expect(text(page, 'has been withdrawn since')).toBeVisible();
  await button(page, 'Send').click();
  await expect(text(page, 'held until the owner joins')).toBeVisible();
  await club.office.put(`/admin/members/${club.sam.id}/vins`, { vins: [4300, 4410] });
  await expect(text(page, 'delivered to member')).toBeVisible();
});
