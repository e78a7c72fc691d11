import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../../auth/hooks/useAccount';
import Row from '../../ui/row';
import { useSignOut } from '../hooks/useSignOut';

const AccountRows = () => {
  const navigation = useNavigation();
  const { contact } = useAccount();
  const signOut = useSignOut();
  return (
    <>
      <Row icon="log-out" title="Sign out" detail={contact} onPress={signOut} />
      <Row
        icon="trash"
        title="Delete account"
        titleColor="danger"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
};

export default AccountRows;
