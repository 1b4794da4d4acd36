import { accountRoutes } from './account.js';
import { directoryRoutes } from './directory.js';
import { messageRoutes } from './messages.js';
import { officeAccountRoutes } from './officeAccounts.js';
import { officeMemberRoutes } from './officeMembers.js';
import { officeRegisterRoutes } from './officeRegister.js';
import { registerRoutes } from './register.js';

/**
 * Every call of the API, busiest first. The server, the OpenAPI file and the tests all read this.
 *
 * - `call`, `summary`: "GET /path", and what it does
 * - `access`: who may call it (see middleware/access.js)
 * - `params`, `query`, `body`: schemas; `upload` for a file as the body; `retries` to take an
 *   Idempotency-Key
 * - `answer`, `status`, `refusals`: the shape of success (none means 204) and the call's own errors
 * - `handle(context, call)`: gives the answer
 */
export const routes = [
  ...registerRoutes,
  ...directoryRoutes,
  ...messageRoutes,
  ...accountRoutes,
  ...officeMemberRoutes,
  ...officeRegisterRoutes,
  ...officeAccountRoutes,
].map((route) => {
  const [method, path] = route.call.split(' ');
  const status = route.answer || route.download ? 200 : 204;
  return { method: method.toLowerCase(), path, status, refusals: [], ...route };
});
