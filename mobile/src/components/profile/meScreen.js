import { countOf } from '@sevenish/domain/words';

import { describeLocation } from './components/locationChoice';
import VisibilityHint from './components/visibilityHint';
import { useOwnProfile } from './hooks/useOwnProfile';
import { useAccount } from '../auth/hooks/useAccount';
import FailedUploads from '../photos/components/failedUploads';
import Upsell from '../premium/components/upsell';
import Avatar from '../ui/avatar';
import Card from '../ui/card';
import Header from '../ui/header';
import Row from '../ui/row';
import Screen from '../ui/screen';
import Stack from '../ui/stack';
import Text from '../ui/text';
import { formatDate } from '../ui/when';

const MeScreen = ({ navigation }) => {
  const { isPremium, premiumUntil, isModerator } = useAccount();
  const own = useOwnProfile();
  const { card } = own;
  const open = (screen) => () => navigation.navigate(screen);

  return (
    <Screen header={<Header title="Me" />}>
      {card && (
        <Stack row gap={4}>
          <Avatar url={card.photoUrls[0]} size="large" />
          <Stack fill>
            <Text variant="heading">
              {card.displayName}, {card.age}
            </Text>
            <Text color="muted">{describeLocation(own.profile)}</Text>
          </Stack>
        </Stack>
      )}
      <FailedUploads />
      <VisibilityHint own={own} />
      <Card gap={3}>
        <Row
          icon="person"
          title="Edit profile"
          detail="Photos, bio, location and privacy"
          onPress={open('EditProfile')}
        />
        <Row
          icon="cafe"
          title="My plans"
          detail={card && `Open to ${countOf(card.plans.length, 'plan')}`}
          onPress={open('Plans')}
        />
        <Row
          icon="heart"
          title="Preferences"
          detail="Whom to meet, and when you’re free"
          onPress={open('Preferences')}
        />
      </Card>
      <Upsell
        title="Sevenish Premium"
        detail={
          isPremium
            ? `Yours until ${formatDate(premiumUntil)}`
            : 'Go further, write your own plan, reschedule'
        }
      />
      <Card gap={3}>
        {isModerator && (
          <Row
            icon="shield-checkmark"
            title="Moderation"
            detail="Photos and reports"
            onPress={open('Moderation')}
          />
        )}
        <Row
          icon="settings"
          title="Settings"
          detail="Notifications, blocked people, account"
          onPress={open('Settings')}
        />
      </Card>
    </Screen>
  );
};

export default MeScreen;
