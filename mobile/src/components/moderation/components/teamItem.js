import { useRevokeRoleMutation } from '../../../store/moderation';
import { useUserId } from '../../auth/hooks/useAccount';
import Button from '../../ui/button';
import Card from '../../ui/card';
import { useConfirm } from '../../ui/dialog';
import Row from '../../ui/row';

const TeamItem = ({ item: { id, displayName } }) => {
  const isMe = useUserId() === id;
  const confirm = useConfirm();
  const [revokeRole] = useRevokeRoleMutation();

  const askToRevoke = () =>
    confirm({
      title: 'Remove this moderator?',
      message: 'They stay a member, and lose Moderation at once.',
      confirmLabel: 'Remove moderator',
      onConfirm: () => revokeRole({ personId: id }).unwrap(),
    });

  return (
    <Card>
      <Row
        icon="shield-checkmark"
        title={displayName ?? 'A new account'}
        detail={isMe && 'You'}
        trailing={!isMe && <Button kind="warning" isSmall label="Remove" onPress={askToRevoke} />}
      />
    </Card>
  );
};

export default TeamItem;
