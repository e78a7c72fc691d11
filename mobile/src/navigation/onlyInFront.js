import { useIsFocused } from '@react-navigation/native';

import Stack from '../components/ui/stack';

const OnlyInFront = ({ children }) => {
  const isBehind = !useIsFocused();
  return (
    <Stack fill inert={isBehind} aria-hidden={isBehind}>
      {children}
    </Stack>
  );
};

/** Keeps the keyboard and screen readers out of screens that are behind another. */
export const onlyInFront = ({ children }) => <OnlyInFront>{children}</OnlyInFront>;
