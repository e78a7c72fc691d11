import { useOwnPlansQuery, useProfileQuery } from '../../../store/profile';
import { useUserId } from '../../auth/hooks/useAccount';

const sharedFirst = (items) => [...items].sort((one, other) => other.isShared - one.isShared);

/** A person's plans and interests, with those that the viewer shares marked and first. */
export const useCommonGround = (person) => {
  const isOther = useUserId() !== person.id;
  const { data: profile } = useProfileQuery();
  const { data: ownPlans = [] } = useOwnPlansQuery();

  return {
    plans: sharedFirst(
      person.plans.map((plan) => ({
        ...plan,
        isShared: isOther && ownPlans.some(({ templateId }) => templateId === plan.id),
      })),
    ),
    interests: sharedFirst(
      person.interests.map((name) => ({
        name,
        isShared: isOther && Boolean(profile?.interests.includes(name)),
      })),
    ),
  };
};
