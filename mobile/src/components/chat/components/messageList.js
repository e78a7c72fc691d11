import { FlatList, StyleSheet } from 'react-native';

import MessageBubble from './messageBubble';
import { messageKey } from '../../../store/thread';
import { edge, space } from '../../../theme';
import { useUserId } from '../../auth/hooks/useAccount';
import Pending from '../../ui/pending';
import { useMessages } from '../hooks/useMessages';

const MessageList = ({ empty, ...chat }) => {
  const userId = useUserId();
  const { query, messages, showEarlier } = useMessages(chat);
  if (messages.length === 0) return query.data ? empty : <Pending query={query} />;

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
      onEndReached={showEarlier}
      windowSize={5}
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
