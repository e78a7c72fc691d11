import { useRef, useState } from 'react';

import { showFailure } from '../toast';

/** When `onPress` returns a promise, the control waits for it, ignores presses, and toasts its failure. */
export const usePress = (onPress) => {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  const press = async () => {
    if (isRunning.current) return;
    const work = onPress();
    if (!work?.then) return;

    isRunning.current = true;
    setIsBusy(true);
    try {
      await work.catch(showFailure);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  };

  return { press, isBusy };
};
