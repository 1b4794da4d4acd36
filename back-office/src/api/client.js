import axios from 'axios';
import { expireSession, useSession } from './session.js';

const NO_ANSWER = 'No connection to the club’s server.';

export const client = axios.create({ timeout: 120_000 });

client.interceptors.request.use((config) => {
  const { token } = useSession.getState();
  if (token && config.url.startsWith('/admin')) config.headers.Authorization = `Bearer ${token}`;
  return { ...config, token };
});

client.interceptors.response.use(
  (response) => (response.config.responseType === 'blob' ? response : response.data),
  async ({ response, config }) => {
    let body = response?.data;
    if (body instanceof Blob && body.type.includes('json')) body = JSON.parse(await body.text());
    const { code, message = NO_ANSWER, fields, limits } = body?.error ?? {};
    if (code === 'session_expired' && config.token === useSession.getState().token) expireSession();
    throw Object.assign(new Error(message), { code, fields, limits });
  },
);

export const saveFile = (blob, name) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};

/** Saves a file that needs the token, which a plain link would not send. */
export const download = async (url, request) => {
  const { data, headers } = await client({ url, responseType: 'blob', ...request });
  saveFile(data, headers['content-disposition'].match(/filename="(.*)"/)[1]);
};
