import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls back with the earlier value when `value` goes from one known value to another. */
export const useOnChange = (value, listener) => {
  const known = useRef(value);
  const onChange = useEffectEvent(listener);

  useEffect(() => {
    if (value === undefined) return;
    const earlier = known.current;
    known.current = value;
    if (earlier !== undefined && earlier !== value) onChange(earlier);
  }, [value]);
};
