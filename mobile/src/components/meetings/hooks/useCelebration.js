import { useIsFocused, useNavigation } from '@react-navigation/native';

import { useOnChange } from '../../ui/hooks/useOnChange';

/** Celebrates when the meeting on screen gets its second yes, or got it while a picker was on top. */
export const useCelebration = ({ id, status, confirmedByA, confirmedByB }) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useOnChange(isFocused ? confirmedByA && confirmedByB : undefined, (hadBoth) => {
    if (!hadBoth && status === 'confirmed') navigation.navigate('Celebration', { meetingId: id });
  });
};
