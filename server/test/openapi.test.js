import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import test from 'node:test';
import { describeApi } from '../routes/openapi.js';

test('docs/openapi.json is what the routes say; `npm run openapi` writes it', () => {
  const published = readFileSync(new URL('../../docs/openapi.json', import.meta.url));
  assert.deepEqual(JSON.parse(published), describeApi());
});
