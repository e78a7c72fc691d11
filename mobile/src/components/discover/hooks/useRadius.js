import { DISCOVER } from '@sevenish/domain/limits';
import { useState } from 'react';

import { useFilters } from './useFilters';
import { useClose } from '../../ui/hooks/useClose';

export const useRadius = () => {
  const close = useClose();
  const { radiusKm: currentKm, radiusLimit: limit, filter } = useFilters();
  const [wanted, setWanted] = useState(currentKm);
  const radiusKm = Math.min(wanted, limit);

  return {
    radiusKm,
    limit,
    isAtFreeLimit: radiusKm === limit && limit < DISCOVER.premiumRadiusKm,
    choose: (km) => setWanted(Math.max(1, Math.min(km, limit))),
    apply: () => {
      filter({ radiusKm });
      close();
    },
  };
};
