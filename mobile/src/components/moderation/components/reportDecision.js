import { SUSPENSION_REASONS } from '@sevenish/domain/moderation';

import { useDecideReportMutation } from '../../../store/moderation';
import Button from '../../ui/button';
import ButtonRow from '../../ui/buttonRow';
import { useConfirm } from '../../ui/dialog';
import { useClose } from '../../ui/hooks/useClose';

const ReportDecision = ({ report: { id: reportId, person, isSuspended, reason } }) => {
  const close = useClose();
  const confirm = useConfirm();
  const [decideReport] = useDecideReportMutation();
  const decide = (outcome) => () => decideReport({ reportId, outcome }).unwrap().then(close);

  const askToSuspend = () =>
    confirm({
      title: `Suspend ${person.displayName}?`,
      message: `Their invitations and meetings are cancelled. They will read: “${SUSPENSION_REASONS[reason]}”`,
      confirmLabel: 'Suspend member',
      onConfirm: decide('suspended'),
    });

  return (
    <>
      {person && !isSuspended && <Button kind="danger" label="Suspend" onPress={askToSuspend} />}
      <ButtonRow>
        <Button kind="tinted" shares={1} label="Dismiss" onPress={decide('dismissed')} />
        <Button kind="tinted" shares={1} label="Mark as handled" onPress={decide('actioned')} />
      </ButtonRow>
    </>
  );
};

export default ReportDecision;
