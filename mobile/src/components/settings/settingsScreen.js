import Constants from 'expo-constants';

import AccountRows from './components/accountRows';
import { useDownloadDataMutation } from '../../store/account';
import { LEGAL_PAGES } from '../legal/pages';
import Card from '../ui/card';
import Header from '../ui/header';
import Row from '../ui/row';
import Screen from '../ui/screen';
import Text from '../ui/text';

const SettingsScreen = ({ navigation }) => {
  const [downloadData] = useDownloadDataMutation();
  return (
    <Screen header={<Header title="Settings" exit="back" />}>
      <Card gap={3}>
        <Row
          icon="notifications"
          title="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <Row icon="ban" title="Blocked people" onPress={() => navigation.navigate('Blocked')} />
        <Row
          icon="download"
          title="Download my data"
          detail="All that we store about you, with your photos"
          onPress={() => downloadData().unwrap()}
        />
      </Card>
      <Card gap={3}>
        {Object.entries(LEGAL_PAGES).map(([page, { icon, title }]) => (
          <Row
            key={page}
            icon={icon}
            title={title}
            onPress={() => navigation.navigate('Legal', { page })}
          />
        ))}
      </Card>
      <Card gap={3}>
        <AccountRows />
      </Card>
      <Text variant="small" color="muted" align="center">
        Sevenish {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
};

export default SettingsScreen;
