import { useIsFocused } from '@react-navigation/native';
import { MINUTE } from '@sevenish/domain/durations';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useRadiusLimit } from './useRadius';
import { selectIsConnected, selectIsInFront } from '../../../store/connection';
import { selectDeck } from '../../../store/deck';
import { filterDeck, loadDeck, passCard } from '../../../store/discover';
import { useOpenInvitationsQuery } from '../../../store/invitations';
import { useProfileQuery } from '../../../store/profile';
import { useAccount } from '../../auth/hooks/useAccount';
import { useNow } from '../../ui/hooks/useNow';
import { useOnChange } from '../../ui/hooks/useOnChange';

const FRESH_FOR = 5 * MINUTE;

/** Changes whenever something of the member's own would change whom the server finds. */
const useSearchBasis = () => {
  const { isPremium } = useAccount();
  const { data: profile } = useProfileQuery();
  const { data: invitations } = useOpenInvitationsQuery();
  const { lat, lng, gender, seeking, minAge, maxAge } = profile ?? {};
  const invited = invitations?.map(({ id }) => id).sort();
  return (
    profile &&
    invitations &&
    JSON.stringify([isPremium, lat, lng, gender, seeking, minAge, maxAge, invited])
  );
};

export const useDeck = () => {
  const dispatch = useDispatch();
  const { filters, cards, hasMore, loadedAt, request, failure } = useSelector(selectDeck);
  const radiusLimit = useRadiusLimit();
  const now = useNow();
  const reload = () => dispatch(loadDeck());

  const isFocused = useIsFocused();
  const isLooking = useSelector(
    (state) => isFocused && selectIsConnected(state) && selectIsInFront(state),
  );
  const reloadIfStale = useEffectEvent(() => {
    const hasSomeoneNew = cards.some(({ wasSkipped }) => !wasSkipped);
    if (!request && (failure || !hasSomeoneNew || now - loadedAt > FRESH_FOR)) reload();
  });
  useEffect(() => {
    if (isLooking) reloadIfStale();
  }, [isLooking]);
  useOnChange(useSearchBasis(), reload);

  // Those who were passed come round again only when the server has nobody else, or cannot be asked.
  const isAwaitingMore = hasMore && request !== null;
  const [card, nextCard] = isAwaitingMore ? cards.filter(({ isPassed }) => !isPassed) : cards;

  return {
    card,
    nextCard,
    hasSeenEveryone: Boolean(card?.wasSkipped) && !(card.isPassed && hasMore),
    isEmpty: !card && !hasMore,
    query: { error: failure, refetch: reload },
    filters: {
      ...filters,
      radiusKm: Math.min(filters.radiusKm, radiusLimit),
    },
    filter: (change) => dispatch(filterDeck(change)),
    pass: () => dispatch(passCard(card.id)),
  };
};
