import { useBlocksQuery, useUnblockMutation } from '../../store/safety';
import Avatar from '../ui/avatar';
import Button from '../ui/button';
import ButtonRow from '../ui/buttonRow';
import Card from '../ui/card';
import { useConfirm } from '../ui/dialog';
import EmptyState from '../ui/emptyState';
import Header from '../ui/header';
import { usePaged } from '../ui/hooks/usePaged';
import List from '../ui/list';
import Row from '../ui/row';
import Screen from '../ui/screen';
import { formatDate } from '../ui/when';

const BlockedScreen = ({ navigation }) => {
  const query = usePaged(useBlocksQuery);
  const confirm = useConfirm();
  const [unblock] = useUnblockMutation();

  const askToUnblock = ({ blockedId, blockedName }) =>
    confirm({
      title: `Unblock ${blockedName ?? 'this person'}?`,
      message: 'You may see each other in Discover again. Your old chat and plans stay closed.',
      confirmLabel: 'Yes, unblock',
      confirmKind: 'primary',
      onConfirm: () => unblock({ personId: blockedId }).unwrap(),
    });

  return (
    <Screen layout="fixed" header={<Header title="Blocked people" exit="back" />}>
      <List
        query={query}
        sections={[{ data: query.data }]}
        onEndReached={query.loadMore}
        renderItem={(block) => (
          <Card gap={3}>
            <Row
              leading={<Avatar />}
              title={block.blockedName ?? 'Someone'}
              detail={`Since ${formatDate(block.createdAt)}`}
            />
            <ButtonRow>
              <Button kind="tinted" isSmall label="Unblock" onPress={() => askToUnblock(block)} />
              <Button
                kind="quiet"
                isSmall
                label="Report"
                onPress={() => navigation.navigate('Report', { personId: block.blockedId })}
              />
            </ButtonRow>
          </Card>
        )}
        empty={
          <EmptyState
            icon="ban"
            title="You’ve blocked nobody"
            message="To block someone, open the menu on their profile or in your chat."
          />
        }
      />
    </Screen>
  );
};

export default BlockedScreen;
