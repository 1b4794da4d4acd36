import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { filesIn, ROOT } from '../scripts/run.js';
import { startStandIn, temporaryFolder } from '../server/test/support/index.js';

/** What Home says once the app has been replaced. */
export const NEW = 'A newer release';

const renamed = (words) => words.replace(/(-[0-9a-f]{32})\.js/g, '$1-next.js');

/** A club whose `release()` replaces the app's files, each script under a new name. */
export const startReleasingClub = async () => {
  const appFolder = temporaryFolder();
  cpSync(join(ROOT, 'app/dist'), appFolder, {
    recursive: true,
    filter: (name) => !/\.(br|gz)$/.test(name),
  });
  const club = await startStandIn({ appFolder });
  await club.addCars([{ vin_number: 525 }]);
  const release = () => {
    for (const file of filesIn(appFolder).filter((name) => /\.(js|html)$/.test(name))) {
      const content = readFileSync(file, 'utf8');
      rmSync(file);
      writeFileSync(renamed(file), renamed(content).replace('Every known car', NEW));
    }
    execFileSync(process.execPath, [join(ROOT, 'scripts/serviceWorker.js'), appFolder]);
  };
  const details = { last_name: 'Harper', vins: [525], city: 'Waco', released: ['city', 'email'] };
  const [alex, sam] = [await club.addMember(details), await club.addMember({ vins: [4410] })];
  return { ...club, alex, sam, release };
};
