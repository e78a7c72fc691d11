import { StyleSheet } from 'react-native';

import DeckActions from './components/deckActions';
import DeckCard from './components/deckCard';
import NobodyNearby from './components/nobodyNearby';
import PlanFilter from './components/planFilter';
import SwipeAway from './components/swipeAway';
import { useDeck } from './hooks/useDeck';
import { space } from '../../theme';
import ActivityBell from '../notifications/components/activityBell';
import Chip from '../ui/chip';
import Header from '../ui/header';
import Hint from '../ui/hint';
import Inset from '../ui/inset';
import Pending from '../ui/pending';
import Screen from '../ui/screen';

const DiscoverScreen = ({ navigation }) => {
  const { card, nextCard, hasSeenEveryone, isEmpty, query, filters, filter, pass } = useDeck();
  const invite = (planId) => navigation.navigate('Invite', { personId: card.id, planId });

  return (
    <Screen
      layout="fixed"
      header={
        <Header title="Discover">
          <Chip
            role="button"
            icon="navigate"
            label={`${filters.radiusKm} km`}
            aria-label={`Search radius, ${filters.radiusKm} km`}
            onPress={() => navigation.navigate('Radius')}
          />
          <ActivityBell />
        </Header>
      }
      footer={
        card && (
          <DeckActions
            card={card}
            onNext={pass}
            onInvite={() => invite(filters.planKind ?? undefined)}
          />
        )
      }
    >
      <Inset fill gap={2} style={styles.body}>
        <PlanFilter current={filters.planKind} onChange={(planKind) => filter({ planKind })} />
        {hasSeenEveryone && <Hint icon="refresh">You’ve seen everyone nearby</Hint>}
        {card && (
          <SwipeAway under={nextCard?.photoUrls[0]} onSwiped={pass}>
            {(height) => <DeckCard key={card.id} card={card} height={height} onPickPlan={invite} />}
          </SwipeAway>
        )}
        {isEmpty && (
          <NobodyNearby
            filters={filters}
            onAnyPlan={() => filter({ planKind: null })}
            onReload={query.refetch}
          />
        )}
        {!card && !isEmpty && <Pending query={query} />}
      </Inset>
    </Screen>
  );
};

export default DiscoverScreen;

const styles = StyleSheet.create({
  body: { paddingBottom: space(0.5) },
});
