import { DISCOVER } from '@sevenish/domain/limits';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectDeck } from '../../../store/deck';
import { filterDeck } from '../../../store/discover';
import { useAccount } from '../../auth/hooks/useAccount';
import { useClose } from '../../ui/hooks/useClose';

export const useRadiusLimit = () =>
  useAccount().isPremium ? DISCOVER.premiumRadiusKm : DISCOVER.freeRadiusKm;

export const useRadius = () => {
  const dispatch = useDispatch();
  const close = useClose();
  const limit = useRadiusLimit();
  const [wanted, setWanted] = useState(useSelector(selectDeck).filters.radiusKm);
  const radiusKm = Math.min(wanted, limit);

  return {
    radiusKm,
    limit,
    isAtFreeLimit: radiusKm === limit && limit < DISCOVER.premiumRadiusKm,
    choose: (km) => setWanted(Math.max(1, Math.min(km, limit))),
    apply: () => {
      dispatch(filterDeck({ radiusKm }));
      close();
    },
  };
};
