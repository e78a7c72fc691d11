import { useNavigation } from '@react-navigation/native';
import { sendInvitationInput } from '@sevenish/domain/invitations';
import { openPlansOf, toPlan } from '@sevenish/domain/plans';

import { useSendInvitationMutation } from '../../../store/invitations';
import { useOwnPlansQuery } from '../../../store/profile';
import { useAccount } from '../../auth/hooks/useAccount';
import { useCommonGround } from '../../people/hooks/useCommonGround';
import { useActionForm } from '../../ui/hooks/useActionForm';
import { useLeaveGuard } from '../../ui/hooks/useLeaveGuard';
import { useNow } from '../../ui/hooks/useNow';
import { useRequestId } from '../../ui/hooks/useRequestId';

const schema = sendInvitationInput.omit({ requestId: true });

/** `wanted` is the plan, or the kind of plan, to start on. */
export const useInviteForm = (person, wanted) => {
  const navigation = useNavigation();
  const withRequestId = useRequestId();
  const [sendInvitation] = useSendInvitationMutation();
  const { data: ownPlans = [] } = useOwnPlansQuery();

  const theirs = useCommonGround(person).plans;
  const mine = openPlansOf({ ...useAccount(), plans: ownPlans.map(toPlan) }, useNow());
  const plans = [...theirs, ...mine.filter(({ id }) => !theirs.some((plan) => plan.id === id))];
  const firstPlan = plans.find(({ id, kind }) => wanted === id || wanted === kind) ?? plans[0];

  const form = useActionForm({
    schema,
    defaultValues: {
      personId: person.id,
      planId: firstPlan?.id ?? '',
      slots: [],
      note: '',
    },
    onSubmit: (input) => sendInvitation(withRequestId(input)).unwrap(),
    onDone: () => navigation.popTo('Tabs', { screen: 'Invitations', params: { tab: 'sent' } }),
  });
  useLeaveGuard(form);

  return { form, plans };
};
