import MeetingRow from './components/meetingRow';
import { useMeetingSections } from './hooks/useMeetings';
import Button from '../ui/button';
import EmptyState from '../ui/emptyState';
import Header from '../ui/header';
import List from '../ui/list';
import Screen from '../ui/screen';

const MeetingsScreen = ({ navigation }) => {
  const list = useMeetingSections();
  return (
    <Screen layout="fixed" header={<Header title="Meetings" />}>
      <List
        {...list}
        renderItem={(meeting) => <MeetingRow meeting={meeting} />}
        empty={
          <EmptyState
            icon="calendar"
            title="No meetings yet"
            message="Once an invitation is accepted, the date shows here."
          >
            <Button label="See who’s nearby" onPress={() => navigation.navigate('Discover')} />
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default MeetingsScreen;
