import assert from 'node:assert/strict';

/** Asserts that a call is refused for `reason`, in words that match, and returns the details. */
export const refused = async (call, reason, words = /./) => {
  const error = await call.then(
    () => assert.fail(`Expected a refusal (${reason}), but the call succeeded.`),
    (thrown) => thrown,
  );
  assert.equal(error.details?.reason, reason, error.message);
  assert.match(error.message, words);
  return error.details;
};
