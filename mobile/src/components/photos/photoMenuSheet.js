import {
  useOwnPhotosQuery,
  useRemovePhotoMutation,
  useReorderPhotosMutation,
} from '../../store/photos';
import Avatar from '../ui/avatar';
import { useConfirm } from '../ui/dialog';
import { useClose } from '../ui/hooks/useClose';
import Row from '../ui/row';
import Sheet from '../ui/sheet';

const PhotoMenuSheet = ({ route }) => {
  const { photoId } = route.params;
  const close = useClose();
  const confirm = useConfirm();
  const { data: photos = [] } = useOwnPhotosQuery();
  const [reorderPhotos] = useReorderPhotosMutation();
  const [removePhoto] = useRemovePhotoMutation();
  const index = photos.findIndex(({ id }) => id === photoId);

  const moveTo = (place) => () => {
    const photoIds = photos.map(({ id }) => id).filter((id) => id !== photoId);
    photoIds.splice(place, 0, photoId);
    return reorderPhotos({ photoIds }).unwrap().then(close);
  };

  const askToRemove = () =>
    confirm({
      title: 'Remove this photo?',
      message: 'If you add it again, it will need a new approval.',
      confirmLabel: 'Remove',
      onConfirm: () => removePhoto({ photoId }).unwrap().then(close),
    });

  return (
    <Sheet title="This photo" leading={<Avatar url={photos[index]?.smallUrl} />}>
      {index > 0 && <Row icon="star" title="Make it my first photo" onPress={moveTo(0)} />}
      {index > 1 && <Row icon="arrow-back" title="Move earlier" onPress={moveTo(index - 1)} />}
      {index < photos.length - 1 && (
        <Row icon="arrow-forward" title="Move later" onPress={moveTo(index + 1)} />
      )}
      <Row icon="trash" title="Remove photo" titleColor="danger" onPress={askToRemove} />
    </Sheet>
  );
};

export default PhotoMenuSheet;
