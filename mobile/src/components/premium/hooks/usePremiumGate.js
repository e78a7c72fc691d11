import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useAccount } from '../../auth/hooks/useAccount';
import { useOnChange } from '../../ui/hooks/useOnChange';

/** Runs a paid step. A free member sees Premium first, and goes on with the step if they buy it. */
export const usePremiumGate = () => {
  const navigation = useNavigation();
  const { isPremium } = useAccount();
  const waitingStep = useRef(null);

  useOnChange(useIsFocused(), (wasFocused) => {
    if (wasFocused) return;
    if (isPremium) waitingStep.current?.();
    waitingStep.current = null;
  });

  return (step) => {
    if (isPremium) return step();
    waitingStep.current = step;
    return navigation.navigate('Premium');
  };
};
