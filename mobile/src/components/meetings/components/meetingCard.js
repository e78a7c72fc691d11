import { planKind } from '@sevenish/domain/plans';
import { StyleSheet } from 'react-native';

import Agreement from './agreement';
import MoveStep from './moveStep';
import PlaceStep from './placeStep';
import { edge, sizes } from '../../../theme';
import { useUserId } from '../../auth/hooks/useAccount';
import { usePartner } from '../../people/hooks/usePerson';
import MetroMap from '../../places/components/metroMap';
import Card from '../../ui/card';
import { useNow } from '../../ui/hooks/useNow';
import Pill from '../../ui/pill';
import Row from '../../ui/row';
import Stack from '../../ui/stack';
import { formatSlot } from '../../ui/when';
import { useCelebration } from '../hooks/useCelebration';
import { meetingPill, placeOf } from '../status';

/** A meeting's time and place, with whatever is left to agree. `isFolded` leaves only its first line. */
const MeetingCard = ({ meeting, isFolded, mapSize = 'strip', trailing, children }) => {
  const partner = usePartner(meeting);
  const pill = meetingPill(meeting, { userId: useUserId(), name: partner.name, now: useNow() });
  const { plan, placeName, placeArea, status, proposal } = meeting;
  const place = placeOf(meeting);
  useCelebration(meeting);

  return (
    <Card isBare role="group" aria-label="Meeting">
      {place && !isFolded && !proposal && (
        <MetroMap
          place={place}
          isMovable={mapSize === 'window'}
          style={{ height: sizes.map[mapSize] }}
        />
      )}
      <Stack gap={3} style={styles.body}>
        <Row
          icon={planKind(plan.kind).icon}
          title={formatSlot(meeting.startsAt)}
          detail={place ? `${plan.title} at ${placeName}, ${placeArea}` : plan.title}
          trailing={trailing}
        >
          <Pill {...pill} />
        </Row>
        {!isFolded && proposal && <MoveStep meeting={meeting} name={partner.name} />}
        {!isFolded && !proposal && status === 'negotiating' && (
          <>
            {place && <Agreement meeting={meeting} partner={partner} />}
            <PlaceStep meeting={meeting} />
          </>
        )}
        {!isFolded && children}
      </Stack>
    </Card>
  );
};

export default MeetingCard;

const styles = StyleSheet.create({
  body: { padding: edge },
});
