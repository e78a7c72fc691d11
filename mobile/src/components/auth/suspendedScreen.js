import { SUSPENSION_REASONS } from '@sevenish/domain/moderation';
import { useSelector } from 'react-redux';

import { useAccount } from './hooks/useAccount';
import { selectOperator } from '../../store/session';
import { useSignOut } from '../settings/hooks/useSignOut';
import Button from '../ui/button';
import EmptyState from '../ui/emptyState';
import Screen from '../ui/screen';
import Text from '../ui/text';

const SuspendedScreen = ({ navigation }) => {
  const { suspensionReason } = useAccount();
  const { supportEmail } = useSelector(selectOperator);
  const signOut = useSignOut();

  return (
    <Screen
      footer={
        <>
          <Button kind="tinted" label="Sign out" onPress={signOut} />
          <Button
            kind="warning"
            label="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </>
      }
    >
      <EmptyState
        icon="pause"
        title="Your account is suspended"
        message={SUSPENSION_REASONS[suspensionReason]}
      >
        <Text align="center" selectable>
          If you think this is a mistake, write to {supportEmail}.
        </Text>
      </EmptyState>
    </Screen>
  );
};

export default SuspendedScreen;
