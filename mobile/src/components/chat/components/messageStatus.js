import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { discardMessage, retryMessage } from '../../../store/outbox';
import Button from '../../ui/button';
import Stack from '../../ui/stack';
import Text from '../../ui/text';
import { formatTime } from '../../ui/when';

const describe = ({ state, readAt }) => {
  if (state) return 'Sending…';
  return readAt ? `Read ${formatTime(readAt)}` : 'Sent';
};

const MessageStatus = ({ message }) => {
  const dispatch = useDispatch();
  if (message.state !== 'refused') {
    return (
      <Text variant="caption" color="muted" align="right">
        {describe(message)}
      </Text>
    );
  }

  return (
    <Stack row wrap style={styles.refused}>
      <Text variant="label" color="danger">
        Not delivered. They aren’t taking messages now.
      </Text>
      <Button
        kind="link"
        isSmall
        label="Try again"
        onPress={() => dispatch(retryMessage(message))}
      />
      <Button
        kind="quiet"
        isSmall
        label="Delete"
        onPress={() => dispatch(discardMessage(message))}
      />
    </Stack>
  );
};

export default MessageStatus;

const styles = StyleSheet.create({
  refused: { justifyContent: 'flex-end' },
});
