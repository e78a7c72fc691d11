import { MINUTE } from '@sevenish/domain/durations';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectDeck } from '../../../store/deck';
import { loadDeck } from '../../../store/discover';
import { useOpenInvitationsQuery } from '../../../store/invitations';
import { useProfileQuery } from '../../../store/profile';
import { useAccount } from '../../auth/hooks/useAccount';
import { useIsWatched } from '../../ui/hooks/useIsWatched';
import { useNow } from '../../ui/hooks/useNow';
import { useOnChange } from '../../ui/hooks/useOnChange';

const FRESH_FOR = MINUTE;

/** Changes whenever something of the member's own would change whom the server finds. */
const useSearchBasis = () => {
  const { isPremium } = useAccount();
  const { data: profile } = useProfileQuery();
  const { data: invitations } = useOpenInvitationsQuery();
  if (!profile || !invitations) return undefined;

  const { lat, lng, gender, seeking, minAge, maxAge } = profile;
  const invited = invitations.map(({ id }) => id).sort();
  return JSON.stringify([isPremium, lat, lng, gender, seeking, minAge, maxAge, invited]);
};

/** Decides when to search again. A component of its own, so that a change of tab draws no card anew. */
const DeckRefresher = () => {
  const dispatch = useDispatch();
  const { cards, loadedAt, request, failure } = useSelector(selectDeck);
  const now = useNow();
  const isLooking = useIsWatched();

  const reloadIfStale = useEffectEvent(() => {
    const hasSomeoneNew = cards.some(({ wasSkipped }) => !wasSkipped);
    if (!request && (failure || !hasSomeoneNew || now - loadedAt > FRESH_FOR)) dispatch(loadDeck());
  });
  useEffect(() => {
    if (isLooking) reloadIfStale();
  }, [isLooking]);
  useOnChange(useSearchBasis(), () => dispatch(loadDeck({ keepsTop: isLooking })));

  return null;
};

export default DeckRefresher;
