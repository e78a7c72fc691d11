import { useNavigation } from '@react-navigation/native';

import { useUserId } from '../../auth/hooks/useAccount';
import { usePartner } from '../../people/hooks/usePerson';
import Avatar from '../../ui/avatar';
import Card from '../../ui/card';
import Pill from '../../ui/pill';
import Row from '../../ui/row';
import { formatSlot } from '../../ui/when';
import { invitationPill } from '../status';

const InvitationRow = ({ invitation }) => {
  const navigation = useNavigation();
  const userId = useUserId();
  const { person, name } = usePartner(invitation);
  const [first, ...others] = invitation.proposal.slots;

  return (
    <Card>
      <Row
        leading={<Avatar url={person?.avatarUrl} size="medium" />}
        title={`${invitation.plan.title} with ${name}`}
        detail={formatSlot(first) + (others.length > 0 ? `, or ${others.length} more` : '')}
        onPress={() => navigation.navigate('Invitation', { invitationId: invitation.id })}
      >
        <Pill {...invitationPill(invitation, userId)} />
      </Row>
    </Card>
  );
};

export default InvitationRow;
