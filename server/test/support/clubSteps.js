// Random steps for the model in clubModel.js.
import fc from 'fast-check';

export const VINS = [1, 2, 3, 4];

const WEIGHTS = {
  join: 1,
  invite: 4,
  applyWithoutLink: 2,
  useLink: 3,
  reissueAll: 1,
  reject: 1,
  verify: 4,
  suspend: 1,
  reinstate: 3,
  unverify: 1,
  transfer: 3,
  buyBack: 2,
  sell: 2,
  block: 2,
  send: 10,
  reply: 6,
  withdraw: 2,
  takeBack: 3,
  remove: 2,
  handOn: 2,
  read: 2,
};
export const step = fc.tuple(
  fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  fc.nat(20),
  fc.nat(20),
  fc.constantFrom(...VINS),
  fc.boolean(),
  fc.constantFrom(undefined, 'sold', 'mistake'),
);
export const OPENING = [0, 1, 2].flatMap((at) => [
  ['join', 0, 0, at + 1],
  ['verify', at, 0, 0, false],
]);
