// The two files by which a phone learns that the club's links may open in the club's app.

// The same paths as in app/app.config.js. Any other, such as the back office, stays in the browser.
const APP_LINKS = ['/car/', '/join', '/inbox'];

export const appLinks = ({ IOS_APP_ID, ANDROID_APP_ID, ANDROID_FINGERPRINTS }) => {
  const files = {
    '/apple-app-site-association': IOS_APP_ID && {
      applinks: {
        details: [
          { appIDs: [IOS_APP_ID], components: APP_LINKS.map((start) => ({ '/': `${start}*` })) },
        ],
      },
    },
    '/assetlinks.json': ANDROID_APP_ID && [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_APP_ID,
          sha256_cert_fingerprints: ANDROID_FINGERPRINTS,
        },
      },
    ],
  };
  return ({ path }, response) =>
    files[path] ? response.json(files[path]) : response.sendStatus(404);
};
