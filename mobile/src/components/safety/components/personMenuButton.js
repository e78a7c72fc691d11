import { useNavigation } from '@react-navigation/native';

import IconButton from '../../ui/iconButton';

const PersonMenuButton = ({ personId, ...props }) => {
  const navigation = useNavigation();
  return (
    <IconButton
      name="ellipsis-horizontal"
      label="Block or report"
      onPress={() => navigation.navigate('PersonMenu', { personId })}
      {...props}
    />
  );
};

export default PersonMenuButton;
