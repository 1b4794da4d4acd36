// What app.json cannot say by itself: the build numbers, and the club's links.
const { version } = require('./package.json');

// The same paths as in server/pages/appLinks.js.
const APP_LINKS = ['/car/', '/join', '/inbox'];

// A store takes each number once. Version 1.2.3 is build 10203.
const build = version.split('.').reduce((number, part) => number * 100 + Number(part), 0);

module.exports = ({ config }) => {
  const address = process.env.EXPO_PUBLIC_SERVER_URL;
  const host =
    address?.startsWith('https://') && URL.canParse(address) && new URL(address).hostname;
  const links = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: APP_LINKS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
  };
  return {
    ...config,
    version,
    ios: {
      ...config.ios,
      buildNumber: String(build),
      ...(host && { associatedDomains: [`applinks:${host}`] }),
    },
    android: { ...config.android, versionCode: build, ...(host && { intentFilters: [links] }) },
  };
};
