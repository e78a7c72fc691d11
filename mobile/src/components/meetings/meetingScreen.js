import DateTools from './components/dateTools';
import MeetingActions from './components/meetingActions';
import MeetingCard from './components/meetingCard';
import { useMeeting } from './hooks/useMeetings';
import { meetingTitle } from './status';
import { usePartner } from '../people/hooks/usePerson';
import PersonMenuButton from '../safety/components/personMenuButton';
import Header from '../ui/header';
import Missing from '../ui/missing';
import Screen from '../ui/screen';

const MeetingScreen = ({ route }) => {
  const { meeting, query } = useMeeting(route.params.meetingId);
  const partner = usePartner(meeting);
  if (!meeting)
    return (
      <Missing title="Meeting" query={query} message="This meeting isn’t available any more." />
    );

  return (
    <Screen
      header={
        <Header title={meetingTitle(meeting, partner)} exit="back">
          {partner.personId && <PersonMenuButton personId={partner.personId} />}
        </Header>
      }
      footer={<MeetingActions meeting={meeting} partner={partner} />}
    >
      <MeetingCard meeting={meeting} mapSize="window" />
      {meeting.status === 'confirmed' && <DateTools meeting={meeting} />}
    </Screen>
  );
};

export default MeetingScreen;
