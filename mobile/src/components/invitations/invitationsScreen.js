import InvitationRow from './components/invitationRow';
import { useInvitationSections, useOpenInvitations } from './hooks/useInvitations';
import { useUserId } from '../auth/hooks/useAccount';
import Button from '../ui/button';
import EmptyState from '../ui/emptyState';
import Header from '../ui/header';
import Inset from '../ui/inset';
import List from '../ui/list';
import Screen from '../ui/screen';
import Segments from '../ui/segments';

const TABS = [
  {
    id: 'received',
    label: 'Received',
    myField: 'toUserId',
    empty: 'When someone invites you out, it shows here. You can also make the first move.',
  },
  {
    id: 'sent',
    label: 'Sent',
    myField: 'fromUserId',
    empty: 'Find someone who is up for the same plan, and offer a time.',
  },
];

const InvitationsScreen = ({ route, navigation }) => {
  const userId = useUserId();
  const { myTurn } = useOpenInvitations();
  const tab = TABS.find(({ id }) => id === route.params?.tab) ?? TABS[0];
  const list = useInvitationSections(tab.myField);
  const segments = TABS.map((one) => ({
    ...one,
    count: myTurn.filter((invitation) => invitation[one.myField] === userId).length,
  }));

  return (
    <Screen layout="fixed" header={<Header title="Invitations" />}>
      <Inset>
        <Segments
          segments={segments}
          current={tab.id}
          onChange={(id) => navigation.setParams({ tab: id })}
        />
      </Inset>
      <List
        {...list}
        renderItem={(invitation) => <InvitationRow invitation={invitation} />}
        empty={
          <EmptyState icon="mail" title="No invitations yet" message={tab.empty}>
            <Button label="See who’s nearby" onPress={() => navigation.navigate('Discover')} />
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default InvitationsScreen;
