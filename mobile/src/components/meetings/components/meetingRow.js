import { useNavigation } from '@react-navigation/native';
import { isUpcoming } from '@sevenish/domain/meetings';
import { inMetro } from '@sevenish/domain/metroTime';
import { StyleSheet } from 'react-native';

import MeetingActions from './meetingActions';
import { colors, radii, sizes, space } from '../../../theme';
import { useUserId } from '../../auth/hooks/useAccount';
import { usePartner } from '../../people/hooks/usePerson';
import Avatar from '../../ui/avatar';
import Card from '../../ui/card';
import { useNow } from '../../ui/hooks/useNow';
import Pill from '../../ui/pill';
import Row from '../../ui/row';
import Stack from '../../ui/stack';
import Text from '../../ui/text';
import { formatTime, isWithinAWeek } from '../../ui/when';
import { meetingPill, meetingTitle } from '../status';

const DateTile = ({ instant, now }) => {
  const { weekdayShort, monthShort, day } = inMetro(instant);
  return (
    <Stack centred style={styles.tile}>
      <Text variant="caption" color="accent">
        {instant > now && isWithinAWeek(instant, now) ? weekdayShort : monthShort}
      </Text>
      <Text variant="heading" color="accent">
        {day}
      </Text>
    </Stack>
  );
};

const MeetingRow = ({ meeting }) => {
  const navigation = useNavigation();
  const userId = useUserId();
  const now = useNow();
  const partner = usePartner(meeting);
  const where = meeting.placeName ?? (isUpcoming(meeting) ? 'no place yet' : 'no place');

  return (
    <Card gap={3} role="group" aria-label={meetingTitle(meeting, partner)}>
      <Row
        leading={<DateTile instant={meeting.startsAt} now={now} />}
        title={meetingTitle(meeting, partner)}
        detail={`${formatTime(meeting.startsAt)} · ${where}`}
        trailing={<Avatar url={partner.person?.avatarUrl} />}
        onPress={() => navigation.navigate('Meeting', { meetingId: meeting.id })}
      />
      <Pill {...meetingPill(meeting, { userId, name: partner.name, now })} />
      {['confirmed', 'done'].includes(meeting.status) && (
        <MeetingActions meeting={meeting} partner={partner} />
      )}
    </Card>
  );
};

export default MeetingRow;

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.control,
    padding: space(1.5),
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
});
