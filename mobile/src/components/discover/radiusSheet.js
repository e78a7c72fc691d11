import Slider from '@react-native-community/slider';
import { DISCOVER } from '@sevenish/domain/limits';
import { maxRadiusKm } from '@sevenish/domain/premium';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectDeck } from '../../store/deck';
import { filterDeck } from '../../store/discover';
import { colors, sizes } from '../../theme';
import { useAccount } from '../auth/hooks/useAccount';
import Upsell from '../premium/components/upsell';
import Button from '../ui/button';
import { useNow } from '../ui/hooks/useNow';
import IconButton from '../ui/iconButton';
import Sheet from '../ui/sheet';
import Stack from '../ui/stack';
import Text from '../ui/text';

const RadiusSheet = ({ navigation }) => {
  const dispatch = useDispatch();
  const account = useAccount();
  const limit = maxRadiusKm(account, useNow());
  const [wanted, setWanted] = useState(useSelector(selectDeck).filters.radiusKm);
  const radiusKm = Math.min(wanted, limit);
  const choose = (km) => setWanted(Math.max(1, Math.min(km, limit)));

  const apply = () => {
    dispatch(filterDeck({ radiusKm }));
    navigation.goBack();
  };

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
      {!account.isPremium && radiusKm === limit && (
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
