// axe-core and a check for clipped text, on every screen. Set SCREENSHOTS to a folder to keep pictures.
import { readFileSync } from 'node:fs';
import { DEMO_PASSWORD } from '../server/demo/accounts.js';
import { DESK, expect, inspect, NETWORK_DOWN, signInToOffice, test, text } from './support.js';

const LONG_NAME = {
  first_name: 'Maximiliane',
  last_name: 'Hartmannsgruber-Wolfeschlegelsteinhausen',
};

/** Gives a function from a translation's key to the longest stretch of it that has no blank. */
const wordsIn = (locale) => {
  const file = new URL(`../app/src/locales/${locale.slice(0, 2)}.json`, import.meta.url);
  const translations = JSON.parse(readFileSync(file));
  return (key) =>
    key
      .split('.')
      .reduce((within, part) => within[part], translations)
      .split(/{{.*?}}/)
      .reduce((a, b) => (b.length > a.length ? b : a));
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
    const t = wordsIn(locale);
    /** Opens `path` if given, does `act`, and inspects the screen once it `shows` those words. */
    const look = async (name, path, shows, act) => {
      if (path) await page.goto(path);
      await expect(page.getByRole('heading').first()).toBeVisible();
      await act?.();
      await expect(text(page, shows).first(), name).toBeVisible();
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
    await look('home', '/', t('search.looksUp'), type('#00525'));
    await look('search', '/search', t('problems.invalid_number'), press(-1));
    await look('car', '/car/525', t('vehicle.build_date'));
    await look('no-record', '/car/1', t('problems.no_record'));
    await look('countries', '/places', /^(Canada|Kanada)$/);
    await look('city', '/places?country=United States&region=Texas&city=Austin', '4300');
    await look('sign-in', '/owners', t('signIn.why'));
    await look('join', '/join', t('join.intro'));
    await look('join-problems', null, t('problems.must_agree'), press(-1));
    await look('forgot', '/forgot-password', t('common.clubContact'));
    await look('rules', '/rules', t('common.clubContact'));
    await as(pending);
    await look('home-pending', null, t('common.clubContact'));
    await look('locked', '/inbox', t('common.clubContact'));
    await as(club.alex);
    await look('home-member', null, /^2$/);
    await look('car-owner', '/car/4410', 'Sam Harding', scrollTo(999));
    await look('directory-start', '/owners', t('directory.startText'));
    await look('directory', null, 'Garmisch', type('Har'));
    await look('suggestions', null, t('directory.didYouMean'), type('Harpre'));
    await look('profile', `/owners/${long.id}`, '+49 8821');
    await look('inbox', '/inbox', 'spring meet');
    await look('sent', '/inbox?box=sent', 'still gold');
    await look('message', `/inbox/${message.id}`, 'service book');
    await page.getByRole('button', { name: t('common.more') }).click();
    await look('report', null, t('report.text'), () =>
      page.getByRole('button', { name: t('report.report') }).click(),
    );
    await look(
      'too-long',
      '/compose?to=4300',
      t('compose.willHold'),
      type('Too long. '.repeat(26), 1),
    );
    await look('compose', null, '15/250', type('Is it for sale?', 1));
    await look('held', null, t('compose.held'), press(-1));
    await look('update', '/send-update?number=525', t('update.text'));
    await look('add-car', '/add-car', t('cars.addText'));
    await look('settings', '/settings', t('settings.memberId'));
    await look('settings-middle', null, t('release.preview'), scrollTo(640));
    await look('settings-end', null, t('settings.signOut'), scrollTo(9999));
    await look('contact', '/contact-details', t('release.title'));
    await look('password', '/password', t('password.otherDevices'));
    await look('delete', '/delete-account', t('deletion.final'));
    await look('blocked', '/blocked', LONG_NAME.last_name);
    club.fail(/GET \/vehicles/);
    await look('server-error', '/car/4410', t('errors.server_error'));
    await look('offline', '/compose?to=4410', t('common.offlineDraft'), () =>
      page.context().setOffline(true),
    );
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
    'waiting',
    'members',
    'invitations',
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
