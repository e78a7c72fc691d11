import { useNavigation } from '@react-navigation/native';
import { PHOTO } from '@sevenish/domain/limits';
import { REJECT_REASONS } from '@sevenish/domain/photos';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import FailedUploads from './failedUploads';
import PhotoTile from './photoTile';
import { addPhotos, selectUploads } from '../../../store/uploads';
import { space } from '../../../theme';
import Stack from '../../ui/stack';
import Text from '../../ui/text';
import { showFailure } from '../../ui/toast';

const COLUMNS = 3;

const STATUS_PILLS = {
  pending: { label: 'Pending', tone: 'waiting' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

const STAGES = {
  waiting: { pill: { label: 'Waiting' }, isBusy: true },
  preparing: { pill: { label: 'Preparing', tone: 'accent' }, isBusy: true },
  uploading: { pill: { label: 'Uploading', tone: 'accent' }, isBusy: true },
  failed: { pill: { label: 'Failed', tone: 'danger' } },
};

const PhotoGrid = ({ photos }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const uploads = useSelector(selectUploads).filter(
    ({ id }) => !photos.some((photo) => photo.id === id),
  );
  const used = photos.length + uploads.length;
  const room = Math.max(0, PHOTO.maxCount - used);
  const emptyTiles = Math.min(room, COLUMNS - (used % COLUMNS));

  return (
    <Stack gap={2}>
      <Text variant="strong">Photos</Text>
      <View style={styles.grid}>
        {photos.map(({ id, smallUrl, status }, index) => (
          <PhotoTile
            key={id}
            url={smallUrl}
            label={`Photo ${index + 1}`}
            pill={STATUS_PILLS[status]}
            onPress={() => navigation.navigate('PhotoMenu', { photoId: id })}
          />
        ))}
        {uploads.map(({ id, picked, stage }) => (
          <PhotoTile key={id} url={picked.uri} label="New photo" {...STAGES[stage]} />
        ))}
        {Array.from({ length: emptyTiles }, (_, index) => (
          <PhotoTile
            key={index}
            label={`Add photo ${used + index + 1}`}
            onPress={() => dispatch(addPhotos(room)).catch(showFailure)}
          />
        ))}
      </View>
      {photos.map(
        ({ id, rejectReason }, index) =>
          rejectReason && (
            <Text key={id} variant="small" color="danger">
              Photo {index + 1} wasn’t approved. {REJECT_REASONS[rejectReason]}
            </Text>
          ),
      )}
      <FailedUploads />
      <Text variant="small" color="muted">
        Add 1 to {PHOTO.maxCount}. A moderator checks each one before others see it.
      </Text>
    </Stack>
  );
};

export default PhotoGrid;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space(1) },
});
