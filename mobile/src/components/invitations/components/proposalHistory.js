import { useProposalsQuery } from '../../../store/invitations';
import { useUserId } from '../../auth/hooks/useAccount';
import Card from '../../ui/card';
import { useNow } from '../../ui/hooks/useNow';
import Row from '../../ui/row';
import Section from '../../ui/section';
import Text from '../../ui/text';
import { formatPast, formatSlot } from '../../ui/when';

/** Who offered which times, newest first. `skipsLatest` is for when that offer is shown as a choice. */
const ProposalHistory = ({ invitation, name, skipsLatest }) => {
  const userId = useUserId();
  const now = useNow();
  const { data = [] } = useProposalsQuery(invitation.id, { skip: invitation.status === 'pending' });
  const earlier = data.filter(({ id }) => id !== invitation.proposal.id);
  const proposals = skipsLatest ? earlier : [invitation.proposal, ...earlier];
  if (proposals.length === 0) return null;

  return (
    <Section title={skipsLatest ? 'Earlier proposals' : 'Proposed times'}>
      <Card gap={3}>
        {proposals.map(({ id, byUserId, slots, createdAt }) => (
          <Row
            key={id}
            title={`${byUserId === userId ? 'You' : name} proposed`}
            detail={slots.map(formatSlot).join('\n')}
            trailing={
              <Text variant="caption" color="muted">
                {formatPast(createdAt, now)}
              </Text>
            }
          />
        ))}
      </Card>
    </Section>
  );
};

export default ProposalHistory;
