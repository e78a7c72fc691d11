import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useAccount } from '../../auth/hooks/useAccount';

/** Runs a paid step. A free member sees Premium first, and goes on with the step if they buy it. */
export const usePremiumGate = () => {
  const navigation = useNavigation();
  const { isPremium } = useAccount();
  const waitingStep = useRef(null);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (isPremium) waitingStep.current?.();
        waitingStep.current = null;
      }),
    [navigation, isPremium],
  );

  return (step) => {
    if (isPremium) return step();
    waitingStep.current = step;
    return navigation.navigate('Premium');
  };
};
