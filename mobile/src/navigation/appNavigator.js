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
import DialogProvider from '../components/ui/dialog';
import { selectUserId } from '../store/session';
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

const AccountScreens = ({ userId }) => {
  const names = STAGES[useStage(userId)];
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
      onReady={() => setIsReady(true)}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <DialogProvider>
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
      </DialogProvider>
      {isReady && names.includes('Tabs') && <MemberEffects />}
    </NavigationContainer>
  );
};

const AppNavigator = () => {
  const userId = useSelector(selectUserId);
  return userId !== undefined && <AccountScreens key={userId} userId={userId} />;
};

export default AppNavigator;
