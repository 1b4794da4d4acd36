import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import express from 'express';
import serveCompressed from 'express-static-gzip';
import helmet from 'helmet';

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

const setHeaders = (response, path) => {
  const namedByContent = /[/\\]dist[/\\](_expo|assets)[/\\]/.test(path);
  response.setHeader('Cache-Control', namedByContent ? 'max-age=31536000, immutable' : 'no-cache');
};

/** A single-page build: its files, and its index.html at every address without a file's ending. */
const singlePage = (build) => {
  const folder = fileURLToPath(new URL(`../../${build}/dist`, import.meta.url));
  const options = { enableBrotli: true, orderPreference: ['br'], serveStatic: { setHeaders } };
  const files = serveCompressed(folder, options);
  return express.Router().get('/{*path}', (request, response, next) => {
    const isFile = /^\/(_expo|assets)\/|^\/[^/]*\.\w+$/.test(request.path);
    if (!isFile) request.url = '/index.html';
    files(request, response, next);
  });
};

export const pages = () =>
  express
    .Router()
    .use(securityHeaders)
    .use('/office', singlePage('back-office'))
    .use(singlePage('app'));
