import { DISCOVER, MEETING } from '@sevenish/domain/limits';
import { StyleSheet, View } from 'react-native';

import Offer from './components/offer';
import { usePurchase } from './hooks/usePurchase';
import { space } from '../../theme';
import { useAccount } from '../auth/hooks/useAccount';
import LegalLinks from '../legal/components/legalLinks';
import BackButton from '../ui/backButton';
import Card from '../ui/card';
import Gradient from '../ui/gradient';
import Hint from '../ui/hint';
import Icon from '../ui/icon';
import Inset from '../ui/inset';
import Row from '../ui/row';
import Screen from '../ui/screen';
import Stack from '../ui/stack';
import Text from '../ui/text';
import { formatDate } from '../ui/when';

const BENEFITS = [
  {
    icon: 'navigate',
    title: `Search up to ${DISCOVER.premiumRadiusKm} km`,
    detail: 'The whole metro, nearest first',
  },
  { icon: 'create', title: 'Write your own plan', detail: 'Anything that is not on the list' },
  {
    icon: 'calendar',
    title: 'Reschedule a meeting',
    detail: `Move it up to ${MEETING.maxReschedules} times`,
  },
];

const describeState = ({ isPremium, premiumUntil }) => {
  if (isPremium) return `You have Premium until ${formatDate(premiumUntil)}.`;
  if (premiumUntil) return `Your Premium ended on ${formatDate(premiumUntil)}.`;
  return `Free members see up to ${DISCOVER.freeRadiusKm} km. Go further.`;
};

const PremiumScreen = () => {
  const account = useAccount();
  const { buy, restore } = usePurchase();

  return (
    <Screen layout="fullBleed">
      <Gradient style={styles.hero}>
        <View style={styles.close}>
          <BackButton closes color="onPrimary" />
        </View>
        <Icon name="sparkles" size="hero" color="onPrimary" />
        <Text variant="hero" color="onPrimary" role="heading">
          Sevenish{'\n'}Premium
        </Text>
        <Text color="onPrimary">{describeState(account)}</Text>
      </Gradient>
      <Inset gap={4} style={styles.body}>
        <Card gap={3}>
          {BENEFITS.map((benefit) => (
            <Row key={benefit.icon} {...benefit} />
          ))}
          <Text variant="small" color="muted">
            And no cap on how many invitations can wait for an answer.
          </Text>
        </Card>
        <Stack>
          {account.isPremium ? (
            <Hint icon="checkmark-circle">
              Premium is on. It renews until you cancel it in your store’s settings.
            </Hint>
          ) : (
            <Offer onBuy={buy} onRestore={restore} />
          )}
          <LegalLinks pages={['terms', 'privacy']} />
        </Stack>
      </Inset>
    </Screen>
  );
};

export default PremiumScreen;

const styles = StyleSheet.create({
  hero: { gap: space(3), paddingBottom: space(14) },
  close: { alignSelf: 'flex-start', marginLeft: -space(3), marginTop: -space(3) },
  body: { flexGrow: 1, justifyContent: 'space-between', marginTop: -space(8) },
});
