import * as overview from '../controllers/officeOverview.js';
import * as answers from '../schemas/answers.js';

export const officeOverviewRoutes = [
  {
    call: 'GET /admin/overview',
    summary: 'The counts on the back office’s first page, and the state of the backups',
    answer: answers.overview,
    handle: overview.show,
  },
  {
    call: 'DELETE /admin/overview/restore',
    summary: 'Takes the notice of the last restore off the first page',
    handle: overview.dismissRestore,
  },
].map((route) => ({ access: 'administrator', ...route }));
