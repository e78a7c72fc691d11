import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { recallDraft } from '../../../store/chats';
import { useOnChange } from '../../ui/hooks/useOnChange';

/** Celebrates when the meeting on screen gets its second yes, or got it while a picker was on top. */
export const useCelebration = ({ id, pairId, status, confirmedByA, confirmedByB }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useOnChange(isFocused ? confirmedByA && confirmedByB : undefined, (hadBoth) => {
    const isWriting = Boolean(dispatch(recallDraft(pairId)));
    if (!hadBoth && status === 'confirmed' && !isWriting)
      navigation.navigate('Celebration', { meetingId: id });
  });
};
