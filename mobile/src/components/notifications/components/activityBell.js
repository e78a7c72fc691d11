import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { space } from '../../../theme';
import Badge from '../../ui/badge';
import IconButton from '../../ui/iconButton';
import { useNotifications } from '../hooks/useNotifications';

const ActivityBell = () => {
  const navigation = useNavigation();
  const count = useNotifications().unread.length;
  return (
    <IconButton
      name="notifications-outline"
      label={count ? `Activity, ${count} new` : 'Activity'}
      onPress={() => navigation.navigate('Activity')}
    >
      <Badge count={count} style={styles.badge} />
    </IconButton>
  );
};

export default ActivityBell;

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: space(0.5), right: space(0.5) },
});
