import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

/** A large answer that is the same for everyone, so it is written and compressed once. */
export class Snapshot {
  #gzipped;

  constructor(answer) {
    this.json = Buffer.from(JSON.stringify(answer));
    // From the content, so that it holds across a restart and a restore.
    this.tag = `"${createHash('sha256').update(this.json).digest('base64url')}"`;
  }

  /** A promise: the work is done off the main thread. */
  get gzipped() {
    return (this.#gzipped ??= promisify(gzip)(this.json));
  }
}
