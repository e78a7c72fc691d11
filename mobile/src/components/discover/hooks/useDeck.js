import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { selectDeck, unpassed } from '../../../store/deck';
import { loadDeck, passCard } from '../../../store/discover';

const selectShown = (state) => {
  const { cards, hasMore, request, failure } = selectDeck(state);
  return { cards, hasMore, isSearching: request !== null, failure };
};

export const useDeck = () => {
  const dispatch = useDispatch();
  const { cards, hasMore, isSearching, failure } = useSelector(selectShown, shallowEqual);
  // Those who were passed come round again only when the server has nobody else, or cannot be asked.
  const [card, nextCard] = hasMore && isSearching ? unpassed(cards) : cards;

  return {
    card,
    nextCard,
    hasSeenEveryone: Boolean(card?.wasSkipped) && !(card.isPassed && hasMore),
    isEmpty: !card && !hasMore,
    query: { error: failure, refetch: () => dispatch(loadDeck()) },
    pass: () => dispatch(passCard(card.id)),
  };
};
