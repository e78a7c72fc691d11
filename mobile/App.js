import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import ErrorBoundary from './src/components/ui/errorBoundary';
import Toasts from './src/components/ui/toast';
import AppNavigator from './src/navigation/appNavigator';
import { createStore } from './src/store/createStore';
import { startApp } from './src/store/lifecycle';
import { colors, fontFiles, sizes } from './src/theme';

const RunningApp = ({ services }) => {
  const [store] = useState(() => createStore(services));
  const [hasFonts, fontError] = useFonts(fontFiles);

  useEffect(() => store.dispatch(startApp()), [store]);

  return <Provider store={store}>{(hasFonts || fontError) && <AppNavigator />}</Provider>;
};

/** @param {{ services: ReturnType<import('./src/services/createServices').createServices> }} props */
const App = ({ services }) => (
  <GestureHandlerRootView style={styles.window}>
    <SafeAreaProvider>
      <KeyboardProvider>
        <View role="main" style={styles.column}>
          <ErrorBoundary onError={services.reportCrash} onRestart={services.cache.clear}>
            <RunningApp services={services} />
          </ErrorBoundary>
          <Toasts />
        </View>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.tint },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
});
