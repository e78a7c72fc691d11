import { useNavigation } from '@react-navigation/native';
import { isUpcoming } from '@sevenish/domain/meetings';

import Button from '../../ui/button';
import ButtonRow from '../../ui/buttonRow';
import { useMeetingChanges } from '../hooks/useMeetingChanges';

const MeetingActions = ({ meeting, partner: { personId, person, name } }) => {
  const navigation = useNavigation();
  const { reschedule, cancel } = useMeetingChanges(meeting, name);
  if (!personId) return null;

  if (!isUpcoming(meeting)) {
    return (
      <ButtonRow>
        {person && (
          <Button
            kind="tinted"
            isSmall
            icon="calendar-outline"
            label="Plan another"
            onPress={() => navigation.navigate('Invite', { personId })}
          />
        )}
        <Button
          kind="quiet"
          isSmall
          label="Report"
          onPress={() => navigation.navigate('Report', { personId })}
        />
      </ButtonRow>
    );
  }

  return (
    <ButtonRow>
      <Button
        kind="tinted"
        isSmall
        icon="chatbubble-outline"
        label="Chat"
        onPress={() => navigation.navigate('Chat', { personId }, { pop: true })}
      />
      {meeting.status === 'confirmed' && (
        <Button kind="tinted" isSmall icon="sparkles" label="Reschedule" onPress={reschedule} />
      )}
      <Button kind="warning" isSmall label="Cancel" onPress={cancel} />
    </ButtonRow>
  );
};

export default MeetingActions;
