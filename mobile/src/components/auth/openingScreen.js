import { useUserQuery } from '../../store/account';
import { useSignOut } from '../settings/hooks/useSignOut';
import Button from '../ui/button';
import Pending from '../ui/pending';
import Screen from '../ui/screen';

/** Between signing in and knowing what state the account is in. */
const OpeningScreen = () => {
  const query = useUserQuery();
  const signOut = useSignOut();
  return (
    <Screen footer={query.error && <Button kind="quiet" label="Sign out" onPress={signOut} />}>
      <Pending query={query} />
    </Screen>
  );
};

export default OpeningScreen;
