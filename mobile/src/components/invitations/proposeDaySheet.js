import { isOpen } from '@sevenish/domain/invitations';

import { useInvitation } from './hooks/useInvitations';
import { useCounterInvitationMutation } from '../../store/invitations';
import TimesSheet from '../times/components/timesSheet';

const ProposeDaySheet = ({ route }) => {
  const { invitationId, proposalId } = route.params;
  const { invitation } = useInvitation(invitationId);
  const [counterInvitation] = useCounterInvitationMutation();

  return (
    <TimesSheet
      title="Propose another day"
      subject={invitation && (isOpen(invitation) ? invitation : null)}
      onOffer={(offer) => counterInvitation({ invitationId, proposalId, ...offer })}
    />
  );
};

export default ProposeDaySheet;
