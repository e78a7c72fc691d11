import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import { ACTION_NAMES, callAction, stageEveryAction } from '../support/everyAction.js';
import { refused } from '../support/refusals.js';
import { everythingIn } from '../support/storage.js';

const SEED = 7;
const RUNS_PER_FAULT = 3;
const MAX_ANSWER_LENGTH = 2000;

const { world, ana, inputs, rightfulCallerOf } = await stageEveryAction();
const before = await everythingIn(world);

const typeOf = (value) => (Array.isArray(value) ? 'array' : typeof value);
const holdsIds = (field) => /Ids?$|^after$|^except$/.test(field);

// Not null, which some fields take.
const ofAnotherType = (valid) =>
  fc
    .jsonValue({ maxDepth: 2 })
    .filter((value) => value !== null && typeOf(value) !== typeOf(valid));

const deeplyNested = fc
  .tuple(
    fc.integer({ min: 50, max: 2000 }),
    fc.constantFrom(
      (inner) => [inner],
      (inner) => ({ inner }),
    ),
  )
  .map(([depth, wrap]) => Array.from({ length: depth }).reduce(wrap, 'core'));

const withSlashes = (id) =>
  fc.constantFrom(`${id}/`, `/${id}`, `${id}/proposals/${id}`, `../users/${id}`, '/');

const oversized = (field, valid) =>
  ({
    string: () =>
      fc.constantFrom('x', '9').map((unit) => unit.repeat(field === 'base64' ? 12e6 : 1e5)),
    number: () => fc.constantFrom(1e300, -1e300, 2 ** 53),
    array: () => fc.constantFrom(valid[0], null).map((item) => Array(200_000).fill(item)),
  })[typeOf(valid)]?.();

/** One arbitrary for each way of getting this field wrong. */
const wrongValuesFor = (field, valid) => {
  const inPlace = (spoil) => (Array.isArray(valid) ? fc.tuple(spoil(valid[0])) : spoil(valid));
  return [
    fc.oneof(ofAnotherType(valid), inPlace(ofAnotherType)),
    deeplyNested,
    oversized(field, valid),
    holdsIds(field) && inPlace(withSlashes),
  ].filter(Boolean);
};

const strayNames = fc.oneof(
  fc.constantFrom('userId', 'role', 'isPremium', 'constructor', '__proto__'),
  fc.stringMatching(/^x[a-z./]{0,20}$/),
);

const holdsFor = (arbitrary, check, seed) =>
  fc.assert(fc.asyncProperty(arbitrary, check), {
    seed,
    numRuns: RUNS_PER_FAULT,
    endOnFailure: true,
  });

const refusesEveryFault = async (send, valid, seed) => {
  const refusesNaming = async (field, input) => {
    const details = await refused(send(input), 'invalid');
    assert.ok(Object.hasOwn(details.fields, field), `${field} is not named`);
    assert.ok(JSON.stringify(details).length < MAX_ANSWER_LENGTH);
  };

  const properties = [
    [strayNames, (field) => refusesNaming(field, { ...valid, [field]: true })],
    [ofAnotherType(valid), (input) => refusesNaming('input', input)],
  ];
  for (const field of Object.keys(valid)) {
    const { [field]: value, ...others } = valid;
    await refusesNaming(field, others);
    for (const wrongValues of wrongValuesFor(field, value)) {
      properties.push([
        wrongValues,
        (wrong) => refusesNaming(field, { ...others, [field]: wrong }),
      ]);
    }
  }
  await Promise.all(
    properties.map(([arbitrary, check], index) => holdsFor(arbitrary, check, seed + index)),
  );
};

describe('input that no form would send', () => {
  ACTION_NAMES.forEach((name, index) => {
    it(`is refused by ${name}, which names the field`, () =>
      refusesEveryFault(
        (input) => callAction(world, rightfulCallerOf(name), name, input),
        inputs[name],
        SEED + 100 * index,
      ));
  });

  it('is refused when it names no action of the feature', async () => {
    const auth = { uid: ana.id, token: { role: ana.role } };
    const send = (data) => world.callFunction('photos', data, { auth });
    await refusesEveryFault(send, { action: 'list' }, SEED);
    for (const action of ['constructor', '__proto__', 'toString', 'block']) {
      await refused(send({ action }), 'invalid', /“action”/);
    }
  });

  it('has changed nothing', async () => {
    assert.deepEqual(await everythingIn(world), before);
  });
});
