import { metroDate } from '@sevenish/domain/metroTime';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import MessageStatus from './messageStatus';
import { colors, radii, space } from '../../../theme';
import { useNow } from '../../ui/hooks/useNow';
import Stack from '../../ui/stack';
import Text from '../../ui/text';
import { capitalise, formatTime, nameDay } from '../../ui/when';

const DayLine = ({ instant }) => (
  <Text variant="small" color="muted" align="center" style={styles.day}>
    {capitalise(nameDay(instant, useNow()))}, {formatTime(instant)}
  </Text>
);

const MessageBubble = ({ message, isMine, showsReceipt, previousSentAt }) => {
  const { body, sentAt, state } = message;
  const startsDay = sentAt && (!previousSentAt || metroDate(previousSentAt) !== metroDate(sentAt));

  return (
    <Stack gap={1} style={styles.message}>
      {startsDay && <DayLine instant={sentAt} />}
      <View style={[styles.bubble, isMine && styles.mine]}>
        <Text isOwnWords selectable color={isMine ? 'onPrimary' : 'ink'} testID="message">
          {body}
        </Text>
      </View>
      {(state || showsReceipt) && <MessageStatus message={message} />}
    </Stack>
  );
};

export default memo(MessageBubble);

const styles = StyleSheet.create({
  message: { paddingTop: space(2) },
  day: { paddingVertical: space(2) },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '82%',
    paddingHorizontal: space(3),
    paddingVertical: space(2),
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  mine: { alignSelf: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
});
