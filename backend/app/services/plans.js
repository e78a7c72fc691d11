import { PROFILE } from '@sevenish/domain/limits';
import { requirePremium } from '@sevenish/domain/premium';
import { Refusal } from '@sevenish/domain/refusal';

import { updateListing } from './listings.js';
import plans from '../models/plans.js';

const replacePlans = (context, before, after) => {
  before
    .filter((plan) => !after.some(({ id }) => id === plan.id))
    .forEach(({ id }) => plans.remove(context, id));
  after.filter((plan) => !before.includes(plan)).forEach((plan) => plans.save(context, plan));
  const oldestFirst = after.toSorted((one, other) => one.createdAt - other.createdAt);
  return updateListing(context, context.caller.id, { plans: oldestFirst });
};

export const tickPlans = async (context, { templateIds }) => {
  const own = await plans.of(context, context.caller.id);
  const ticked = [...new Set(templateIds)].map(
    (templateId) =>
      own.find((plan) => plan.templateId === templateId) ??
      plans.blank({ userId: context.caller.id, templateId }, context.now),
  );
  await replacePlans(context, own, [...own.filter(({ templateId }) => !templateId), ...ticked]);
};

export const saveCustomPlan = async (context, { planId, title, description }) => {
  const { caller, now } = context;
  requirePremium(caller, now, 'Writing your own plan');
  const [own, existing] = await Promise.all([
    plans.of(context, caller.id),
    plans.get(context, planId),
  ]);
  if (existing && existing.userId !== caller.id)
    throw new Refusal('gone', 'That plan isn’t yours.');

  const others = own.filter(({ id }) => id !== planId);
  if (others.filter(({ templateId }) => !templateId).length >= PROFILE.maxCustomPlans) {
    throw new Refusal(
      'conflict',
      `You can have ${PROFILE.maxCustomPlans} plans of your own. Remove one first.`,
    );
  }
  const plan = {
    ...(existing ?? plans.blank({ id: planId, userId: caller.id }, now)),
    customTitle: title,
    customDescription: description,
  };
  await replacePlans(context, own, [...others, plan]);
};

export const removeCustomPlan = async (context, { planId }) => {
  const own = await plans.of(context, context.caller.id);
  await replacePlans(
    context,
    own,
    own.filter(({ id }) => id !== planId),
  );
};
