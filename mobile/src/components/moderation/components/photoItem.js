import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useApprovePhotoMutation } from '../../../store/moderation';
import { colors, edge } from '../../../theme';
import Button from '../../ui/button';
import ButtonRow from '../../ui/buttonRow';
import Card from '../../ui/card';
import { useNow } from '../../ui/hooks/useNow';
import Row from '../../ui/row';
import Stack from '../../ui/stack';
import { formatPast } from '../../ui/when';

const PhotoItem = ({ item: { id: photoId, personId, displayName, url, createdAt } }) => {
  const navigation = useNavigation();
  const now = useNow();
  const [approvePhoto] = useApprovePhotoMutation();
  const name = displayName ?? 'A new member';

  return (
    <Card isBare role="group" aria-label={`Photo from ${name}`}>
      <Image
        source={url}
        contentFit="contain"
        accessibilityLabel="The photo to review"
        style={styles.photo}
      />
      <Stack gap={3} style={styles.body}>
        <Row
          title={name}
          detail={formatPast(createdAt, now)}
          trailing={
            <Button
              kind="warning"
              isSmall
              label="Suspend"
              onPress={() => navigation.navigate('Suspend', { personId })}
            />
          }
        />
        <ButtonRow>
          <Button
            kind="tinted"
            shares={1}
            label="Reject"
            onPress={() => navigation.navigate('RejectPhoto', { photoId })}
          />
          <Button shares={1} label="Approve" onPress={() => approvePhoto({ photoId }).unwrap()} />
        </ButtonRow>
      </Stack>
    </Card>
  );
};

export default PhotoItem;

const styles = StyleSheet.create({
  photo: { aspectRatio: 5 / 4, backgroundColor: colors.neutralTint },
  body: { padding: edge },
});
