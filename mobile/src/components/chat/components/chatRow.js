import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useUserId } from '../../auth/hooks/useAccount';
import { usePartner } from '../../people/hooks/usePerson';
import Avatar from '../../ui/avatar';
import Badge from '../../ui/badge';
import Card from '../../ui/card';
import { useNow } from '../../ui/hooks/useNow';
import Row from '../../ui/row';
import Stack from '../../ui/stack';
import Text from '../../ui/text';
import { formatPast } from '../../ui/when';

const previewOf = ({ lastMessage }, userId) => {
  if (!lastMessage) return 'Say hello';
  return lastMessage.senderId === userId ? `You: ${lastMessage.body}` : lastMessage.body;
};

const ChatRow = ({ conversation, hasRefused }) => {
  const navigation = useNavigation();
  const userId = useUserId();
  const now = useNow();
  const { personId, person, name } = usePartner(conversation);
  const unread = conversation.unread[userId];
  const preview = hasRefused ? 'Not delivered' : previewOf(conversation, userId);

  return (
    <Card>
      <Row
        leading={<Avatar url={person?.avatarUrl} size="medium" />}
        title={name}
        detail={preview}
        detailLines={1}
        aria-label={`${name}${unread ? `, ${unread} unread` : ''}. ${preview}`}
        trailing={
          <Stack gap={1} style={styles.side}>
            <Text variant="caption" color="muted">
              {conversation.updatedAt && formatPast(conversation.updatedAt, now)}
            </Text>
            <Badge count={unread} />
          </Stack>
        }
        onPress={() => navigation.navigate('Chat', { personId })}
      />
    </Card>
  );
};

export default memo(ChatRow);

const styles = StyleSheet.create({
  side: { alignItems: 'flex-end' },
});
