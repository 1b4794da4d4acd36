import ipaddr from 'ipaddr.js';
import pLimit from 'p-limit';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from '../refusal.js';

const limiter = (points, duration) => new RateLimiterMemory({ points, duration });

const tooMany = ({ msBeforeNext }) =>
  new Refusal('too_many_requests', { retryAfter: Math.max(1, Math.ceil(msBeforeNext / 1000)) });

const spend = (throttle, key) =>
  throttle.consume(key).catch((state) => Promise.reject(tooMany(state)));

/** One IPv6 subscriber has a whole /64 to choose from. */
const networkOf = (address) => {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.kind() === 'ipv6' ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
};

/**
 * Counts wrong guesses at one kind of secret, and stops an ID or an address that makes too many.
 */
class GuessLimit {
  #perIdAndAddress = limiter(10, 15 * 60);
  #perAddress = limiter(100, 15 * 60);
  #perId = limiter(100, 60 * 60);
  #timesLifted = new Map();
  // Each failure is counted before the next attempt starts, so a burst cannot outrun the limit.
  // Passwords are hashed one at a time anyway.
  #inTurn = pLimit(1);

  /** Runs `check`, and counts it as a failure unless it gives something. */
  async attempt(id, address, check) {
    // The limit is also checked before the queue, so that a stopped caller keeps nobody waiting.
    await this.#refuseIfStopped(id, address);
    return this.#inTurn(async () => {
      await this.#refuseIfStopped(id, address);
      const result = await check();
      if (!result) for (const [count, key] of this.#counts(id, address)) await count.penalty(key);
      return result;
    });
  }

  /** Forgets the failures of `ids` from every address, and all those from `address`. */
  lift(ids, address) {
    for (const id of ids) this.#timesLifted.set(id, (this.#timesLifted.get(id) ?? 0) + 1);
    return this.#perAddress.delete(networkOf(address));
  }

  #counts(id, address) {
    const account = `${this.#timesLifted.get(id) ?? 0} ${id}`;
    const network = networkOf(address);
    return [
      [this.#perId, account],
      [this.#perAddress, network],
      [this.#perIdAndAddress, `${account} ${network}`],
    ];
  }

  async #refuseIfStopped(id, address) {
    for (const [count, key] of this.#counts(id, address)) {
      const state = await count.get(key);
      if (state?.remainingPoints === 0 && state.msBeforeNext > 0) throw tooMany(state);
    }
  }
}

export class Throttles {
  passwords = new GuessLimit();
  /** Counted apart, since a code is the way out of a lock-out. */
  codes = new GuessLimit();
  /** These name no account, so each code stands as its own ID. */
  invitations = new GuessLimit();
  #joins;
  #directory;

  constructor({ JOIN_LIMIT, DIRECTORY_LIMIT }) {
    this.#joins = limiter(JOIN_LIMIT, 60 * 60);
    this.#directory = limiter(DIRECTORY_LIMIT, 60);
  }

  join(address) {
    return spend(this.#joins, networkOf(address));
  }

  directory(memberId) {
    return spend(this.#directory, memberId);
  }
}
