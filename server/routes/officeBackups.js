import { z } from 'zod';
import * as backups from '../controllers/officeBackups.js';
import { typedPassword } from '../schemas/inputs.js';

export const officeBackupRoutes = [
  {
    call: 'POST /admin/backup',
    summary:
      'A fresh copy of the whole database, for the administrator’s password. Recorded in History',
    body: z.strictObject({ password: typedPassword }),
    download: 'application/vnd.sqlite3',
    refusals: ['wrong_password'],
    handle: backups.download,
  },
].map((route) => ({ access: 'administrator', ...route }));
