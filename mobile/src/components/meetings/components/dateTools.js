import { useNavigation } from '@react-navigation/native';

import { MEETING_SAFELY } from '../../legal/pages';
import Card from '../../ui/card';
import Icon from '../../ui/icon';
import Row from '../../ui/row';
import Section from '../../ui/section';
import Stack from '../../ui/stack';
import Text from '../../ui/text';
import { useDateTools } from '../hooks/useDateTools';

const DateTools = ({ meeting }) => {
  const navigation = useNavigation();
  const { addToCalendar, openDirections, share } = useDateTools(meeting);
  return (
    <>
      <Card gap={3}>
        <Row icon="calendar" title="Add to calendar" onPress={addToCalendar} />
        <Row
          icon="navigate"
          title="Directions"
          detail="Check the opening hours there too"
          onPress={openDirections}
        />
        <Row
          icon="share-social"
          title="Share my date"
          detail="Tell a friend who, when and where"
          onPress={share}
        />
        <Row
          icon="location"
          title="Suggest another place"
          onPress={() => navigation.navigate('PlacePicker', { meetingId: meeting.id })}
        />
      </Card>
      <Section title="Meeting safely">
        {MEETING_SAFELY.map((tip) => (
          <Stack key={tip} row gap={2}>
            <Icon name="shield-checkmark-outline" size="small" color="accent" />
            <Text variant="small">{tip}</Text>
          </Stack>
        ))}
      </Section>
    </>
  );
};

export default DateTools;
