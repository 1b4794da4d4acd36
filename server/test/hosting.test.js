import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import test from 'node:test';
import { assertRefused, fixtureFolder } from './support/folders.js';
import { clientFor, clubFor, runCommand, startServer, temporaryFolder } from './support/index.js';

test('setup writes three files for a domain, and nothing for anything else', async () => {
  const out = temporaryFolder();
  const setup = (domain) => runCommand('', ['setup', domain, '--out', out]);
  for (const wrong of ['https://owners.example.org', 'owners', 'a.org {', 'a.org/b'])
    await assertRefused(setup(wrong), /is not a domain/);
  assert.deepEqual(readdirSync(out), []);
  assert.equal((await setup('Käfer.example.org')).code, 0);
  assert.deepEqual(readdirSync(out).sort(), ['Caddyfile', 'owners.service', 'settings.env']);
  assert.match(readFileSync(join(out, 'Caddyfile'), 'utf8'), /^xn--kfer-loa.example.org {$/m);
  await assertRefused(setup('owners.example.org'), /already exists/);
});

test('a command with no DATA_DIR uses the installed settings', async () => {
  const [club, SETTINGS_FILE] = [fixtureFolder(), join(temporaryFolder(), 'settings.env')];
  writeFileSync(SETTINGS_FILE, `DATA_DIR=${club}`);
  const words = ['export', join(temporaryFolder(), 'cars.csv')];
  const { code, output } = await runCommand(undefined, words, { environment: { SETTINGS_FILE } });
  assert.deepEqual([code, output.includes(club)], [0, true]);
});

test('PUBLIC_URL starts the set-up link, and is given to the office', async (t) => {
  const environment = { PUBLIC_URL: 'https://owners.example.org/' };
  const { setupLink, address, stop } = await startServer(temporaryFolder(), { environment });
  t.after(() => stop());
  assert.match(setupLink, /^https:\/\/owners.example.org\/office\/setup#/);
  assert.equal((await clientFor(address).read('/club')).address, 'https://owners.example.org');
});

test('each phone’s association file is served once the club names its app', async (t) => {
  const fingerprint = Array(32).fill('AB').join(':');
  const environment = {
    IOS_APP_ID: 'ABCDE12345.org.example.owners',
    ANDROID_APP_ID: 'org.example.owners',
    ANDROID_FINGERPRINTS: fingerprint,
  };
  const { visitor } = await clubFor(t, environment);
  const [apple] = (await visitor.read('/.well-known/apple-app-site-association')).applinks.details;
  assert.deepEqual(
    [apple.appIDs, apple.components[0]],
    [[environment.IOS_APP_ID], { '/': '/car/*' }],
  );
  const [{ target }] = await visitor.read('/.well-known/assetlinks.json');
  assert.deepEqual(
    [target.package_name, target.sha256_cert_fingerprints],
    ['org.example.owners', [fingerprint]],
  );
  assert.equal((await (await clubFor(t)).visitor.get('/.well-known/assetlinks.json')).status, 404);
});
