import { useNavigation } from '@react-navigation/native';

/** Closes this screen. After a slow answer the member may have moved on, and then it does nothing. */
export const useClose = () => {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    // A link can open a screen with nothing under it.
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace(navigation.getState().routeNames[0]);
  };
};
