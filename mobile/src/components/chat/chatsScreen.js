import ChatRow from './components/chatRow';
import { useConversationsQuery } from '../../store/chats';
import Button from '../ui/button';
import EmptyState from '../ui/emptyState';
import Header from '../ui/header';
import { usePaged } from '../ui/hooks/usePaged';
import List from '../ui/list';
import Screen from '../ui/screen';

const ChatsScreen = ({ navigation }) => {
  const query = usePaged(useConversationsQuery);
  return (
    <Screen layout="fixed" header={<Header title="Chats" />}>
      <List
        query={query}
        sections={[{ data: query.data }]}
        onEndReached={query.loadMore}
        renderItem={(conversation) => <ChatRow conversation={conversation} />}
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
