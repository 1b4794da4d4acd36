// npm run test:webkit: the main flows in WebKitGTK. It is Safari's engine, but it is not an iPhone.
import assert from 'node:assert/strict';
import test from 'node:test';
import { Builder, By, Key } from 'selenium-webdriver';
import { DriverService } from 'selenium-webdriver/remote/index.js';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { joinRequest, PASSWORD } from '../server/test/support/index.js';
import { NEW, startReleasingClub } from './releasing.js';

const WAIT_MS = 30_000;
const SHOWN = 'not(ancestor::*[@aria-hidden="true"]) and ancestor::*[@id="root"]';

/** A new club, and a browser that has never seen it. */
const start = async (t) => {
  const club = await startReleasingClub();
  const port = await findFreePort();
  const service = new DriverService('WebKitWebDriver', {
    port,
    loopback: true,
    args: [`--port=${port}`],
  });
  const driver = await new Builder()
    .usingServer(await service.start())
    .withCapabilities({ browserName: 'MiniBrowser' })
    .build();
  let stopping;
  const stopClub = () => (stopping ??= club.stop());
  t.after(() => driver.quit().finally(() => Promise.all([service.kill(), stopClub()])));
  // Asked again if the page is replaced meanwhile.
  const until = (code) =>
    driver.wait(() => driver.executeScript(`return ${code}`).catch(() => false), WAIT_MS, code);
  const find = (path) =>
    driver.wait(
      async () => (await driver.findElements(By.xpath(`${path}[${SHOWN}]`)))[0],
      WAIT_MS,
      path,
    );
  return {
    club,
    stopClub,
    until,
    open: (path) => driver.get(club.address + path),
    sees: (words) => find(`//*[contains(text(), "${words}")]`),
    field: (label) => find(`//input[@aria-label="${label}"]`),
    readyForOffline: () =>
      until('Boolean(navigator.serviceWorker.controller && localStorage.register)'),
  };
};

const invite = async (club) => {
  const { password, ...invitee } = joinRequest();
  return (await (await club.addAdministrator()).post('/admin/invitations', invitee)).body;
};

test('a car is looked up in the server’s page, before the app has arrived', async (t) => {
  const { club, open, until } = await start(t);
  club.fail(/index-\w+\.js/);
  await open('/');
  await until('(number.value = "#00525") && !number.form.requestSubmit()');
  await until('document.querySelector("#served h2")?.textContent === "525"');
});

test('a member signs in, looks a car up and sees its owner', async (t) => {
  const { club, open, field, sees } = await start(t);
  await open('/sign-in');
  await (await field('Member ID or e-mail')).sendKeys(club.sam.login_id);
  await (await field('Password')).sendKeys(PASSWORD, Key.RETURN);
  await (await field('Vehicle number or VIN')).sendKeys('525', Key.RETURN);
  await sees('Listed owner');
});

test('an invitation’s link opens its form', async (t) => {
  const { club, open, field, sees } = await start(t);
  const { code, last_name } = await invite(club);
  await open(`/join#${code}`);
  await sees('invites you');
  assert.equal(await (await field('Last name')).getAttribute('value'), last_name);
});

test('with the server stopped, the app starts and shows a car', async (t) => {
  const { open, sees, stopClub, readyForOffline } = await start(t);
  await open('/');
  await readyForOffline();
  await stopClub();
  await open('/car/525');
  await sees('No connection');
  await sees('Production date');
});

for (const [name, pathIn, words] of [
  ['car', () => '/car/525', 'Production date'],
  ['invitation', async (club) => `/join#${(await invite(club)).code}`, 'invites you'],
]) {
  test(`the first link after a new release keeps its ${name}`, async (t) => {
    const { club, open, sees, until, readyForOffline } = await start(t);
    await open('/');
    await readyForOffline();
    club.release();
    await open(await pathIn(club));
    await until(`document.body.textContent.includes("${NEW}")`);
    await sees(words);
  });
}
