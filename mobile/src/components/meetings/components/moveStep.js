import { useNavigation } from '@react-navigation/native';

import {
  useAcceptMoveMutation,
  useDeclineMoveMutation,
  useWithdrawMoveMutation,
} from '../../../store/meetings';
import { useUserId } from '../../auth/hooks/useAccount';
import SlotChoice from '../../times/components/slotChoice';
import { useSlotChoice } from '../../times/hooks/useSlotChoice';
import Button from '../../ui/button';
import ButtonRow from '../../ui/buttonRow';
import Section from '../../ui/section';
import Text from '../../ui/text';
import { formatSlot } from '../../ui/when';

/** An open reschedule, from either side. */
const MoveStep = ({ meeting, name }) => {
  const navigation = useNavigation();
  const userId = useUserId();
  const [acceptMove] = useAcceptMoveMutation();
  const [declineMove] = useDeclineMoveMutation();
  const [withdrawMove] = useWithdrawMoveMutation();
  const answer = { meetingId: meeting.id, proposalId: meeting.proposal.id };
  const choice = useSlotChoice(meeting, (slot) => acceptMove({ ...answer, slot }).unwrap());

  if (meeting.proposal.byUserId === userId) {
    return (
      <Section title="You proposed a new time">
        <Text>{meeting.proposal.slots.map(formatSlot).join('\n')}</Text>
        <Text variant="small" color="muted">
          Without an answer, the old time stands.
        </Text>
        <Button
          kind="tinted"
          isSmall
          label="Withdraw new times"
          onPress={() => withdrawMove(answer).unwrap()}
        />
      </Section>
    );
  }

  return (
    <Section title={`${name} proposed a new time`}>
      <SlotChoice choice={choice} />
      <Button isSmall {...choice.acceptButton} />
      <ButtonRow>
        <Button
          kind="tinted"
          isSmall
          shares={1}
          label="Propose another day"
          onPress={() => navigation.navigate('Reschedule', answer)}
        />
        <Button
          kind="tinted"
          isSmall
          shares={1}
          label="Keep the old time"
          onPress={() => declineMove(answer).unwrap()}
        />
      </ButtonRow>
    </Section>
  );
};

export default MoveStep;
