import {
  button,
  expect,
  field,
  inDialog,
  inspect,
  NETWORK_DOWN,
  test,
  text,
  tile,
} from './support.js';

const bubbles = (page) => page.getByTestId('bubble');
const reply = async (page, words) => {
  await field(page, 'Reply').fill(words);
  await button(page, 'Send').click();
  await expect(field(page, 'Reply')).toHaveValue('');
};
const sellTo = async (club, vins) => {
  const buyer = await club.addMember({ first_name: 'Billie', last_name: 'Quist' });
  await club.office.put(`/admin/members/${buyer.id}/vins`, { vins, transfer: true });
  return buyer;
};

test('two members converse across the sale of a car, and the buyer sees none of it', async ({
  open,
  club,
}) => {
  const { body: first } = await club.sam.send(525, 'Do you still have the door struts?');
  const alex = await open(club, `/inbox/${first.id}`, { member: club.alex });
  const sam = await open(club, `/inbox/${first.id}`, { member: club.sam });
  await field(alex, 'Reply').fill('Yes, both of them.');
  const buyer = await sellTo(club, [4410]);
  await button(alex, 'Send').click();
  await expect(bubbles(sam)).toHaveCount(2);
  await reply(sam, 'I have just sold the car, but I would still like them.');
  await expect(bubbles(alex)).toHaveCount(3);
  await reply(alex, 'They are yours.');
  await expect(bubbles(sam)).toContainText([
    /door struts/,
    /both of them/,
    /just sold/,
    /are yours/,
  ]);
  await inspect(sam, 'thread');
  for (const member of [club.alex, club.sam]) {
    await expect.poll(async () => (await member.read('/messages')).unread).toBe(0);
  }

  const page = await open(club, '/inbox', { member: buyer, expected: /404/ });
  await expect(text(page, 'No messages yet')).toBeVisible();
  await page.goto(`/inbox/${first.id}`);
  await expect(text(page, 'Message not found')).toBeVisible();
});

test('a follow-up goes to the seller, and a draft that was numbered last notices a sale', async ({
  open,
  club,
}) => {
  const { body: first } = await club.alex.send(4410, 'Unanswered');
  const page = await open(club, '/compose', { member: club.alex });
  await field(page, 'Message').fill('For Sam alone');
  await field(page, 'To vehicle number').fill('4410');
  await expect(text(page, 'Goes straight to Sam Harding')).toBeVisible();
  const buyer = await sellTo(club, [4410]);
  await page.reload();
  await expect(text(page, 'it goes to Billie Quist')).toBeVisible();

  await page.goto(`/inbox/${first.id}`);
  await field(page, 'Write again').fill('One more thing');
  await inspect(page, 'thread-follow-up');
  await button(page, 'Send').click();
  await expect(bubbles(page)).toHaveCount(2);
  expect((await club.sam.read('/messages')).items[0].body).toBe('One more thing');
  expect((await buyer.read('/messages')).items).toEqual([]);
});

test('a reply to someone suspended meanwhile is refused, and its text kept', async ({
  open,
  club,
}) => {
  const { body: first } = await club.sam.send(525);
  // The page must have no cause to fetch the conversation again before it sends.
  await club.alex.post(`/messages/${first.id}/read`);
  const options = { member: club.alex, expected: /409/, deaf: true };
  const page = await open(club, `/inbox/${first.id}`, options);
  await field(page, 'Reply').fill('Too late');
  await club.office.post(`/admin/members/${club.sam.id}/suspend`);
  await button(page, 'Send').click();
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(text(page, 'so you cannot reply')).toBeVisible();
  await expect(field(page, 'Reply')).toHaveValue('Too late');
  await inspect(page, 'thread-unreachable');
});

test('a reply whose answer was lost is sent once, though a newer message has come', async ({
  open,
  club,
}) => {
  const { body: first } = await club.sam.send(525);
  const page = await open(club, `/inbox/${first.id}`, {
    member: club.alex,
    expected: NETWORK_DOWN,
  });
  club.fail(/POST \/messages$/, { how: 'lost answer', times: 1 });
  await field(page, 'Reply').fill('Only once');
  await button(page, 'Send').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await club.sam.send(525, 'Newer');
  await expect(bubbles(page)).toHaveCount(3);
  await button(page, 'Retry').click();
  await expect(field(page, 'Reply')).toHaveValue('');
  expect(await club.db('messages').pluck('body')).toHaveLength(3);
});

