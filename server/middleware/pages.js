import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import express from 'express';
import serveCompressed from 'express-static-gzip';
import helmet from 'helmet';
import { serveVehiclePage } from '../pages/serveVehiclePage.js';

// react-native-web adds one empty <style> element and fills it through the CSS object model.
const EMPTY_STYLE = `'sha256-${createHash('sha256').digest('base64')}'`;
// Safari does not count a socket to the page's own host as 'self'.
const ownSocket = ({ headers: { host = '' } }) =>
  /^[\w.:-]+$/.test(host) ? `ws://${host} wss://${host}` : "'self'";

const securityHeaders = helmet({
  contentSecurityPolicy: {
    // helmet's defaults upgrade every request to HTTPS, which breaks a demo on a local network.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      styleSrc: ["'self'", EMPTY_STYLE],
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

/** A single-page build: its files, and its index.html at every address without a file's ending. */
const singlePage = (folder) => {
  const options = { enableBrotli: true, orderPreference: ['br'], serveStatic: { setHeaders } };
  const files = serveCompressed(folder, options);
  return express.Router().get('/{*path}', (request, response, next) => {
    const isFile = NAMED_BY_CONTENT.test(request.path) || /^\/[^/]*\.\w+$/.test(request.path);
    if (!isFile) request.url = '/index.html';
    files(request, response, next);
  });
};

export const pages = (context, appFolder = builtIn('app')) =>
  express
    .Router()
    .use(securityHeaders)
    .use('/office', singlePage(builtIn('back-office')))
    .get('/car/:number', serveVehiclePage(context, appFolder))
    .use(singlePage(appFolder));
