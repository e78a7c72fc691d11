import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '../../theme';

/** The violet ground at the top of a screen, which runs under the status bar. */
const Gradient = ({ style, children }) => {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={[colors.primary, colors.primaryDeep]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.ground, { paddingTop: top + space(6) }, style]}
    >
      {isFocused && <StatusBar style="light" />}
      {children}
    </LinearGradient>
  );
};

export default Gradient;

const styles = StyleSheet.create({
  ground: { padding: space(6) },
});
