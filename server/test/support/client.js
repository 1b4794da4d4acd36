import assert from 'node:assert/strict';
import { once } from 'node:events';
import WebSocket from 'ws';
import { RELEASABLE_FIELDS } from '#rules';
import { refusalsOf } from '../../routes/refusals.js';
import { refusal } from '../../schemas/answers.js';
import { routes } from '../../routes/index.js';

const routeFor = (method, path) =>
  routes.find(
    (route) =>
      route.method === method.toLowerCase() &&
      new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(path.split('?')[0]),
  );

/** Every answer in every test is held to the documented shape, so no stray field gets out. */
const checkAgainstDocs = (route, { status, body }) => {
  if (status === 304) return assert.ok(route.snapshot);
  if (status < 400) {
    assert.equal(status, route.status);
    return route.answer?.parse(body);
  }
  refusal.parse(body);
  assert.ok(refusalsOf(route).includes(body.error.code), `${route.call} gave ${body.error.code}`);
};

export const openSocket = async (address, firstFrame) => {
  const socket = new WebSocket(`${address.replace('http', 'ws')}/ws`);
  const events = [];
  socket.on('message', (data) => events.push(JSON.parse(data))).on('error', () => {});
  const closed = new Promise((resolve) => socket.on('close', resolve));
  const nextFrame = () => Promise.race([once(socket, 'message'), closed]);
  await once(socket, 'open');
  if (firstFrame !== undefined) {
    socket.send(firstFrame);
    await nextFrame();
  }
  /** The events since it last asked. Frames keep their order, so a pong means all have come. */
  const heard = async () => {
    socket.send('{"type":"ping"}');
    while (socket.readyState === socket.OPEN && events.at(-1)?.type !== 'pong') await nextFrame();
    return events.splice(0).filter(({ type }) => !['ready', 'pong'].includes(type));
  };
  return { socket, events, closed, heard };
};

export const clientFor = (address, token) => {
  const call = async (method, path, body, headers) => {
    const response = await fetch(`${address}${path}`, {
      method,
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
      body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const answer = {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes) : bytes,
    };
    const route = routeFor(method, path);
    if (route) checkAgainstDocs(route, answer);
    return { ...answer, code: answer.body.error?.code };
  };
  const methods = ['get', 'post', 'put', 'patch', 'delete'].map((method) => [
    method,
    (...request) => call(method.toUpperCase(), ...request),
  ]);
  return {
    ...Object.fromEntries(methods),
    token,
    /** The body of a GET that must succeed. */
    read: async (path) => {
      const { status, body } = await call('GET', path);
      assert.equal(status, 200, path);
      return body;
    },
    send: (target_vin, body = 'Hello', headers) =>
      call('POST', '/messages', { target_vin, body }, headers),
    /** Leaves exactly these fields released. */
    showOnly: (release) =>
      call('PATCH', '/me/released', {
        release,
        withdraw: RELEASABLE_FIELDS.filter((field) => !release.includes(field)),
      }),
    listen: () => openSocket(address, JSON.stringify({ type: 'auth', token })),
  };
};
