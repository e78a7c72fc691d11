import metro from '@sevenish/domain/metro/area';
import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import mark from '../../../../assets/mark.png';
import { colors, radii, space } from '../../../theme';
import Card from '../../ui/card';
import Gradient from '../../ui/gradient';
import Row from '../../ui/row';
import Stack from '../../ui/stack';
import Text from '../../ui/text';

const HEIGHT_FOR_PICTURE = 760;

const PICTURED_PLANS = [
  { icon: 'cafe', title: 'Coffee', detail: 'Thursday, 7:00 PM', rotate: '-3deg', marginLeft: '0%' },
  { icon: 'film', title: 'A film', detail: 'Friday, 7:30 PM', rotate: '2deg', marginLeft: '19%' },
  {
    icon: 'walk',
    title: 'A walk in the park',
    detail: 'Sunday, 11:00 AM',
    rotate: '-1deg',
    marginLeft: '5%',
  },
];

const WelcomeHero = () => {
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const { height, fontScale } = useWindowDimensions();
  const hasRoom = !isTyping && height / fontScale >= HEIGHT_FOR_PICTURE;

  return (
    <Gradient style={styles.hero}>
      <Stack row gap={3}>
        <View style={styles.badge}>
          <Image source={mark} accessibilityLabel="" style={styles.mark} />
        </View>
        <Text variant="heading" color="onPrimary">
          Sevenish
        </Text>
      </Stack>
      {hasRoom && (
        <View aria-hidden style={styles.plans}>
          {PICTURED_PLANS.map(({ rotate, marginLeft, ...plan }) => (
            <Card key={plan.icon} style={[styles.plan, { marginLeft, transform: [{ rotate }] }]}>
              <Row {...plan} />
            </Card>
          ))}
        </View>
      )}
      {!isTyping && (
        <Stack gap={3}>
          <Text variant="hero" color="onPrimary" role="heading">
            Pick a plan.{'\n'}Meet this week.
          </Text>
          <Text color="onPrimary">Dating in {metro.name} that starts with the date.</Text>
        </Stack>
      )}
    </Gradient>
  );
};

export default WelcomeHero;

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: space(6), justifyContent: 'space-between' },
  badge: { padding: space(1.5), borderRadius: radii.control, backgroundColor: colors.onPrimary },
  mark: { width: space(8), height: space(8) },
  plans: { gap: space(3) },
  plan: { width: '79%' },
});
