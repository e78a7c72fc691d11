import { useNavigation } from '@react-navigation/native';

import IconButton from '../../ui/iconButton';

const AccountMenuButton = () => {
  const navigation = useNavigation();
  return (
    <IconButton
      name="ellipsis-horizontal"
      label="Account"
      onPress={() => navigation.navigate('AccountMenu')}
    />
  );
};

export default AccountMenuButton;
