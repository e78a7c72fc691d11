import { AGE } from '@sevenish/domain/limits';
import { useDispatch } from 'react-redux';

import { refusalDismissed } from '../../store/session';
import Button from '../ui/button';
import EmptyState from '../ui/emptyState';
import Screen from '../ui/screen';

const UnderageScreen = () => {
  const dispatch = useDispatch();
  return (
    <Screen
      footer={
        <Button
          kind="tinted"
          label="Back to the start"
          onPress={() => dispatch(refusalDismissed())}
        />
      }
    >
      <EmptyState
        icon="hourglass"
        title="Sevenish is for adults"
        message={`You have to be ${AGE.min} or older to join. We’ve signed you out and made no profile. You’re welcome back from your ${AGE.min}th birthday.`}
      />
    </Screen>
  );
};

export default UnderageScreen;
