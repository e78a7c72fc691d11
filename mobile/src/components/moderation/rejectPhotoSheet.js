import { rejectPhotoInput } from '@sevenish/domain/moderation';
import { REJECT_REASONS } from '@sevenish/domain/photos';

import ReasonSheet from './components/reasonSheet';
import { useRejectPhotoMutation } from '../../store/moderation';

const RejectPhotoSheet = ({ route }) => {
  const [rejectPhoto] = useRejectPhotoMutation();
  return (
    <ReasonSheet
      title="Reject this photo"
      schema={rejectPhotoInput}
      subject={route.params}
      reasons={REJECT_REASONS}
      submitLabel="Reject photo"
      onDecide={rejectPhoto}
    />
  );
};

export default RejectPhotoSheet;
