import { suspendInput, SUSPENSION_REASONS } from '@sevenish/domain/moderation';

import ReasonSheet from './components/reasonSheet';
import { useSuspendMutation } from '../../store/moderation';
import Hint from '../ui/hint';

const SuspendSheet = ({ route }) => {
  const [suspend] = useSuspendMutation();
  return (
    <ReasonSheet
      title="Suspend this member"
      schema={suspendInput}
      subject={route.params}
      reasons={SUSPENSION_REASONS}
      submitLabel="Suspend member"
      onDecide={suspend}
    >
      <Hint>Their invitations and meetings are cancelled for good, and their chats close.</Hint>
    </ReasonSheet>
  );
};

export default SuspendSheet;
