import { useNavigation } from '@react-navigation/native';

import IconButton from './iconButton';

const BackButton = ({ closes, ...props }) => {
  const navigation = useNavigation();
  // A link can open a screen with nothing under it.
  const leave = () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.replace(navigation.getState().routeNames[0]);

  return (
    <IconButton
      name={closes ? 'close' : 'chevron-back'}
      label={closes ? 'Close' : 'Back'}
      onPress={leave}
      {...props}
    />
  );
};

export default BackButton;
