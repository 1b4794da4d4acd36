// What Expo makes of app.json and metro.config.js for the two native builds.
import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';

const APP = join(__dirname, '..');
const { NODE_ENV: _, EXPO_PUBLIC_SERVER_URL: _address, ...environment } = process.env;
const BUILD = require('../package.json').version.replace(/\.(\d+)/g, (_, part) =>
  part.padStart(2, '0'),
);
let project;

// A copy inside the app's folder, where its packages are found.
beforeAll(() => {
  mkdirSync(join(APP, '.expo'), { recursive: true });
  project = mkdtempSync(join(APP, '.expo/project-'));
  for (const name of ['app.json', 'app.config.js', 'package.json', 'metro.config.js', 'assets']) {
    cpSync(join(APP, name), join(project, name), { recursive: true });
  }
});
afterAll(() => rmSync(project, { recursive: true }));

const expo = (line) => {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...line.split(' ')],
    {
      cwd: project,
      env: { ...environment, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  );
  return { status, output: stdout + stderr };
};
const read = (path) => readFileSync(join(project, path), 'utf8');

const CHECKS = {
  ios() {
    const plist = read('ios/OwnersDirectory/Info.plist');
    expect(plist).toContain('UIApplicationSceneManifest');
    expect(plist).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Light/);
    expect(plist).toMatch(new RegExp(`CFBundleVersion</key>\\s*<string>${BUILD}<`));
    expect(read('ios/OwnersDirectory/OwnersDirectory.entitlements')).toContain(
      'applinks:owners.example.org',
    );
    expect(plist).not.toMatch(/UsageDescription/);
    expect(read('ios/OwnersDirectory/SplashScreen.storyboard')).toContain('SplashScreenLogo');
  },
  android() {
    const asked = read('android/app/src/main/AndroidManifest.xml')
      .match(/<uses-permission [^>]*>/g)
      .filter((tag) => !tag.includes('tools:node="remove"'));
    expect(asked).toEqual([expect.stringContaining('permission.INTERNET')]);
    expect(read('android/app/build.gradle')).toContain(`versionCode ${BUILD}\n`);
    expect(read('android/app/src/main/AndroidManifest.xml')).toMatch(
      /autoVerify="true"[^]*host="owners.example.org" android:pathPrefix="\/car\/"/,
    );
    const values = (name) => read(`android/app/src/main/res/values/${name}.xml`);
    expect(values('colors')).toMatch(/splashscreen_background">#DC2626/);
    expect(values('strings')).toMatch(/user_interface_style"[^>]*>light/);
  },
};

test('the generated project has its build number, links and splash screen, and asks only for the network', () => {
  writeFileSync(join(project, '.env'), 'EXPO_PUBLIC_SERVER_URL=https://owners.example.org');
  expect(expo(`prebuild --no-install --platform ${Platform.OS}`)).toMatchObject({ status: 0 });
  CHECKS[Platform.OS]();
});

test('a release takes its address from .env, and fails without an HTTPS one', () => {
  writeFileSync(join(project, 'index.js'), 'console.log(process.env.EXPO_PUBLIC_SERVER_URL);');
  // The step that Gradle and Xcode run.
  const bundleWith = (address) => {
    writeFileSync(join(project, '.env'), address ? `EXPO_PUBLIC_SERVER_URL=${address}` : '');
    return expo(
      `export:embed --platform ${Platform.OS} --dev false --entry-file index.js --bundle-output out.js`,
    );
  };
  for (const address of [undefined, 'http://owners.example.org']) {
    expect(bundleWith(address)).toEqual({
      status: 1,
      output: expect.stringContaining('HTTPS address'),
    });
  }
  expect(bundleWith('https://owners.example.org')).toMatchObject({ status: 0 });
  expect(read('out.js')).toContain('https://owners.example.org');
});
