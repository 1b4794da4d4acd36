import { client } from '../src/api/client';
import { fetchRegister } from '../src/api/register';
import { keepSocket } from '../src/api/socket';

test('a call waits 10 s before it counts as no connection', () => {
  expect(client.defaults.timeout).toBe(10_000);
});

test('the register may download for longer, until nothing has come for 10 s', async () => {
  jest.useFakeTimers();
  let call;
  const get = jest
    .spyOn(client, 'get')
    .mockImplementation(
      (_, options) =>
        new Promise((_resolve, reject) =>
          (call = options).signal.addEventListener('abort', reject),
        ),
    );
  const download = fetchRegister(undefined, new AbortController().signal);
  for (let part = 0; part < 10; part++) {
    jest.advanceTimersByTime(9000);
    call.onDownloadProgress();
  }
  expect([call.timeout, call.signal.aborted]).toEqual([0, false]);
  jest.advanceTimersByTime(10_000);
  await expect(download).rejects.toMatchObject({ code: 'no_connection' });
  get.mockRestore();
  jest.useRealTimers();
});

describe('the socket', () => {
  let sockets;
  let told;
  let live;

  beforeEach(() => {
    jest.useFakeTimers();
    sockets = [];
    global.WebSocket = class {
      send = jest.fn();
      close = jest.fn();
      openedAt = Date.now();
      constructor() {
        sockets.push(this);
      }
    };
    told = { onEvent: jest.fn(), onDrop: jest.fn(), onSessionEnded: jest.fn() };
    live = keepSocket({ token: 'token', ...told });
  });

  afterEach(() => {
    live.close();
    jest.useRealTimers();
  });

  const waitAfterDrop = () => {
    const droppedAt = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    jest.runOnlyPendingTimers();
    return sockets.at(-1).openedAt - droppedAt;
  };

  test('backs off with jitter up to 30 s, and starts over once it is through', () => {
    const waits = Array.from({ length: 12 }, waitAfterDrop);
    waits.forEach((wait, failures) => {
      const longest = Math.min(1000 * 2 ** failures, 30_000);
      expect(wait).toBeGreaterThanOrEqual(longest / 2);
      expect(wait).toBeLessThanOrEqual(longest);
    });
    expect(new Set(waits.slice(5)).size).toBeGreaterThan(1);
    sockets.at(-1).onmessage({ data: '{"type":"ready"}' });
    expect(waitAfterDrop()).toBeLessThanOrEqual(1000);
  });

  test('gives up on a server that stops answering pings', () => {
    sockets[0].onmessage({ data: '{"type":"ready"}' });
    jest.advanceTimersByTime(36_000);
    expect(sockets[0].send).toHaveBeenCalledWith('{"type":"ping"}');
    expect([sockets.length, told.onDrop.mock.calls.length]).toEqual([2, 1]);
  });

  test('connects at once on a return to the foreground', () => {
    sockets[0].onclose({ code: 1006 });
    live.wake();
    expect(sockets).toHaveLength(2);
  });

  test('does not come back after its session ends', () => {
    sockets[0].onclose({ code: 4401 });
    jest.advanceTimersByTime(60_000);
    expect([sockets.length, told.onSessionEnded.mock.calls.length]).toEqual([1, 1]);
  });
});
