import { describeKm, haversineKm } from '@sevenish/domain/geo';
import metro from '@sevenish/domain/metro/area';
import { findPlace, placesFor } from '@sevenish/domain/places';
import { planKind } from '@sevenish/domain/plans';
import { useDeferredValue, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import MetroMap from './components/metroMap';
import { hasSearchWords, nearestFirst, searchPlaces } from './search';
import { useProposePlaceMutation } from '../../store/meetings';
import { useProfileQuery } from '../../store/profile';
import { space } from '../../theme';
import { useMeeting } from '../meetings/hooks/useMeetings';
import Button from '../ui/button';
import EmptyState from '../ui/emptyState';
import Header from '../ui/header';
import Inset from '../ui/inset';
import List from '../ui/list';
import Missing from '../ui/missing';
import Option from '../ui/option';
import Screen from '../ui/screen';
import SearchField from '../ui/searchField';

const TITLE = 'Pick a place';

const startingSections = ({ plan, suggestedPlaceIds }, home) => [
  { title: 'Fair to you both', data: suggestedPlaceIds.map(findPlace).filter(Boolean) },
  {
    title: `Good for ${planKind(plan.kind).phrase}`,
    data: nearestFirst(placesFor(plan.kind), home).filter(
      ({ id }) => !suggestedPlaceIds.includes(id),
    ),
  },
];

const PlacePickerScreen = ({ route, navigation }) => {
  const { meetingId } = route.params;
  const { meeting, query } = useMeeting(meetingId);
  const home = useProfileQuery().data ?? metro.centre;
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const [proposePlace] = useProposePlaceMutation();
  const [typed, setTyped] = useState('');
  const [picked, setPicked] = useState(null);
  const sought = useDeferredValue(typed);
  if (!meeting)
    return <Missing title={TITLE} query={query} message="This meeting isn’t available any more." />;

  const sections = hasSearchWords(sought)
    ? [{ title: 'Results', data: searchPlaces(sought) }]
    : startingSections(meeting, home);
  const listed = sections.flatMap(({ data }) => data);
  const place = listed.includes(picked)
    ? picked
    : (listed.find(({ id }) => id !== meeting.placeId) ?? listed[0]);

  const pick = (item) => {
    Keyboard.dismiss();
    setPicked(item);
  };
  const confirm = () =>
    proposePlace({ meetingId, placeId: place.id, startsAt: meeting.startsAt })
      .unwrap()
      .then(navigation.goBack);

  return (
    <Screen
      layout="fixed"
      header={<Header title={TITLE} exit="close" />}
      footer={place && <Button label={`Confirm ${place.name}`} onPress={confirm} />}
    >
      <Inset>
        <SearchField
          label="Search places or neighbourhoods"
          value={typed}
          onChangeText={setTyped}
        />
      </Inset>
      {!isTyping && (
        <MetroMap isMovable place={place} centre={place ?? metro.centre} style={styles.map} />
      )}
      <List
        query={query}
        sections={sections}
        renderItem={(item) => (
          <Option
            icon={
              planKind(item.kinds.includes(meeting.plan.kind) ? meeting.plan.kind : item.kinds[0])
                .icon
            }
            title={item.name}
            detail={`${item.area} · ${describeKm(haversineKm(home, item))} from you`}
            isOn={item === place}
            onPress={() => pick(item)}
          />
        )}
        empty={
          <EmptyState
            icon="search"
            title="No place by that name"
            message="Try a neighbourhood, or a kind of place such as “café”."
          />
        }
      />
    </Screen>
  );
};

export default PlacePickerScreen;

const styles = StyleSheet.create({
  map: { height: '38%', marginTop: space(3), marginBottom: space(2) },
});
