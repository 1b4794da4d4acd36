// The test stand-in: the real API on an in-memory database, with switches for what is hard to
// bring about. It wraps the server, so it cannot drift from it. It is not shipped.
import { once } from 'node:events';
import { openContext } from '../../context.js';
import { fromNow, now } from '../../clock.js';
import { createHttpServer } from '../../http.js';
import { createLog } from '../../log.js';
import { noteChange } from '../../models/changes.js';
import { connect, migrate } from '../../models/database.js';
import * as members from '../../models/members.js';
import * as vehicles from '../../models/vehicles.js';
import { addAdministrator, startAdministratorSession } from '../../services/administrators.js';
import { newMember } from '../../services/joining.js';
import { hashPassword } from '../../services/passwords.js';
import { blankVehicle } from '../../services/vehicles.js';
import { startSession } from '../../services/sessions.js';
import { readSettings } from '../../settings.js';
import { clientFor } from './client.js';

export const PASSWORD = 'a long test password';
const passwordHash = hashPassword(PASSWORD);

const SLOW_MS = 800;
const failure = () => new Error('Failed on purpose');

const FAULTS = {
  error: (_, next) => next(failure()),
  'slow error': (_, next) => setTimeout(next, SLOW_MS, failure()),
  silence() {},
  // In these two the work is done at once, but its answer comes late, or never arrives whole.
  'slow answer'(response, next) {
    const end = response.end.bind(response);
    response.end = (answer) => setTimeout(end, SLOW_MS, answer);
    next();
  },
  'lost answer'(response, next) {
    response.end = () => response.write('{', () => response.destroy());
    next();
  },
};

const faultSwitch = () => {
  let faults = [];
  const finished = [];
  const before = (request, response, next) => {
    const call = `${request.method} ${request.url}`;
    response.on('finish', () => finished.push(call));
    const fault = faults.find(({ calls }) => calls.test(call));
    if (!fault) return next();
    if (--fault.times === 0) faults = faults.filter((other) => other !== fault);
    return FAULTS[fault.how](response, next);
  };
  return {
    before,
    /** Makes the calls that match go wrong, in the way of FAULTS that `how` names. */
    fail: (calls, { how = 'error', times = Infinity } = {}) => faults.push({ calls, how, times }),
    recover: () => (faults = []),
    /** How many of the calls that match have been answered. */
    answered: (calls) => finished.filter((call) => calls.test(call)).length,
  };
};

/** `file` puts the database on disk, which imports and backups need. `appFolder` is a build. */
export const startStandIn = async ({ file = ':memory:', environment = {}, appFolder } = {}) => {
  const db = connect(file);
  await migrate(db);
  const logged = [];
  const log = createLog({ write: (line) => logged.push(line) });
  const context = await openContext({ db, file, settings: readSettings(environment), log });
  const { before, ...switches } = faultSwitch();
  const server = createHttpServer(context, { before, appFolder }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = `http://127.0.0.1:${server.address().port}`;
  let serial = 0;

  const addMembers = async (list) => {
    const password_hash = await passwordHash;
    const added = list.map((details) =>
      newMember({
        login_id: `member${++serial}`,
        first_name: 'Test',
        last_name: 'Owner',
        status: 'verified',
        vins: [],
        email: `member${serial}@example.org`,
        ...details,
      }),
    );
    await context.write((trx) =>
      members.addAll(
        trx,
        added.map((one) => ({ ...one, password_hash })),
      ),
    );
    return added;
  };

  const signIn = async (member) => {
    const session = await context.write((trx) => startSession(trx, member.id));
    return { ...member, session, ...clientFor(address, session.access_token) };
  };

  return {
    context,
    db,
    address,
    logged,
    ...switches,
    addMembers,
    visitor: clientFor(address),

    emit: (member, event) => context.sockets.send(member.id, event),
    dropSockets: () => context.sockets.dropAll(),
    expireTokens: ({ id }, inMilliseconds = -1) =>
      context.write(async (trx) => {
        await trx('sessions')
          .where({ member_id: id })
          .update({ expires_at: fromNow(inMilliseconds) });
        await noteChange(trx, 'member', id);
      }),

    signIn,

    /** A signed-in member, verified unless `details` says otherwise, with their own client. */
    addMember: async (details) => signIn((await addMembers([details]))[0]),

    async addAdministrator(login_id = 'registrar') {
      const password_hash = await passwordHash;
      const { access_token } = await context.write(async (trx) => {
        const { id } = await addAdministrator(trx, login_id, { login_id, password_hash });
        return startAdministratorSession(trx, id);
      });
      return clientFor(address, access_token);
    },

    addCars: (cars) =>
      context.write((trx) =>
        vehicles.saveAll(
          trx,
          cars.map((car) => ({ ...blankVehicle(), updated_at: now(), ...car })),
        ),
      ),

    async stop() {
      server.close();
      server.closeAllConnections();
      await context.close();
    },
  };
};
