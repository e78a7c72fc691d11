import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import linking from './linking';
import MemberEffects from './memberEffects';
import { onlyInFront } from './onlyInFront';
import { SCREENS, STAGES } from './screens';
import { useStage } from './useStage';
import OpeningScreen from '../components/auth/openingScreen';
import DialogProvider, { useConfirm } from '../components/ui/dialog';
import { selectIsFirstSession, selectUserId } from '../store/session';
import { colors, isDark } from '../theme';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  dark: isDark,
  colors: { ...DefaultTheme.colors, background: colors.background },
};
const documentTitle = { formatter: () => 'Sevenish' };

// Another person's chat is another screen, not the same one with a half-written message still in it.
const subjectOf = ({ params }) => params?.personId ?? params?.invitationId ?? params?.meetingId;

const StageScreens = ({ names, followsLaunchLink }) => {
  const [isReady, setIsReady] = useState(false);
  const confirm = useConfirm();
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={followsLaunchLink ? undefined : { routes: [{ name: names[0] }] }}
      documentTitle={documentTitle}
      onStateChange={() => confirm(null)}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={onlyInFront}>
        {names.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            getId={subjectOf}
            component={SCREENS[name].component}
            options={SCREENS[name].options}
          />
        ))}
      </Stack.Navigator>
      {isReady && names.includes('Tabs') && <MemberEffects />}
    </NavigationContainer>
  );
};

const Session = ({ userId, followsLaunchLink }) => {
  const stage = useStage(userId);
  return (
    <DialogProvider>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {stage ? (
        <StageScreens names={STAGES[stage]} followsLaunchLink={followsLaunchLink} />
      ) : (
        <OpeningScreen />
      )}
    </DialogProvider>
  );
};

const AppNavigator = () => {
  const userId = useSelector(selectUserId);
  // The link that opened the app was meant for whoever was signed in then.
  const followsLaunchLink = useSelector(selectIsFirstSession);
  return (
    userId !== undefined && (
      <Session key={userId} userId={userId} followsLaunchLink={followsLaunchLink} />
    )
  );
};

export default AppNavigator;
