import { DISCOVER } from '@sevenish/domain/limits';
import { useDispatch, useSelector } from 'react-redux';

import { selectDeck } from '../../../store/deck';
import { filterDeck } from '../../../store/discover';
import { useAccount } from '../../auth/hooks/useAccount';
import { showFailure } from '../../ui/toast';

export const useFilters = () => {
  const dispatch = useDispatch();
  const { radiusKm, planKind } = useSelector((state) => selectDeck(state).filters);
  const radiusLimit = useAccount().isPremium ? DISCOVER.premiumRadiusKm : DISCOVER.freeRadiusKm;
  return {
    planKind,
    radiusKm: Math.min(radiusKm, radiusLimit),
    radiusLimit,
    filter: (change) => dispatch(filterDeck(change)).catch(showFailure),
  };
};
