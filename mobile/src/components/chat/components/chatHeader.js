import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { colors, space } from '../../../theme';
import { usePerson } from '../../people/hooks/usePerson';
import PersonMenuButton from '../../safety/components/personMenuButton';
import Avatar from '../../ui/avatar';
import BackButton from '../../ui/backButton';
import Stack from '../../ui/stack';
import Text from '../../ui/text';
import Touchable from '../../ui/touchable';

const ChatHeader = ({ personId }) => {
  const navigation = useNavigation();
  const { person, name } = usePerson(personId);

  return (
    <Stack row gap={2} style={styles.header}>
      <BackButton />
      <Touchable
        aria-label={`About ${name}`}
        disabled={!person}
        onPress={() => navigation.navigate('Person', { personId })}
      >
        <Avatar url={person?.avatarUrl} />
      </Touchable>
      <Stack fill>
        <Text variant="heading" role="heading" numberOfLines={1}>
          {name}
        </Text>
      </Stack>
      <PersonMenuButton personId={personId} />
    </Stack>
  );
};

export default ChatHeader;

const styles = StyleSheet.create({
  header: { padding: space(2), borderBottomWidth: 1, borderBottomColor: colors.border },
});
