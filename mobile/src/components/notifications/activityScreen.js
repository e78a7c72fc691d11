import { useNavigation } from '@react-navigation/native';
import { describeNotification } from '@sevenish/domain/notifications';
import { useEffect, useState } from 'react';

import { iconOf, routeOf } from './destinations';
import { useNotifications } from './hooks/useNotifications';
import { useMarkActivityReadMutation } from '../../store/notifications';
import { usePerson } from '../people/hooks/usePerson';
import Avatar from '../ui/avatar';
import Button from '../ui/button';
import Card from '../ui/card';
import EmptyState from '../ui/emptyState';
import Header from '../ui/header';
import { useNow } from '../ui/hooks/useNow';
import IconTile from '../ui/iconTile';
import List from '../ui/list';
import Row from '../ui/row';
import Screen from '../ui/screen';
import { formatPast } from '../ui/when';

const ActivityRow = ({ notification }) => {
  const navigation = useNavigation();
  const now = useNow();
  const { person, name } = usePerson(notification.actorId);
  return (
    <Card>
      <Row
        leading={
          person ? <Avatar url={person.avatarUrl} /> : <IconTile name={iconOf(notification)} />
        }
        title={describeNotification(notification, name)}
        detail={formatPast(notification.createdAt, now)}
        onPress={() => navigation.navigate(...routeOf(notification))}
      />
    </Card>
  );
};

const ActivityScreen = ({ navigation }) => {
  const { query, notifications = [], unread } = useNotifications();
  const [markActivityRead] = useMarkActivityReadMutation();
  // What was new on arrival stays under "New" after it has been marked as read.
  const [newOnArrival] = useState(unread.map(({ id }) => id));
  const isNew = ({ id, readAt }) => !readAt || newOnArrival.includes(id);

  useEffect(() => {
    if (unread.length > 0 && navigation.isFocused()) markActivityRead();
  }, [unread.length, markActivityRead, navigation]);

  return (
    <Screen layout="fixed" header={<Header title="Activity" exit="back" />}>
      <List
        query={query}
        sections={[
          { title: 'New', data: notifications.filter(isNew) },
          { title: 'Earlier', data: notifications.filter((notification) => !isNew(notification)) },
        ]}
        onEndReached={query.loadMore}
        renderItem={(notification) => <ActivityRow notification={notification} />}
        empty={
          <EmptyState
            icon="notifications"
            title="Nothing new"
            message="Invitations, answers and reminders show here."
          >
            <Button
              label="See who’s nearby"
              onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default ActivityScreen;
