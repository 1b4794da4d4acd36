// Writes docs/openapi.json from the routes, with the schemas that validate requests.
import { writeFileSync } from 'node:fs';
import { describeApi } from '../server/routes/openapi.js';

writeFileSync(
  new URL('../docs/openapi.json', import.meta.url),
  `${JSON.stringify(describeApi(), null, 1)}\n`,
);
