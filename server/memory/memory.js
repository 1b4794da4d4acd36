import { EventEmitter } from 'node:events';
import pLimit from 'p-limit';
import { changesAfter, latestChange } from '../models/changes.js';
import * as members from '../models/members.js';
import { inBatches } from '../models/queries.js';
import * as unlisted from '../models/unlisted.js';
import * as vehicles from '../models/vehicles.js';
import { Refusal } from '../refusal.js';
import { Directory, ListedOwner } from './directory.js';
import { Register } from './register.js';
import { Sessions } from './sessions.js';
import { Unlisted } from './unlisted.js';

/**
 * What the server answers from without a query. It follows the `changes` table, and emits
 * `members` with the ids of those who changed.
 */
export class Memory extends EventEmitter {
  #db;
  #log;
  #sessions;
  #unlisted;
  #inTurn = pLimit(1);
  #behind = false;
  /** The last change that is reflected here. */
  seen = 0;

  constructor(db, log) {
    super();
    this.#db = db;
    this.#log = log;
    this.#sessions = new Sessions(db);
  }

  async load() {
    this.seen = await latestChange(this.#db);
    this.register = new Register(await vehicles.all(this.#db));
    const owners = [];
    await inBatches(await members.verifiedIds(this.#db), async (ids) => {
      for (const one of await members.findAll(this.#db, ids)) owners.push(new ListedOwner(one));
    });
    this.directory = new Directory(owners, (number) => this.register.find(number));
    this.#unlisted = new Unlisted(await unlisted.names(this.#db));
  }

  /** For the back office: members of any status whose name, or first name alone, fits `query`. */
  memberIdsNamed(query, isInRange = () => true) {
    return [this.directory, this.#unlisted].flatMap((some) => some.idsNamed(query, isInRange));
  }

  /** Never fails: if the database cannot be read, memory is behind until a later try succeeds. */
  catchUp() {
    return this.#inTurn(async () => {
      try {
        await this.#applyChanges();
        this.#behind = false;
      } catch (error) {
        if (!this.#behind) this.#log.error(error, 'Catching up failed');
        this.#behind = true;
      }
    });
  }

  async requireCurrent() {
    if (this.#behind) await this.catchUp();
    if (this.#behind) throw new Refusal('unavailable');
  }

  /**
   * Every private answer needs a session, so none is given while memory may hold withdrawn details.
   */
  async findSession(tokenHash) {
    await this.requireCurrent();
    return this.#sessions.find(tokenHash);
  }

  async #applyChanges() {
    const changes = await changesAfter(this.#db, this.seen);
    if (changes.length === 0) return;
    const keysOf = (wanted) =>
      new Set(changes.filter(({ kind }) => kind === wanted).map(({ key }) => key));

    if (keysOf('register').size > 0) {
      this.register = new Register(await vehicles.all(this.#db));
      await inBatches(this.directory.ownedNumbers, (numbers) => {
        for (const number of numbers) this.directory.followCar(number);
      });
    }
    for (const number of [...keysOf('vehicle')].map(Number)) {
      this.register.refresh(number, await vehicles.find(this.#db, number));
      this.directory.followCar(number);
    }
    await this.#refreshMembers(keysOf('member'));
    this.seen = changes.at(-1).seq;
  }

  async #refreshMembers(changed) {
    if (changed.size === 0) return;
    this.#sessions.forget(changed);
    await inBatches([...changed], async (ids) => {
      const current = new Map((await members.findAll(this.#db, ids)).map((one) => [one.id, one]));
      for (const id of ids) {
        this.directory.refresh(id, current.get(id));
        this.#unlisted.refresh(id, current.get(id));
      }
    });
    this.emit('members', changed);
  }
}
