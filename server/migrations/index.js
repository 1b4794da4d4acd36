import * as firstRelease from './001-first-release.js';
import * as erasures from './002-erasures.js';
import * as places from './003-places.js';
import * as conversations from './004-conversations.js';
import * as joining from './005-joining.js';
import * as memberSearch from './006-member-search.js';
import * as holdings from './007-holdings.js';
import * as invitedCars from './008-invited-cars.js';
import * as erasedPeople from './009-erased-people.js';
import * as withdrawals from './010-withdrawals.js';
import * as dailyRewrite from './011-daily-rewrite.js';
import * as restores from './012-restores.js';
import * as invitationDetails from './013-invitation-details.js';
import * as followUps from './014-follow-ups.js';
import * as handover from './015-handover.js';

// Knex insists on a way down, and the first migration's refuses.
const { down } = firstRelease;

/** In order. Add to the end, and never edit one that has been released. */
export const MIGRATIONS = Object.entries({
  '001-first-release.js': firstRelease,
  '002-erasures.js': erasures,
  '003-places.js': places,
  '004-conversations.js': conversations,
  '005-joining.js': joining,
  '006-member-search.js': memberSearch,
  '007-holdings.js': holdings,
  '008-invited-cars.js': invitedCars,
  '009-erased-people.js': erasedPeople,
  '010-withdrawals.js': withdrawals,
  '011-daily-rewrite.js': dailyRewrite,
  '012-restores.js': restores,
  '013-invitation-details.js': invitationDetails,
  '014-follow-ups.js': followUps,
  '015-handover.js': handover,
}).map(([name, { up }]) => ({ name, up, down }));
