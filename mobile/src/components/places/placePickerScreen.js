import { describeKm, haversineKm } from '@sevenish/domain/geo';
import metro from '@sevenish/domain/metro/area';
import { planKind } from '@sevenish/domain/plans';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import MetroMap from './components/metroMap';
import { usePlaceChoice } from './hooks/usePlaceChoice';
import { space } from '../../theme';
import { useMeeting } from '../meetings/hooks/useMeetings';
import Button from '../ui/button';
import EmptyState from '../ui/emptyState';
import Header from '../ui/header';
import Inset from '../ui/inset';
import List from '../ui/list';
import Missing from '../ui/missing';
import Option from '../ui/option';
import Pill from '../ui/pill';
import Screen from '../ui/screen';
import SearchField from '../ui/searchField';

const TITLE = 'Pick a place';

const PlacePicker = ({ meeting }) => {
  const { typed, setTyped, sections, home, place, pick, button } = usePlaceChoice(meeting);
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const { kind } = meeting.plan;

  return (
    <Screen
      layout="fixed"
      header={<Header title={TITLE} exit="close" />}
      footer={button && <Button {...button} />}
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
        sections={sections}
        renderItem={(item) => (
          <Option
            icon={planKind(item.kinds.includes(kind) ? kind : item.kinds[0]).icon}
            title={item.name}
            detail={`${item.area} · ${describeKm(haversineKm(home, item))} from you`}
            isOn={item === place}
            onPress={() => pick(item)}
          >
            {item.id === meeting.placeId && <Pill label="The current place" />}
          </Option>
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

const PlacePickerScreen = ({ route }) => {
  const { meeting, query } = useMeeting(route.params.meetingId);
  return meeting ? (
    <PlacePicker meeting={meeting} />
  ) : (
    <Missing title={TITLE} query={query} message="This meeting isn’t available any more." />
  );
};

export default PlacePickerScreen;

const styles = StyleSheet.create({
  map: { height: '38%', marginTop: space(3), marginBottom: space(2) },
});
