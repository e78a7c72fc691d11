import { useNavigation } from '@react-navigation/native';
import { INVITATION } from '@sevenish/domain/limits';
import { describeWait } from '@sevenish/domain/words';

import {
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useWithdrawInvitationMutation,
} from '../../../store/invitations';
import { useSlotChoice } from '../../times/hooks/useSlotChoice';
import { useConfirm } from '../../ui/dialog';
import { useClose } from '../../ui/hooks/useClose';

export const useInvitationAnswers = (invitation, person) => {
  const navigation = useNavigation();
  const close = useClose();
  const confirm = useConfirm();
  const [acceptInvitation] = useAcceptInvitationMutation();
  const [declineInvitation] = useDeclineInvitationMutation();
  const [withdrawInvitation] = useWithdrawInvitationMutation();

  const answer = { invitationId: invitation.id, proposalId: invitation.proposal.id };
  const openChat = () => navigation.replace('Chat', { personId: person.id });
  const choice = useSlotChoice(invitation, (slot) =>
    acceptInvitation({ ...answer, slot })
      .unwrap()
      .then(openChat),
  );

  return {
    choice,
    openChat,
    counter: () => navigation.navigate('ProposeDay', answer),
    decline: () =>
      confirm({
        title: 'Decline this invitation?',
        message: `${person.displayName} won’t be able to invite you again for ${describeWait(INVITATION.pauseAfterDecline)}.`,
        confirmLabel: 'Decline invitation',
        onConfirm: () =>
          declineInvitation({ ...answer, personId: person.id })
            .unwrap()
            .then(close),
      }),
    withdraw: () =>
      confirm({
        title: 'Withdraw these times?',
        message: 'That ends the invitation for you both.',
        confirmLabel: 'Withdraw invitation',
        onConfirm: () => withdrawInvitation(answer).unwrap().then(close),
      }),
  };
};
