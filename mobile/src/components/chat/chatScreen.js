import ChatHeader from './components/chatHeader';
import ChatMeeting from './components/chatMeeting';
import Composer from './components/composer';
import MessageList from './components/messageList';
import QuickReplies from './components/quickReplies';
import { useConversation } from './hooks/useConversation';
import { useUpcomingMeetings } from '../meetings/hooks/useMeetings';
import Button from '../ui/button';
import Hint from '../ui/hint';
import Inset from '../ui/inset';
import Screen from '../ui/screen';
import Text from '../ui/text';

const ChatScreen = ({ route, navigation }) => {
  const { personId } = route.params;
  const { conversationId, isClosed, clearedAt } = useConversation(personId);
  const { upcoming, myTurn } = useUpcomingMeetings();
  const meeting = [...myTurn, ...upcoming].find(({ userIds }) => userIds.includes(personId));

  const footer = isClosed ? (
    <Hint icon="lock-closed">This chat is closed.</Hint>
  ) : (
    <>
      {meeting && <QuickReplies meeting={meeting} conversationId={conversationId} />}
      <Composer conversationId={conversationId} />
    </>
  );

  return (
    <Screen layout="fixed" header={<ChatHeader personId={personId} />} footer={footer}>
      {meeting && <ChatMeeting key={meeting.id} meeting={meeting} />}
      {!meeting && !isClosed && (
        <Inset>
          <Button
            kind="link"
            isSmall
            icon="calendar-outline"
            label="Plan a date"
            onPress={() => navigation.navigate('Invite', { personId })}
          />
        </Inset>
      )}
      <MessageList
        conversationId={conversationId}
        personId={personId}
        clearedAt={clearedAt}
        empty={
          <Inset fill centred>
            {!isClosed && (
              <Text color="muted" align="center">
                No messages yet. Say hello.
              </Text>
            )}
          </Inset>
        }
      />
    </Screen>
  );
};

export default ChatScreen;
