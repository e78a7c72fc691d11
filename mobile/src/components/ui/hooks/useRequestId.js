import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Adds a `requestId` to an input. The same input gets the same id, by which the server knows a retry.
 * A changed one is a new request, so that an edit is never mistaken for what was already sent.
 */
export const useRequestId = () => {
  const last = useRef({});
  return (input) => {
    const content = JSON.stringify(input);
    if (last.current.content !== content) last.current = { content, requestId: randomUUID() };
    return { ...input, requestId: last.current.requestId };
  };
};
