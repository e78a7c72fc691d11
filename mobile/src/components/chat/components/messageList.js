import { FlatList, StyleSheet } from 'react-native';

import MessageBubble from './messageBubble';
import { messageKey } from '../../../store/thread';
import { edge, space } from '../../../theme';
import { useUserId } from '../../auth/hooks/useAccount';

const MessageList = ({ messages, onEndReached }) => {
  const userId = useUserId();
  const lastDelivered = messages.find(({ senderId, state }) => senderId === userId && !state);

  const renderMessage = ({ item, index }) => (
    <MessageBubble
      message={item}
      isMine={item.senderId === userId}
      showsReceipt={item === lastDelivered}
      previousSentAt={messages[index + 1]?.sentAt}
    />
  );

  return (
    <FlatList
      inverted
      role="log"
      aria-label="Messages"
      tabIndex={0}
      data={messages}
      keyExtractor={messageKey}
      renderItem={renderMessage}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
    />
  );
};

export default MessageList;

const styles = StyleSheet.create({
  content: { paddingHorizontal: edge, paddingVertical: space(1) },
});
