// axe-core and a check for clipped text, on every screen. Set SCREENSHOTS to a folder to keep pictures.
import { DEMO_PASSWORD } from '../server/demo/accounts.js';
import { DESK, expect, inspect, NETWORK_DOWN, signInToOffice, test } from './support.js';

const LONG_NAME = {
  first_name: 'Maximiliane',
  last_name: 'Hartmannsgruber-Wolfeschlegelsteinhausen',
};

for (const [locale, width] of [
  ['en-US', 390],
  ['en-US', 320],
  ['de-DE', 390],
  ['de-DE', 320],
]) {
  test(`every screen of the app, in ${locale} at ${width} pt`, async ({ open, club }) => {
    const long = await club.addMember({
      ...LONG_NAME,
      vins: [7, 88, 999, 16022],
      city: 'Garmisch-Partenkirchen',
      club: 'Süd',
      email: 'maximiliane.hartmannsgruber@owners.example.org',
      phone: '+49 8821 555010',
      preferences: ['open_to_visits', 'parts_swap'],
      released: ['email', 'phone', 'city', 'club', 'preferences'],
    });
    const pending = await club.addMember({ status: 'pending', vins: [4300] });
    const { body: message } = await long.send(
      525,
      'I think I owned this car in the nineties and still have its service book.',
    );
    await club.sam.send(525, 'Are you coming to the spring meet?');
    await club.alex.send(4300, 'Is it still gold?');
    await club.alex.put(`/me/blocks/${(await club.addMember(LONG_NAME)).id}`);

    let page;
    let shot = 10;
    const as = async (member) => {
      const viewport = { width, height: width === 320 ? 640 : 844 };
      page = await open(club, '/', {
        member,
        locale,
        viewport,
        expected: new RegExp(`404|500|${NETWORK_DOWN.source}`),
      });
    };
    const look = async (name, path, act) => {
      if (path) await page.goto(path);
      await expect(page.getByRole('heading').first()).toBeVisible();
      await act?.();
      await page.waitForTimeout(300);
      await inspect(page, `${locale}-${width}-${shot++}-${name}`);
    };
    const type =
      (typed, at = 0) =>
      () =>
        page.getByRole('textbox').nth(at).fill(typed);
    const press = (at) => () => page.getByRole('button').nth(at).click();
    const scrollTo = (top) => () =>
      page
        .locator('[role=main] > [tabindex="0"]')
        .last()
        .evaluate((one, y) => (one.scrollTop = y), top);

    await as(undefined);
    await look('home', '/', type('#00525'));
    await look('search', '/search', press(-1));
    await look('car', '/car/525');
    await look('no-record', '/car/1');
    await look('countries', '/places');
    await look('city', '/places?country=United States&region=Texas&city=Austin');
    await look('sign-in', '/owners');
    await look('join', '/join');
    await look('join-problems', null, press(-1));
    await look('forgot', '/forgot-password');
    await look('rules', '/rules');
    await as(pending);
    await look('home-pending');
    await look('locked', '/inbox');
    await as(club.alex);
    await look('home-member');
    await look('car-owner', '/car/4410', scrollTo(999));
    await look('directory-start', '/owners');
    await look('directory', null, type('Har'));
    await look('suggestions', null, type('Harpre'));
    await look('profile', `/owners/${long.id}`);
    await look('inbox', '/inbox');
    await look('sent', '/inbox?box=sent');
    await look('message', `/inbox/${message.id}`);
    await look('report', null, press(-2));
    await look('too-long', '/compose?to=4300', type('Too long. '.repeat(26), 1));
    await look('compose', null, type('Is it for sale?', 1));
    await look('held', null, press(-1));
    await look('update', '/send-update?number=525');
    await look('add-car', '/add-car');
    await look('settings', '/settings');
    await look('settings-middle', null, scrollTo(640));
    await look('settings-end', null, scrollTo(9999));
    await look('contact', '/contact-details');
    await look('password', '/password');
    await look('delete', '/delete-account');
    await look('blocked', '/blocked');
    club.fail(/GET \/vehicles/);
    await look('server-error', '/car/4410');
    await look('offline', '/compose?to=4410', () => page.context().setOffline(true));
  });
}

test('every page of the back office', async ({ open, demo }) => {
  const page = await open(demo, '/office', DESK);
  await expect(page.getByRole('heading')).toBeVisible();
  await inspect(page, 'office-sign-in');
  await signInToOffice(page, 'admin', DEMO_PASSWORD);
  await expect(page.getByRole('heading', { name: 'Cars by country' })).toBeVisible();
  for (const path of [
    '',
    'requests',
    'updates',
    'members',
    'vehicles',
    'places',
    'import',
    'history',
    'administrators',
    'club',
  ]) {
    await page.goto(`/office/${path}`, { waitUntil: 'networkidle' });
    await inspect(page, `office-page-${path || 'overview'}`);
  }
});
