import { createRequire } from 'node:module';
import { z } from 'zod';
import { REFUSALS } from '../refusal.js';
import { refusal } from '../schemas/answers.js';
import { routes } from './index.js';
import { refusalsOf } from './refusals.js';

const MEMBER = { memberToken: [] };
const SECURITY = {
  anyone: [],
  member_optional: [{}, MEMBER],
  member: [MEMBER],
  verified: [MEMBER],
  administrator: [{ administratorToken: [] }],
};

const jsonSchema = (schema) => {
  const { $schema, ...described } = z.toJSONSchema(schema, { io: 'input' });
  return described;
};

const json = (schema) => ({ 'application/json': { schema } });

const parameters = (place, schema) =>
  Object.entries(schema?.shape ?? {}).map(([name, field]) => ({
    name,
    in: place,
    required: !field.safeParse(undefined).success,
    schema: jsonSchema(field),
  }));

const success = ({ answer, download }) => ({
  description: 'Success',
  ...(answer && { content: json(jsonSchema(answer)) }),
  ...(download && { content: { [download]: {} } }),
});

const failures = (route) => {
  const codesByStatus = {};
  for (const code of refusalsOf(route)) (codesByStatus[REFUSALS[code][0]] ??= []).push(code);
  return Object.entries(codesByStatus).map(([status, codes]) => [
    status,
    { $ref: '#/components/responses/refusal', description: codes.join(', ') },
  ]);
};

const operation = (route) => ({
  summary: route.summary,
  tags: [route.access],
  security: SECURITY[route.access],
  parameters: [
    ...parameters('path', route.params),
    ...parameters('query', route.query),
    ...(route.retries
      ? [{ name: 'Idempotency-Key', in: 'header', schema: { type: 'string', maxLength: 255 } }]
      : []),
    ...(route.snapshot
      ? [{ name: 'If-None-Match', in: 'header', schema: { type: 'string' } }]
      : []),
  ],
  ...(route.body && {
    requestBody: {
      required: !route.body.safeParse({}).success,
      content: json(jsonSchema(route.body)),
    },
  }),
  ...(route.upload && {
    requestBody: { required: true, content: { 'application/octet-stream': {} } },
  }),
  responses: {
    [route.status]: success(route),
    ...(route.snapshot && { 304: { description: 'Unchanged since the ETag that was sent' } }),
    ...Object.fromEntries(failures(route)),
  },
});

export const describeApi = () => {
  const { version } = createRequire(import.meta.url)('../../package.json');
  const paths = {};
  for (const route of routes) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = operation(route);
  }
  const bearer = { type: 'http', scheme: 'bearer' };
  return {
    openapi: '3.1.0',
    info: { title: 'Vehicle Owners Directory', version },
    paths,
    components: {
      securitySchemes: { memberToken: bearer, administratorToken: bearer },
      responses: { refusal: { description: 'A refusal', content: json(jsonSchema(refusal)) } },
    },
  };
};
