import { notificationAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useDateTools } from './hooks/useDateTools';
import { useMeeting } from './hooks/useMeetings';
import { meetingTitle } from './status';
import { colors, radii, space } from '../../theme';
import { usePartner } from '../people/hooks/usePerson';
import PersonMenuButton from '../safety/components/personMenuButton';
import Avatar from '../ui/avatar';
import BackButton from '../ui/backButton';
import Button from '../ui/button';
import Gradient from '../ui/gradient';
import { useClose } from '../ui/hooks/useClose';
import Missing from '../ui/missing';
import Screen from '../ui/screen';
import Stack from '../ui/stack';
import Text from '../ui/text';
import { formatDay, formatTime } from '../ui/when';

const CelebrationScreen = ({ route }) => {
  const { meeting, query } = useMeeting(route.params.meetingId);
  const close = useClose();
  const partner = usePartner(meeting);
  const { addToCalendar, share } = useDateTools(meeting);

  useEffect(() => {
    notificationAsync();
  }, []);

  if (meeting?.status !== 'confirmed')
    return (
      <Missing
        title="Meeting"
        query={query}
        message="This meeting has changed. Go back to see how."
      />
    );
  return (
    <Screen layout="fullBleed">
      <Gradient style={styles.stage}>
        <Stack row style={styles.corners}>
          <BackButton closes color="onPrimary" />
          <PersonMenuButton personId={partner.personId} color="onPrimary" />
        </Stack>
        <Stack gap={4}>
          <Animated.View entering={ZoomIn} style={styles.ring}>
            <Avatar url={partner.person?.photoUrls[0]} size="hero" />
          </Animated.View>
          <Text variant="hero" color="onPrimary" align="center" role="heading">
            It’s a date
          </Text>
          <Text variant="heading" color="onPrimary" align="center">
            {meetingTitle(meeting, partner)}
          </Text>
          <Text color="onPrimary" align="center">
            {formatDay(meeting.startsAt)} at {formatTime(meeting.startsAt)}
            {'\n'}
            {meeting.placeName}, {meeting.placeArea}
          </Text>
        </Stack>
        <Stack gap={1}>
          <Button kind="inverse" icon="calendar" label="Add to calendar" onPress={addToCalendar} />
          <Button kind="inverseLink" icon="share-social" label="Share my date" onPress={share} />
          <Button kind="inverseLink" label="Done" onPress={close} />
        </Stack>
      </Gradient>
    </Screen>
  );
};

export default CelebrationScreen;

const styles = StyleSheet.create({
  stage: { flexGrow: 1, gap: space(6), justifyContent: 'space-between' },
  corners: { justifyContent: 'space-between', margin: -space(3) },
  ring: {
    alignSelf: 'center',
    padding: space(1.5),
    borderRadius: radii.round,
    backgroundColor: colors.onPrimary,
  },
});
