import { client, failure, TIMEOUT_MS } from './client';

/**
 * Gives `{etag, packed}`, with no `packed` when `etag` is still current. On a weak signal this takes
 * longer than any other call may, so it is given up only when nothing more arrives.
 */
export const fetchRegister = async (etag, signal) => {
  const download = new AbortController();
  const giveUp = () => download.abort();
  let timer;
  const wait = () => {
    clearTimeout(timer);
    timer = setTimeout(giveUp, TIMEOUT_MS);
  };
  signal.addEventListener('abort', giveUp);
  wait();
  try {
    const { status, headers, data } = await client.get('/register', {
      headers: { 'If-None-Match': etag },
      validateStatus: (code) => code === 200 || code === 304,
      onDownloadProgress: wait,
      signal: download.signal,
      timeout: 0,
      background: true,
    });
    return status === 304 ? { etag } : { etag: headers.etag, packed: data };
  } catch (error) {
    throw download.signal.aborted ? failure('no_connection') : error;
  } finally {
    clearTimeout(timer);
  }
};
