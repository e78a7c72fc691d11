import { NOTIFICATION_KINDS } from '@sevenish/domain/notifications';

import { useSetNotificationSwitchMutation } from '../../store/notifications';
import { useAccount } from '../auth/hooks/useAccount';
import Card from '../ui/card';
import Header from '../ui/header';
import Screen from '../ui/screen';
import Section from '../ui/section';
import SwitchRow from '../ui/switchRow';
import Text from '../ui/text';

const GROUPS = { invitation: 'Invitations', chat: 'Chats', meeting: 'Meetings', photo: 'Photos' };

const NotificationSettingsScreen = () => {
  const { mutedKinds = [] } = useAccount();
  const [setSwitch] = useSetNotificationSwitchMutation();

  return (
    <Screen header={<Header title="Notifications" exit="back" />}>
      <Text color="muted">What you switch off stays silent, and is still listed in Activity.</Text>
      {Object.entries(GROUPS).map(([group, title]) => (
        <Section key={group} title={title}>
          <Card gap={2}>
            {Object.entries(NOTIFICATION_KINDS)
              .filter(([, { opens }]) => opens === group)
              .map(([kind, { label }]) => (
                <SwitchRow
                  key={kind}
                  title={label}
                  isOn={!mutedKinds.includes(kind)}
                  onChange={(isOn) => setSwitch({ kind, isOn }).unwrap()}
                />
              ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
};

export default NotificationSettingsScreen;
