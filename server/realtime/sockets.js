import { WebSocketServer } from 'ws';
import { SESSION_ENDED, SOCKET_REPLACED } from '#rules';
import { digest } from '../tokens.js';

const FRAME_BYTES = 4 * 1024;
const SOCKETS_PER_MEMBER = 10;
const AUTH_WAIT_MS = 5000;
const HEARTBEAT_MS = 30_000;
const GOING_AWAY = 1001;
const SERVER_ERROR = 1011;
const TOKEN_LATE = 4408;
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const readFrame = (data) => {
  try {
    return JSON.parse(data) ?? {};
  } catch {
    return {};
  }
};

/** The members' WebSockets. Events only go out; all that comes in is the token and pings. */
export class Sockets {
  #server = new WebSocketServer({ noServer: true, path: '/ws', maxPayload: FRAME_BYTES });
  #byMember = new Map();
  #unanswered = new WeakSet();
  #heartbeat = setInterval(() => this.#beat(), HEARTBEAT_MS).unref();
  #memory;
  #log;

  constructor(memory, log) {
    this.#memory = memory;
    this.#log = log;
    memory.on('members', (ids) => {
      for (const id of ids) this.#socketsOf(id).forEach((socket) => this.#watchSession(socket));
    });
  }

  upgrade(request, stream, head) {
    this.#server.handleUpgrade(request, stream, head, (socket) => this.#greet(socket));
  }

  /** Sends to each socket whose session is still live. */
  async send(memberId, event) {
    for (const socket of this.#socketsOf(memberId)) {
      if (await this.#watchSession(socket)) socket.send(JSON.stringify(event));
    }
  }

  dropAll() {
    for (const socket of this.#server.clients) {
      socket.close(GOING_AWAY);
      socket.terminate();
    }
  }

  close() {
    clearInterval(this.#heartbeat);
    this.dropAll();
    this.#server.close();
  }

  #socketsOf(memberId) {
    return [...(this.#byMember.get(memberId) ?? [])];
  }

  #greet(socket) {
    socket.deadline = setTimeout(() => socket.close(TOKEN_LATE), AUTH_WAIT_MS);
    socket.on('close', () => clearTimeout(socket.deadline));
    // ws closes the socket itself after a broken or oversized frame.
    socket.on('error', () => {});
    socket.on('pong', () => this.#unanswered.delete(socket));
    socket.once('message', async (data) => {
      const { type, token } = readFrame(data);
      if (type !== 'auth' || typeof token !== 'string') return socket.close(SESSION_ENDED);
      socket.tokenHash = digest(token);
      const session = await this.#watchSession(socket);
      if (session) this.#admit(socket, session.member_id);
    });
  }

  #admit(socket, memberId) {
    if (!this.#byMember.has(memberId)) this.#byMember.set(memberId, new Set());
    const open = this.#byMember.get(memberId).add(socket);
    socket.on('close', () => {
      if (open.delete(socket) && open.size === 0) this.#byMember.delete(memberId);
    });
    if (open.size > SOCKETS_PER_MEMBER) {
      const [oldest] = open;
      open.delete(oldest);
      oldest.close(SOCKET_REPLACED);
    }
    // Apps cannot see protocol pings, so they send their own to learn that the server is there.
    socket.on('message', (data) => {
      if (readFrame(data).type === 'ping' && !socket.bufferedAmount) socket.send('{"type":"pong"}');
    });
    socket.send('{"type":"ready"}');
  }

  /** Gives an open socket's live session and looks again when it expires, or closes the socket. */
  async #watchSession(socket) {
    try {
      const session = await this.#memory.findSession(socket.tokenHash);
      if (!session) return socket.close(SESSION_ENDED);
      if (socket.readyState !== socket.OPEN) return undefined;
      clearTimeout(socket.deadline);
      const wait = Math.min(session.expiresAt - Date.now(), LONGEST_TIMER_MS);
      socket.deadline = setTimeout(() => this.#watchSession(socket), wait);
      return session;
    } catch (error) {
      this.#log.error(error, 'A socket’s session could not be read');
      return socket.close(SERVER_ERROR);
    }
  }

  #beat() {
    for (const socket of this.#server.clients) {
      if (this.#unanswered.has(socket)) socket.terminate();
      else socket.ping();
      this.#unanswered.add(socket);
    }
  }
}
