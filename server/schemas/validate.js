import { PROBLEMS } from '#rules';
import { Refusal, refuseFields } from '../refusal.js';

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
  if (code) throw new Refusal(code, { fields });
  const tooLong = error.issues.filter(
    ({ message, params }) => message === 'too_long' && params?.most,
  );
  const limits = tooLong.map(({ path, params }) => [path[0], params.most]);
  throw refuseFields(fields, limits.length > 0 ? Object.fromEntries(limits) : undefined);
};
