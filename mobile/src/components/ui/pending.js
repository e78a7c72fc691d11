import { ActivityIndicator, StyleSheet } from 'react-native';

import Button from './button';
import EmptyState from './emptyState';
import { colors, space } from '../../theme';

/** What stands in for a query that has no data yet: a spinner, or why it failed and a way to retry. */
const Pending = ({ query: { error, isFetching, refetch } }) => {
  if (!error || isFetching)
    return (
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label="Loading"
        style={styles.spinner}
      />
    );
  return (
    <EmptyState icon="cloud-offline" title="That didn’t load" message={error.message}>
      <Button kind="tinted" label="Try again" onPress={refetch} />
    </EmptyState>
  );
};

export default Pending;

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space(6) },
});
