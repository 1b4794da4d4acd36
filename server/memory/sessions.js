import { LRUCache } from 'lru-cache';
import * as sessions from '../models/sessions.js';

/** Members' sessions with their current status, dropped whenever that member changes. */
export class Sessions {
  #known = new LRUCache({ max: 5000 });
  #revision = 0;
  #db;

  constructor(db) {
    this.#db = db;
  }

  /** The live session for a token's hash, if there is one. */
  async find(tokenHash) {
    let session = this.#known.get(tokenHash);
    while (!session) {
      const revision = this.#revision;
      const row = await sessions.find(this.#db, tokenHash);
      if (!row) return undefined;
      // A change that arrived during the read may have outdated it.
      if (revision !== this.#revision) continue;
      session = { ...row, expiresAt: Date.parse(row.expires_at) };
      this.#known.set(tokenHash, session);
    }
    return session.expiresAt > Date.now() ? session : undefined;
  }

  forget(memberIds) {
    this.#revision++;
    for (const { member_id, token_hash } of [...this.#known.values()]) {
      if (memberIds.has(member_id)) this.#known.delete(token_hash);
    }
  }
}
