import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import OfflineBanner from './offlineBanner';
import { colors, edge, space } from '../../theme';

/**
 * Keeps a screen clear of the status bar, the home bar and the keyboard.
 *
 * @param {object} props
 * @param {'page' | 'fullBleed' | 'fixed'} [props.layout] A page scrolls inside margins; fullBleed
 *   scrolls from the very top; fixed leaves scrolling to its content.
 */
const Screen = ({ header, footer, layout = 'page', children }) => {
  const { top, bottom } = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const isFullBleed = layout === 'fullBleed';

  // With large text the buttons could leave no room for the page, so then they scroll with it.
  const roomForFooter = useWindowDimensions().height * 0.36;
  const [isFooterLoose, setIsFooterLoose] = useState(false);
  const measureFooter = ({ nativeEvent }) =>
    setIsFooterLoose(layout !== 'fixed' && nativeEvent.layout.height > roomForFooter);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: isFullBleed ? 0 : top, paddingBottom: isTab ? 0 : bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {!isFullBleed && <OfflineBanner />}
        {layout === 'fixed' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !isFullBleed && styles.page]}
          >
            {children}
            {isFooterLoose && (
              <View style={[styles.buttons, isFullBleed && styles.footer]}>{footer}</View>
            )}
          </ScrollView>
        )}
        {isFullBleed && <OfflineBanner />}
        {footer && !isFooterLoose && (
          <View onLayout={measureFooter} style={[styles.buttons, styles.footer]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
};

export default Screen;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  page: { gap: space(6), padding: edge, paddingTop: space(2) },
  buttons: { gap: space(2) },
  footer: { paddingHorizontal: edge, paddingVertical: space(3) },
});
