import { RATES } from '@sevenish/domain/limits';
import { Refusal } from '@sevenish/domain/refusal';
import { describeWait } from '@sevenish/domain/words';

import counters from '../models/counters.js';

/** @typedef {Partial<Record<keyof RATES, string>>} Uses Who is counted, for each rate. */

export const waitRefusal = ({ now }, cause, retryAt, details) =>
  new Refusal('wait', `${cause} Try again in ${describeWait(retryAt - now)}.`, {
    retryAfter: retryAt - now,
    ...details,
  });

const readCounters = async (context, uses) => {
  const names = Object.keys(uses);
  const ids = names.map((name) => `${name}_${uses[name]}`);
  const stored = await counters.getMany(context, ids);
  return names.map((name, index) => {
    const rate = RATES[name];
    const fresh = {
      id: ids[index],
      userId: context.caller?.id ?? null,
      count: 0,
      dueAt: context.now + rate.per,
    };
    return { rate, counter: stored[index]?.dueAt > context.now ? stored[index] : fresh };
  });
};

/** @param {Uses} uses */
export const spend = async (context, uses) => {
  const current = await readCounters(context, uses);
  const [longest] = current
    .filter(({ rate, counter }) => counter.count >= rate.max)
    .sort((one, other) => other.counter.dueAt - one.counter.dueAt);
  if (longest)
    throw waitRefusal(context, `That’s a lot of ${longest.rate.what}.`, longest.counter.dueAt);

  current.forEach(({ counter }) =>
    counters.save(context, { ...counter, count: counter.count + 1 }),
  );
};

/** @param {Uses} uses */
export const refund = async (context, uses) => {
  for (const { counter } of await readCounters(context, uses)) {
    counters.save(context, { ...counter, count: Math.max(0, counter.count - 1) });
  }
};

export const spendOwn = (context, rateName) => spend(context, { [rateName]: context.caller.id });
