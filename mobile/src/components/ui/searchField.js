import { StyleSheet, View } from 'react-native';

import Icon from './icon';
import Input from './input';
import { space } from '../../theme';

const MAX_SEARCH = 100;

const SearchField = ({ label, ...props }) => (
  <View style={styles.frame}>
    <Input
      aria-label={label}
      placeholder={label}
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH}
      style={styles.input}
      {...props}
    />
    <View style={styles.icon}>
      <Icon name="search" color="muted" />
    </View>
  </View>
);

export default SearchField;

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingLeft: space(11) },
  icon: { position: 'absolute', left: space(4), pointerEvents: 'none' },
});
