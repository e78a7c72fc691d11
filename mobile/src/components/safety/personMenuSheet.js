import { useBlockMutation } from '../../store/safety';
import { useAccount } from '../auth/hooks/useAccount';
import { usePerson } from '../people/hooks/usePerson';
import Avatar from '../ui/avatar';
import { useConfirm } from '../ui/dialog';
import Row from '../ui/row';
import Sheet from '../ui/sheet';
import { showToast } from '../ui/toast';

const PersonMenuSheet = ({ route, navigation }) => {
  const { personId, person, name } = usePerson(route.params.personId);
  const { isModerator } = useAccount();
  const confirm = useConfirm();
  const [block] = useBlockMutation();

  const askToBlock = () =>
    confirm({
      title: `Block ${person ? name : 'this person'}?`,
      message:
        'Your invitations and meetings with them are cancelled, and your chat closes. They aren’t told why.',
      confirmLabel: 'Yes, block',
      onConfirm: async () => {
        await block({ personId }).unwrap();
        showToast('Blocked. You won’t see each other again.');
        navigation.popToTop();
      },
    });

  return (
    <Sheet title={name} leading={<Avatar url={person?.avatarUrl} />}>
      <Row
        icon="flag"
        title="Report"
        detail="A moderator will look. They aren’t told."
        onPress={() => navigation.replace('Report', { personId })}
      />
      <Row
        icon="ban"
        title="Block"
        titleColor="danger"
        detail="You won’t see each other anywhere."
        onPress={askToBlock}
      />
      {isModerator && (
        <Row
          icon="pause"
          title="Suspend"
          titleColor="danger"
          detail="As a moderator"
          onPress={() => navigation.replace('Suspend', { personId })}
        />
      )}
    </Sheet>
  );
};

export default PersonMenuSheet;
