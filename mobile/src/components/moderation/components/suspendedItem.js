import { SUSPENSION_REASONS } from '@sevenish/domain/moderation';

import { useLiftSuspensionMutation } from '../../../store/moderation';
import Button from '../../ui/button';
import Card from '../../ui/card';
import { useConfirm } from '../../ui/dialog';
import Row from '../../ui/row';

const SuspendedItem = ({ item: { id, displayName, reason } }) => {
  const confirm = useConfirm();
  const [liftSuspension] = useLiftSuspensionMutation();

  const askToLift = () =>
    confirm({
      title: 'Lift this suspension?',
      message: 'They return to Discover and their chats reopen.',
      confirmLabel: 'Lift suspension',
      confirmKind: 'primary',
      onConfirm: () => liftSuspension({ personId: id }).unwrap(),
    });

  return (
    <Card>
      <Row
        title={displayName ?? 'A new account'}
        detail={SUSPENSION_REASONS[reason]}
        trailing={<Button kind="tinted" isSmall label="Lift" onPress={askToLift} />}
      />
    </Card>
  );
};

export default SuspendedItem;
