import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from '../refusal.js';

const limiter = (points, duration) => new RateLimiterMemory({ points, duration });

const tooMany = ({ msBeforeNext }) =>
  new Refusal('too_many_requests', { retryAfter: Math.max(1, Math.ceil(msBeforeNext / 1000)) });

const spend = (throttle, key) =>
  throttle.consume(key).catch((state) => Promise.reject(tooMany(state)));

export class Throttles {
  #perIdAndAddress = limiter(10, 15 * 60);
  #perAddress = limiter(100, 15 * 60);
  #perId = limiter(100, 60 * 60);
  #lastGuess = new Map();
  #joins;
  #directory;

  constructor({ JOIN_LIMIT, DIRECTORY_LIMIT }) {
    this.#joins = limiter(JOIN_LIMIT, 60 * 60);
    this.#directory = limiter(DIRECTORY_LIMIT, 60);
  }

  join(address) {
    return spend(this.#joins, address);
  }

  directory(memberId) {
    return spend(this.#directory, memberId);
  }

  /**
   * Runs `attempt`, a check of a password or code, and counts it unless it gives something.
   * Attempts on one ID from one address take turns, so a burst of wrong ones cannot outrun the
   * count and a burst of right ones is not mistaken for guessing.
   */
  guess(id, address, attempt) {
    const pair = `${id} ${address}`;
    const run = () => this.#count([address, pair, id], attempt);
    const turn = (this.#lastGuess.get(pair) ?? Promise.resolve()).then(run, run);
    this.#lastGuess.set(pair, turn);
    return turn.finally(() => this.#lastGuess.get(pair) === turn && this.#lastGuess.delete(pair));
  }

  async #count(keys, attempt) {
    // The address first, so that one which is stopped cannot fill memory with made-up IDs.
    const throttles = [this.#perAddress, this.#perIdAndAddress, this.#perId];
    const spent = [];
    let wrong = false;
    try {
      for (const [at, throttle] of throttles.entries()) {
        spent.push([throttle, keys[at]]);
        await spend(throttle, keys[at]);
      }
      const result = await attempt();
      wrong = !result;
      return result;
    } finally {
      if (!wrong) await Promise.all(spent.map(([throttle, key]) => throttle.reward(key)));
    }
  }
}
