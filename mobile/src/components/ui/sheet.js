import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BackButton from './backButton';
import Stack from './stack';
import Text from './text';
import { colors, edge, radii, space } from '../../theme';
import { useClose } from './hooks/useClose';

const SLIDE = { duration: 220 };

// The library's own ground and handle call themselves sliders to a screen reader.
const Ground = ({ style }) => <View style={[style, styles.ground]} />;
const Handle = () => <View style={styles.handle} />;

/** The frame of a screen that slides up over the one before. Being a screen, it is closed by Back. */
const Sheet = ({ title, leading, footer, children }) => {
  const navigation = useNavigation();
  const close = useClose();
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const [screenHeight, setScreenHeight] = useState(0);
  // Until then a tap outside it is the second half of the double tap that opened it.
  const [hasSettled, setHasSettled] = useState(false);
  const sheet = useRef(null);
  const body = useRef(null);

  const onDraggedShut = () => {
    close();
    // Unsaved changes keep the screen, so the sheet has to come back.
    if (navigation.isFocused()) sheet.current?.expand();
  };

  return (
    <View
      style={styles.scrim}
      onLayout={({ nativeEvent }) => setScreenHeight((known) => nativeEvent.layout.height || known)}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={() => hasSettled && close()}
      />
      {screenHeight > 0 && (
        <BottomSheet
          ref={sheet}
          enablePanDownToClose
          overDragResistanceFactor={0}
          enableContentPanningGesture={false}
          onChange={() => setHasSettled(true)}
          onClose={onDraggedShut}
          animationConfigs={SLIDE}
          backgroundComponent={Ground}
          handleComponent={Handle}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <BottomSheetView>
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              style={{
                maxHeight: screenHeight - top - space(12),
                paddingBottom: Math.max(bottom, keyboardHeight),
              }}
            >
              <Stack row gap={3} style={styles.header}>
                {leading}
                <Stack fill>
                  <Text variant="heading" role="heading" numberOfLines={2}>
                    {title}
                  </Text>
                </Stack>
                <BackButton closes />
              </Stack>
              <ScrollView
                ref={body}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.body}
                // A sheet's text field is its last part.
                onLayout={() => keyboardHeight > 0 && body.current.scrollToEnd()}
              >
                {children}
              </ScrollView>
              {footer && <View style={styles.footer}>{footer}</View>}
            </View>
          </BottomSheetView>
        </BottomSheet>
      )}
    </View>
  );
};

export default Sheet;

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  ground: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: space(10),
    height: space(1),
    marginVertical: space(2),
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  header: { paddingLeft: edge, paddingRight: space(2) },
  body: { gap: space(3), padding: edge, paddingTop: space(3) },
  footer: { gap: space(2), paddingHorizontal: edge, paddingBottom: space(4) },
});
