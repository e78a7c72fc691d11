import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { onlyInFront } from './onlyInFront';
import TabBar from './tabBar';
import ChatsScreen from '../components/chat/chatsScreen';
import DiscoverScreen from '../components/discover/discoverScreen';
import InvitationsScreen from '../components/invitations/invitationsScreen';
import MeetingsScreen from '../components/meetings/meetingsScreen';
import MeScreen from '../components/profile/meScreen';

const Tabs = createBottomTabNavigator();

const MainTabs = () => (
  <Tabs.Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={onlyInFront}
    tabBar={(props) => <TabBar {...props} />}
  >
    <Tabs.Screen name="Discover" component={DiscoverScreen} />
    <Tabs.Screen name="Invitations" component={InvitationsScreen} />
    <Tabs.Screen name="Chats" component={ChatsScreen} />
    <Tabs.Screen name="Meetings" component={MeetingsScreen} />
    <Tabs.Screen name="Me" component={MeScreen} />
  </Tabs.Navigator>
);

export default MainTabs;
