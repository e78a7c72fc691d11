import { useDispatch, useSelector } from 'react-redux';

import { selectUploads, sendUpload, uploadRemoved } from '../../../store/uploads';
import Button from '../../ui/button';
import ButtonRow from '../../ui/buttonRow';
import Card from '../../ui/card';
import FieldError from '../../ui/form/fieldError';

const FailedUpload = ({ upload }) => {
  const dispatch = useDispatch();
  const isFileAtFault = upload.failure.reason === 'invalid';
  return (
    <Card gap={2}>
      <FieldError error={upload.failure} />
      <ButtonRow>
        {!isFileAtFault && (
          <Button
            kind="tinted"
            isSmall
            icon="refresh"
            label="Retry"
            onPress={() => dispatch(sendUpload(upload))}
          />
        )}
        <Button
          kind="quiet"
          isSmall
          label="Discard photo"
          onPress={() => dispatch(uploadRemoved(upload.id))}
        />
      </ButtonRow>
    </Card>
  );
};

/** An upload can fail after its grid was left, so the screens that follow the grid show these too. */
const FailedUploads = () =>
  useSelector(selectUploads).map(
    (upload) => upload.failure && <FailedUpload key={upload.id} upload={upload} />,
  );

export default FailedUploads;
