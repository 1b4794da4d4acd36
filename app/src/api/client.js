import axios from 'axios';
import { serverAddress } from '../config/server';
import { setOnline } from '../stores/connection';
import { currentToken, expireSession, setStatus } from '../stores/session';

export const TIMEOUT_MS = 10_000;

/** A failed call. Screens translate its `code`; `fields` has a code for each bad field. */
export const failure = (code, details) => Object.assign(new Error(code), { code, ...details });

export const client = axios.create({ baseURL: serverAddress, timeout: TIMEOUT_MS });

client.interceptors.request.use((config) => {
  // A call that is made while signing out brings its own token.
  const { token = currentToken() } = config;
  if (token) config.headers.Authorization = `Bearer ${token}`;
  return { ...config, token };
});

// What a proxy answers for a server that is stopped or silent.
const SERVER_AWAY = [502, 503, 504];

const noConnection = (config) => {
  if (!config?.background) setOnline(false);
  return failure('no_connection');
};

// A `background` call gives its whole response, and its failure alone does not mean that the server
// is out of reach: a long download can break where short calls still get through.
client.interceptors.response.use(
  (response) => {
    const { status, data, config } = response;
    // Anything but JSON is a hotspot's welcome page or half an answer, not the club's server.
    if (![204, 304].includes(status) && typeof data !== 'object') throw noConnection(config);
    setOnline(true);
    return config.background ? response : data;
  },
  (error) => {
    if (axios.isCancel(error)) throw error;
    if (!error.response || SERVER_AWAY.includes(error.response.status))
      throw noConnection(error.config);
    setOnline(true);
    const { status, data } = error.response;
    const { code = 'server_error', fields, reason } = (status < 500 && data?.error) || {};
    if (code === 'session_expired') expireSession(error.config.token);
    if (code === 'awaiting_verification') setStatus(error.config.token, 'pending');
    throw failure(code, { fields, reason });
  },
);
