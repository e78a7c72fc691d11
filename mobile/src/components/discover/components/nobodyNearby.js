import { useNavigation } from '@react-navigation/native';
import { DISCOVER } from '@sevenish/domain/limits';
import { ScrollView, StyleSheet } from 'react-native';

import { useAccount } from '../../auth/hooks/useAccount';
import Button from '../../ui/button';
import EmptyState from '../../ui/emptyState';

const NobodyNearby = ({ filters: { radiusKm, planKind }, onAnyPlan, onReload }) => {
  const navigation = useNavigation();
  const needsPremium = !useAccount().isPremium && radiusKm >= DISCOVER.freeRadiusKm;
  const upsell = needsPremium ? ` Premium looks up to ${DISCOVER.premiumRadiusKm} km away.` : '';

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="compass"
        title="No one nearby yet"
        message={`We found nobody ${planKind ? 'with this plan ' : ''}within ${radiusKm} km.${upsell}`}
      >
        {radiusKm < DISCOVER.premiumRadiusKm && (
          <Button
            icon={needsPremium ? 'sparkles' : 'navigate'}
            label="Widen the radius"
            onPress={() => navigation.navigate('Radius')}
          />
        )}
        {planKind ? (
          <Button kind="tinted" label="Show any plan" onPress={onAnyPlan} />
        ) : (
          <Button kind="tinted" label="Look again" onPress={onReload} />
        )}
      </EmptyState>
    </ScrollView>
  );
};

export default NobodyNearby;

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
