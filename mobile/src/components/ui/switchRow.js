import { StyleSheet, Switch, View } from 'react-native';

import Row from './row';
import { colors } from '../../theme';

/** The whole row is the control, so the switch in it is only a picture. */
const SwitchRow = ({ isOn, onChange, ...props }) => (
  <Row
    role="switch"
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}
    trailing={
      <View aria-hidden inert style={styles.picture}>
        <Switch
          value={isOn}
          trackColor={{ true: colors.primary, false: colors.muted }}
          thumbColor={colors.onPrimary}
          activeThumbColor={colors.onPrimary}
        />
      </View>
    }
    {...props}
  />
);

export default SwitchRow;

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});
