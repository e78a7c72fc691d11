import { useNavigation } from '@react-navigation/native';
import { DISCOVER } from '@sevenish/domain/limits';
import { ScrollView, StyleSheet } from 'react-native';

import Button from '../../ui/button';
import EmptyState from '../../ui/emptyState';
import { useFilters } from '../hooks/useFilters';

const NobodyNearby = ({ onReload }) => {
  const navigation = useNavigation();
  const { radiusKm, radiusLimit, planKind, filter } = useFilters();
  const canWiden = radiusKm < DISCOVER.premiumRadiusKm;
  const needsPremium = canWiden && radiusKm === radiusLimit;
  const upsell = needsPremium ? ` Premium looks up to ${DISCOVER.premiumRadiusKm} km away.` : '';

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="compass"
        title="No one nearby yet"
        message={`We found nobody ${planKind ? 'with this plan ' : ''}within ${radiusKm} km.${upsell}`}
      >
        {canWiden && (
          <Button
            icon={needsPremium ? 'sparkles' : 'navigate'}
            label="Widen the radius"
            onPress={() => navigation.navigate('Radius')}
          />
        )}
        {planKind ? (
          <Button kind="tinted" label="Show any plan" onPress={() => filter({ planKind: null })} />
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
