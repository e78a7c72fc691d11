import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

const TOKEN_KEY = 'dev-push-token';

/** A phone that grants the permission when asked. The dev panel lists its pushes and can tap them. */
export const createPush = () => {
  const listeners = new Set();

  return {
    register: async ({ mayAsk }) => {
      if (mayAsk && !(await AsyncStorage.getItem(TOKEN_KEY)))
        await AsyncStorage.setItem(TOKEN_KEY, randomUUID());
      const token = await AsyncStorage.getItem(TOKEN_KEY);
      return token && { token, platform: Platform.OS };
    },
    unregister: () => AsyncStorage.setItem(TOKEN_KEY, randomUUID()),
    onReceive: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    tap: (data) => listeners.forEach((listener) => listener(data)),
  };
};