test('an old message opens in view in its long thread, and a covered thread marks nothing read', async ({
  open,
  club,
}) => {
  const { body: first } = await club.sam.send(525, 'The very first');
  for (let at = 0; at < 30; at++)
    await (at % 2 ? club.sam.send(525, `Line ${at}`) : club.alex.send(4410, `Line ${at}`));
  const page = await open(club, '/inbox', { member: club.alex });
  await club.alex.post('/messages/read', { ids: await club.db('messages').pluck('id') });
  await button(page, /Line 29/).click();
  await expect(bubbles(page)).toHaveCount(25);
  await expect(bubbles(page).last()).toBeInViewport();
  await inspect(page, 'thread-long');
  await page.goto(`/inbox/${first.id}`);
  await expect(bubbles(page)).toHaveCount(31);
  await expect(text(page, 'The very first')).toBeInViewport();

  const unread = async () => (await club.alex.read('/messages')).unread;
  await page.goto(`/inbox/${(await club.alex.read('/messages')).items[0].id}`);
  await button(page, 'See profile').click();
  await club.sam.send(525, 'While covered');
  await expect(page.getByText('While covered')).toBeAttached();
  expect(await unread()).toBe(1);
  await button(page, 'Back').click();
  await text(page.getByTestId('bubble'), 'While covered').scrollIntoViewIfNeeded();
  await expect.poll(unread).toBe(0);
});

test('a car that changes hands before Send: the draft stays, and the new owner is named', async ({
  open,
  club,
}) => {
  const page = await open(club, '/compose?to=4410', { member: club.alex, expected: /409/ });
  await expect(text(page, 'Goes straight to Sam Harding')).toBeVisible();
  await field(page, 'Message').fill('For Sam alone');
  const buyer = await sellTo(club, [4410]);
  await button(page, 'Send').click();
  await expect(text(page, 'it goes to Billie Quist')).toBeVisible();
  await inspect(page, 'compose-changed-hands');
  expect(await club.db('messages')).toEqual([]);
  await page.reload();
  await expect(text(page, 'it goes to Billie Quist')).toBeVisible();
  await button(page, 'Send').click();
  await expect(text(page, 'delivered to member')).toBeVisible();
  expect((await buyer.read('/messages')).items).toMatchObject([{ body: 'For Sam alone' }]);
});

test('a held message can be withdrawn until it is delivered, and then says when it was written', async ({
  open,
  club,
}) => {
  const [{ body: one }] = [await club.alex.send(4300, 'One'), await club.alex.send(4300, 'Two')];
  const page = await open(club, `/inbox/${one.id}`, { member: club.alex, expected: /404|409/ });
  await expect(bubbles(page)).toHaveCount(2);
  await inspect(page, 'thread-held');
  await inDialog(page, button(bubbles(page).first(), 'Withdraw'), 'Withdraw');
  await expect(bubbles(page)).toHaveText([/Two/]);

  await button(page, 'Withdraw').click();
  const owner = await sellTo(club, [4300]);
  await button(page.getByRole('dialog'), 'Withdraw').click();
  await expect(
    page.getByRole('heading', { name: 'Billie Quist', includeHidden: true }),
  ).toBeAttached();
  await expect(text(page, 'Too late')).toBeVisible();
  const inbox = await open(club, '/inbox', { member: owner });
  await expect(button(inbox, /Two.*Written/)).toBeVisible();
  await inspect(inbox, 'inbox-released');
});

test('the longest name leaves room for its conversation, and is readable once blocked', async ({
  open,
  club,
}) => {
  const name = { first_name: 'Maximiliane '.repeat(8), last_name: 'Hartmann '.repeat(11) };
  const writer = await club.addMember({ ...name, vins: [7] });
  const { body: message } = await writer.send(525);
  const page = await open(club, `/inbox/${message.id}`, {
    member: club.alex,
    locale: 'de-DE',
    viewport: { width: 320, height: 640 },
  });
  const title = page.getByRole('heading', { name: /Maximiliane/ });
  expect.soft((await title.boundingBox()).height).toBeLessThan(80);
  await club.alex.put(`/me/blocks/${writer.id}`);
  await page.goto('/blocked');
  expect((await text(page, /Maximiliane/).boundingBox()).width).toBeGreaterThan(200);
});

test('reading on one device clears the badge on another', async ({ open, club }) => {
  const { body: message } = await club.sam.send(525);
  const other = await open(club, '/', { member: club.alex });
  await expect(tile(other, 'Messages', '1 unread')).toBeVisible();
  await open(club, `/inbox/${message.id}`, { member: club.alex });
  await expect(tile(other, 'Messages')).not.toHaveAccessibleName(/unread/);
});

test('a second tap on Unblock does not unblock the next member', async ({ open, club }) => {
  for (const { id } of [club.sam, await club.addMember()]) await club.alex.put(`/me/blocks/${id}`);
  const page = await open(club, '/blocked', { member: club.alex });
  const unblock = button(page, /^Unblock:/);
  const { x, y } = await unblock.first().boundingBox();
  await page.touchscreen.tap(x + 20, y + 20);
  await expect(unblock).toHaveCount(1);
  await page.touchscreen.tap(x + 20, y + 20);
  await inspect(page, 'unblocked');
  expect((await club.alex.read('/me/blocks')).items).toHaveLength(1);
});
