import { useNavigation } from '@react-navigation/native';

import DeckActions from './deckActions';
import DeckCard from './deckCard';
import NobodyNearby from './nobodyNearby';
import SwipeAway from './swipeAway';
import Hint from '../../ui/hint';
import Pending from '../../ui/pending';
import Stack from '../../ui/stack';
import { useDeck } from '../hooks/useDeck';

const Deck = ({ planKind }) => {
  const navigation = useNavigation();
  const { card, nextCard, hasSeenEveryone, isEmpty, query, pass } = useDeck();
  if (isEmpty) return <NobodyNearby onReload={query.refetch} />;
  if (!card) return <Pending query={query} />;

  const invite = (planId) => navigation.navigate('Invite', { personId: card.id, planId });
  return (
    <Stack fill gap={3}>
      {hasSeenEveryone && <Hint icon="refresh">You’ve seen everyone nearby</Hint>}
      <SwipeAway under={nextCard?.photoUrls[0]} onSwiped={pass}>
        {(height) => <DeckCard card={card} height={height} onPickPlan={invite} />}
      </SwipeAway>
      <DeckActions card={card} onNext={pass} onInvite={() => invite(planKind ?? undefined)} />
    </Stack>
  );
};

export default Deck;
