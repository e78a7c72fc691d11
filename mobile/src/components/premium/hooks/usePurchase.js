import { usePurchaseMutation, useRestorePurchaseMutation } from '../../../store/premium';
import { useAccount } from '../../auth/hooks/useAccount';
import { useClose } from '../../ui/hooks/useClose';
import { useOnChange } from '../../ui/hooks/useOnChange';
import { showToast } from '../../ui/toast';

export const usePurchase = () => {
  const close = useClose();
  const [purchase] = usePurchaseMutation();
  const [restorePurchase] = useRestorePurchaseMutation();

  // The stored account decides, not the store's answer, so the screen behind is already unlocked.
  useOnChange(useAccount().isPremium, (wasPremium) => {
    if (wasPremium) return;
    showToast('Welcome to Premium.', { symbol: 'sparkles' });
    close();
  });

  return {
    buy: () => purchase().unwrap(),
    restore: async () => {
      const restored = await restorePurchase().unwrap();
      if (!restored?.isPremium)
        showToast('We found no current purchase to restore.', { symbol: 'information-circle' });
    },
  };
};
