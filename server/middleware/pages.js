import { hash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import express from 'express';
import serveCompressed from 'express-static-gzip';
import helmet from 'helmet';
import { appLinks } from '../pages/appLinks.js';
import { PAGE_STYLE, serveManifest, servePage } from '../pages/servePage.js';

// react-native-web adds one empty <style> element and fills it through the CSS object model.
const INLINE_STYLES = ['', PAGE_STYLE].map(
  (style) => `'sha256-${hash('sha256', style, 'base64')}'`,
);
// Safari does not count a socket to the page's own host as 'self'.
const ownSocket = ({ headers: { host = '' } }) =>
  /^[\w.:-]+$/.test(host) ? `ws://${host} wss://${host}` : "'self'";

const securityHeaders = helmet({
  contentSecurityPolicy: {
    // helmet's defaults upgrade every request to HTTPS, which breaks a demo on a local network.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      styleSrc: ["'self'", ...INLINE_STYLES],
      connectSrc: ["'self'", ownSocket],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
});

const builtIn = (part) => fileURLToPath(new URL(`../../${part}/dist`, import.meta.url));

const NAMED_BY_CONTENT = /^\/(_expo|assets)\//;

const setHeaders = (response) => {
  const lasting = NAMED_BY_CONTENT.test(response.req.path);
  response.setHeader('Cache-Control', lasting ? 'max-age=31536000, immutable' : 'no-cache');
};

// A pattern with no parameter, since Express refuses one that has a stray "%".
const ANY_PATH = /^\//;

const isFile = ({ path }) => NAMED_BY_CONTENT.test(path) || /^\/[^/]*\.\w+$/.test(path);

/** A single-page build: its files, and `page` or else its index.html at every other address. */
const singlePage = (folder, page) => {
  const options = { enableBrotli: true, orderPreference: ['br'], serveStatic: { setHeaders } };
  const files = serveCompressed(folder, options);
  return express.Router().get(ANY_PATH, (request, response, next) => {
    if (isFile(request)) return files(request, response, next);
    if (page) return page(request, response);
    return files(Object.assign(request, { url: '/index.html' }), response, next);
  });
};

export const pages = (context, appFolder = builtIn('app')) =>
  express
    .Router()
    .use(securityHeaders)
    .use('/office', singlePage(builtIn('back-office')))
    .use('/.well-known', appLinks(context.settings))
    .get('/manifest.json', serveManifest(context, appFolder))
    .use(singlePage(appFolder, servePage(context, appFolder)));
