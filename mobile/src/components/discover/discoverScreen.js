import { StyleSheet } from 'react-native';

import Deck from './components/deck';
import DeckRefresher from './components/deckRefresher';
import PlanFilter from './components/planFilter';
import { useFilters } from './hooks/useFilters';
import { space } from '../../theme';
import ActivityBell from '../notifications/components/activityBell';
import Chip from '../ui/chip';
import Header from '../ui/header';
import Inset from '../ui/inset';
import Screen from '../ui/screen';

const DiscoverScreen = ({ navigation }) => {
  const { radiusKm, planKind, filter } = useFilters();
  return (
    <Screen
      layout="fixed"
      header={
        <Header title="Discover">
          <Chip
            role="button"
            icon="navigate"
            label={`${radiusKm} km`}
            aria-label={`Search radius, ${radiusKm} km`}
            onPress={() => navigation.navigate('Radius')}
          />
          <ActivityBell />
        </Header>
      }
    >
      <Inset fill gap={2} style={styles.body}>
        <PlanFilter current={planKind} onChange={(kind) => filter({ planKind: kind })} />
        <Deck planKind={planKind} />
        <DeckRefresher />
      </Inset>
    </Screen>
  );
};

export default DiscoverScreen;

const styles = StyleSheet.create({
  body: { paddingBottom: space(3) },
});
