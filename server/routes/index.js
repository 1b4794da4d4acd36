import { accountRoutes } from './account.js';
import { authRoutes } from './auth.js';
import { blockRoutes } from './blocks.js';
import { clubRoutes } from './club.js';
import { directoryRoutes } from './directory.js';
import { joiningRoutes } from './joining.js';
import { messageRoutes } from './messages.js';
import { officeAccountRoutes } from './officeAccounts.js';
import { officeBackupRoutes } from './officeBackups.js';
import { officeHistoryRoutes } from './officeHistory.js';
import { officeImportRoutes } from './officeImport.js';
import { officeInvitationRoutes } from './officeInvitations.js';
import { officeMemberRoutes } from './officeMembers.js';
import { officeOverviewRoutes } from './officeOverview.js';
import { officeRegisterRoutes } from './officeRegister.js';
import { officeUpdateRoutes } from './officeUpdates.js';
import { officeWaitingRoutes } from './officeWaiting.js';
import { registerRoutes } from './register.js';
import { updateRoutes } from './updates.js';

/**
 * Every call of the API, busiest first. The server, the OpenAPI file and the tests all read this.
 *
 * - `call`, `summary`: "GET /path", and what it does
 * - `access`: who may call it (see middleware/access.js)
 * - `params`, `query`, `body`: schemas; `upload` for a file as the body; `retries` to take an
 *   Idempotency-Key
 * - `answer`, `status`, `refusals`: the shape of success (none means 204) and the call's own errors
 * - `snapshot`: the answer is a Snapshot, sent gzipped with an ETag
 * - `handle(context, call)`: gives the answer. It is in the controller named like the routes file
 */
export const routes = [
  ...registerRoutes,
  ...directoryRoutes,
  ...messageRoutes,
  ...accountRoutes,
  ...authRoutes,
  ...clubRoutes,
  ...blockRoutes,
  ...updateRoutes,
  ...joiningRoutes,
  ...officeOverviewRoutes,
  ...officeMemberRoutes,
  ...officeInvitationRoutes,
  ...officeUpdateRoutes,
  ...officeWaitingRoutes,
  ...officeHistoryRoutes,
  ...officeRegisterRoutes,
  ...officeImportRoutes,
  ...officeBackupRoutes,
  ...officeAccountRoutes,
].map((route) => {
  const [method, path] = route.call.split(' ');
  const status = route.answer || route.download ? 200 : 204;
  return { method: method.toLowerCase(), path, status, refusals: [], ...route };
});
