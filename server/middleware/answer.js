// Answers are written straight to the socket: Express's own helpers cost more than a lookup does.
import { pipeline } from 'node:stream';
import { Refusal } from '../refusal.js';

const SAFE = {
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'X-Content-Type-Options': 'nosniff',
  'Cache-Control': 'no-store',
};

const JSON_TYPE = 'application/json; charset=utf-8';

const NOTHING_SAVED = 'The server could not finish this. Nothing was saved.';

// As a flat list, which Node writes without first walking an object made for each answer.
const JSON_HEADERS = Object.entries({
  ...SAFE,
  'Content-Type': JSON_TYPE,
  Vary: 'Authorization',
}).flat();

/** `answer` is a value, JSON that is already written, or nothing for a 204. */
export const sendJson = (response, status, answer) => {
  if (status === 204) return void response.writeHead(status, SAFE).end();
  const json = typeof answer === 'string' ? answer : JSON.stringify(answer);
  response.writeHead(status, [...JSON_HEADERS, 'Content-Length', Buffer.byteLength(json)]);
  response.end(json);
};

/** Sends a `Snapshot` compressed, or a 304 to a caller who has it. */
export const sendSnapshot = async (request, response, snapshot) => {
  const headers = { ...SAFE, ETag: `W/${snapshot.tag}`, Vary: 'Accept-Encoding' };
  // Not Express's `fresh`, which never holds for a script that sets this header itself.
  if (request.headers['if-none-match']?.includes(snapshot.tag)) {
    return void response.writeHead(304, headers).end();
  }
  const compressed = request.acceptsEncodings('gzip');
  const bytes = compressed ? await snapshot.gzipped : snapshot.json;
  response.writeHead(200, {
    ...headers,
    'Content-Type': JSON_TYPE,
    'Content-Length': bytes.length,
    ...(compressed && { 'Content-Encoding': 'gzip' }),
  });
  response.end(bytes);
};

export const sendDownload = (response, type, { name, stream }) => {
  const disposition = `attachment; filename="${name}"`;
  response.writeHead(200, { ...SAFE, 'Content-Type': type, 'Content-Disposition': disposition });
  // A broken download closes both ends, and there is nobody left to tell.
  pipeline(stream, response, () => {});
};

const asRefusal = (error) => {
  if (error instanceof Refusal) return error;
  // Express's own: a body that is too large or not JSON, or a path that cannot be decoded.
  if (error.status === 413) return new Refusal('too_large');
  if (error.status >= 400 && error.status < 500) return new Refusal('invalid_input');
  const message = error.rolledBack ? NOTHING_SAVED : undefined;
  return new Refusal('server_error', { message });
};

export const answerErrors = (log) => (error, request, response, _next) => {
  const { status, code, message, fields, limits, reason, retryAfter } = asRefusal(error);
  // A 503 is not logged here for every call, since memory logs its cause once.
  if (status === 500) log.error(error, `${request.method} ${request.route?.path ?? 'page'} failed`);
  if (response.headersSent) return void response.destroy();
  // This header is already set if a compressed file failed part-way.
  response.removeHeader('Content-Encoding');
  if (retryAfter) response.setHeader('Retry-After', retryAfter);
  sendJson(response, status, { error: { code, message, fields, limits, reason } });
};
