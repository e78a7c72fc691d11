import { useNavigation } from '@react-navigation/native';

import Button from '../../ui/button';
import Hint from '../../ui/hint';
import Sheet from '../../ui/sheet';

const AlreadyInvited = ({ invitationId }) => {
  const navigation = useNavigation();
  return (
    <Sheet
      title="One at a time"
      footer={
        <Button
          label="Open the invitation"
          onPress={() => navigation.replace('Invitation', { invitationId })}
        />
      }
    >
      <Hint icon="mail">You two already have an open invitation.</Hint>
    </Sheet>
  );
};

export default AlreadyInvited;
