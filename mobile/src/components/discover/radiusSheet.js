import Slider from '@react-native-community/slider';
import { DISCOVER } from '@sevenish/domain/limits';
import { StyleSheet } from 'react-native';

import { colors, sizes } from '../../theme';
import Upsell from '../premium/components/upsell';
import Button from '../ui/button';
import IconButton from '../ui/iconButton';
import Sheet from '../ui/sheet';
import Stack from '../ui/stack';
import Text from '../ui/text';
import { useRadius } from './hooks/useRadius';

const RadiusSheet = () => {
  const { radiusKm, limit, isAtFreeLimit, choose, apply } = useRadius();

  return (
    <Sheet
      title="Search radius"
      footer={<Button label={`Show people within ${radiusKm} km`} onPress={apply} />}
    >
      <Text variant="hero" align="center" aria-live="polite">
        {radiusKm} km
      </Text>
      <Stack row gap={3}>
        <IconButton
          name="remove"
          label="Smaller radius"
          color="accent"
          ground="tint"
          onPress={() => choose(radiusKm - 1)}
        />
        <Slider
          accessibilityLabel="Radius in kilometres"
          aria-valuenow={radiusKm}
          minimumValue={1}
          maximumValue={DISCOVER.premiumRadiusKm}
          upperLimit={limit}
          step={1}
          value={radiusKm}
          onValueChange={choose}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <IconButton
          name="add"
          label="Larger radius"
          color="accent"
          ground="tint"
          onPress={() => choose(radiusKm + 1)}
        />
      </Stack>
      {isAtFreeLimit && (
        <Upsell
          title="Go further with Premium"
          detail={`Free members see up to ${limit} km. Premium reaches ${DISCOVER.premiumRadiusKm} km.`}
        />
      )}
    </Sheet>
  );
};

export default RadiusSheet;

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.touch },
});
