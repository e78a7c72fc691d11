import { StyleSheet } from 'react-native';

import { useOfferQuery } from '../../../store/premium';
import { colors, radii, space } from '../../../theme';
import Button from '../../ui/button';
import Pending from '../../ui/pending';
import Row from '../../ui/row';
import Stack from '../../ui/stack';
import Text from '../../ui/text';

const PERIOD_NAMES = { week: 'Weekly', month: 'Monthly', year: 'Yearly' };

const Offer = ({ onBuy, onRestore }) => {
  const query = useOfferQuery();
  if (!query.data) return <Pending query={query} />;
  const { price, period } = query.data;

  return (
    <Stack gap={3}>
      <Stack style={styles.offer}>
        <Row
          title={PERIOD_NAMES[period]}
          detail="Renews until you cancel"
          trailing={<Text variant="heading">{price}</Text>}
        />
      </Stack>
      <Stack>
        <Button label="Get Premium" onPress={onBuy} />
        <Button kind="quiet" label="Restore purchase" onPress={onRestore} />
      </Stack>
      <Text variant="caption" color="muted" align="center">
        Your store account is charged {price} each {period}. Cancel in the store’s settings at least
        a day before it renews.
      </Text>
    </Stack>
  );
};

export default Offer;

const styles = StyleSheet.create({
  offer: {
    padding: space(3),
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.primary,
    backgroundColor: colors.tintFaint,
  },
});
