import ChatRow from './components/chatRow';
import { useChatList } from './hooks/useChatList';
import Button from '../ui/button';
import EmptyState from '../ui/emptyState';
import Header from '../ui/header';
import List from '../ui/list';
import Screen from '../ui/screen';

const ChatsScreen = ({ navigation }) => {
  const { query, chats, refusedIn } = useChatList();
  return (
    <Screen layout="fixed" header={<Header title="Chats" />}>
      <List
        query={query}
        sections={[{ data: chats }]}
        onEndReached={query.loadMore}
        renderItem={(conversation) => (
          <ChatRow conversation={conversation} hasRefused={refusedIn.includes(conversation.id)} />
        )}
        empty={
          <EmptyState
            icon="chatbubbles"
            title="No chats yet"
            message="A chat opens when an invitation is accepted."
          >
            <Button label="See who’s nearby" onPress={() => navigation.navigate('Discover')} />
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default ChatsScreen;
