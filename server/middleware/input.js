import { promisify } from 'node:util';
import express from 'express';
import { LIMITS, PROBLEMS } from '#rules';
import { Refusal, refuseFields } from '../refusal.js';

const anyType = () => true;
const readJson = promisify(express.json({ limit: '32kb', type: anyType, inflate: false }));
const readUpload = promisify(
  express.raw({ limit: LIMITS.importBytes, type: anyType, inflate: false }),
);

const problemsOf = (issue, input) => {
  if (issue.code === 'unrecognized_keys') return issue.keys.map((key) => [key, 'unknown_field']);
  const [field] = issue.path;
  if (field === undefined) return [['body', 'invalid']];
  if (Object.hasOwn(PROBLEMS, issue.message)) return [[field, issue.message]];
  return [[field, input[field] === undefined ? 'required' : 'invalid']];
};

/** `input` as `schema` reads it. A problem named in `ownCodes` becomes the refusal's own code. */
export const validate = (schema, input, ownCodes = []) => {
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;
  const fields = Object.fromEntries(error.issues.flatMap((issue) => problemsOf(issue, input)));
  const code = Object.values(fields).find((problem) => ownCodes.includes(problem));
  throw code ? new Refusal(code, { fields }) : refuseFields(fields);
};

export const readBody = async (route, request, response) => {
  if (route.upload) {
    await readUpload(request, response);
    return request.body ?? Buffer.alloc(0);
  }
  await readJson(request, response);
  return validate(route.body, request.body ?? {}, route.refusals);
};

export const readRetryKey = (request) => {
  const key = request.headers['idempotency-key'];
  if (key?.length > 255) throw refuseFields({ 'Idempotency-Key': 'too_long' });
  return key;
};
