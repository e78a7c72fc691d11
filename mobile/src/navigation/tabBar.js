import { PAGE_SIZE } from '@sevenish/domain/limits';
import { StyleSheet, View } from 'react-native';

import { useUserId } from '../components/auth/hooks/useAccount';
import { useOpenInvitations } from '../components/invitations/hooks/useInvitations';
import { useUpcomingMeetings } from '../components/meetings/hooks/useMeetings';
import Badge from '../components/ui/badge';
import Icon from '../components/ui/icon';
import Text from '../components/ui/text';
import Touchable from '../components/ui/touchable';
import { useConversationsQuery } from '../store/chats';
import { colors, space } from '../theme';

const ICONS = {
  Discover: 'compass',
  Invitations: 'mail',
  Chats: 'chatbubbles',
  Meetings: 'calendar',
  Me: 'person',
};

const useWaitingCounts = () => {
  const userId = useUserId();
  const { data: conversations = [] } = useConversationsQuery({ limit: PAGE_SIZE });
  return {
    Invitations: useOpenInvitations().myTurn.length,
    Chats: conversations.filter(({ unread }) => unread[userId] > 0).length,
    Meetings: useUpcomingMeetings().myTurn.length,
  };
};

const TabBar = ({ state, navigation, insets }) => {
  const counts = useWaitingCounts();
  return (
    <View role="tablist" aria-label="Main" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name }, index) => {
        const isCurrent = index === state.index;
        const ink = isCurrent ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isCurrent}
            aria-label={counts[name] ? `${name}, ${counts[name]} waiting` : name}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View>
              <Icon
                name={isCurrent ? ICONS[name] : `${ICONS[name]}-outline`}
                size="large"
                color={ink}
              />
              <Badge count={counts[name]} style={styles.badge} />
            </View>
            <Text variant="tag" color={ink} maxFontSizeMultiplier={1}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

export default TabBar;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: space(2) },
  badge: { position: 'absolute', top: -space(1), left: space(4) },
});
