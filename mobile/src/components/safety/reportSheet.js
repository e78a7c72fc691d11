import { REPORT, TEXT } from '@sevenish/domain/limits';
import { REPORT_REASONS, reportInput } from '@sevenish/domain/safety';
import { useController } from 'react-hook-form';

import { useReportMutation } from '../../store/safety';
import { usePerson } from '../people/hooks/usePerson';
import RadioField from '../ui/form/radioField';
import Submit from '../ui/form/submit';
import TextField from '../ui/form/textField';
import { useActionForm } from '../ui/hooks/useActionForm';
import { useClose } from '../ui/hooks/useClose';
import { useLeaveGuard } from '../ui/hooks/useLeaveGuard';
import { useRequestId } from '../ui/hooks/useRequestId';
import Sheet from '../ui/sheet';
import SwitchRow from '../ui/switchRow';
import Text from '../ui/text';
import { showToast } from '../ui/toast';

const schema = reportInput.omit({ requestId: true });

const ReportSheet = ({ route, navigation }) => {
  const { personId, person, name } = usePerson(route.params.personId);
  const close = useClose();
  const withRequestId = useRequestId();
  const [report] = useReportMutation();

  const form = useActionForm({
    schema,
    defaultValues: {
      personId,
      reason: null,
      text: '',
      alsoBlock: false,
    },
    onSubmit: async (input) => {
      await report(withRequestId(input)).unwrap();
      showToast('Thank you. A moderator will look at this.');
    },
    onDone: ({ alsoBlock }) => (alsoBlock ? navigation.popToTop() : close()),
  });
  const { field: alsoBlock } = useController({ control: form.control, name: 'alsoBlock' });
  useLeaveGuard(form);

  return (
    <Sheet
      title={`Report ${person ? name : 'this person'}`}
      footer={
        <>
          {person && (
            <SwitchRow
              title="Block them as well"
              isOn={alsoBlock.value}
              onChange={(isOn) => void alsoBlock.onChange(isOn)}
            />
          )}
          <Submit form={form} label="Send report" />
        </>
      }
    >
      <Text variant="small" color="muted">
        They never learn of it. The moderator sees your last {REPORT.keptMessages} messages with
        them.
      </Text>
      <RadioField
        control={form.control}
        name="reason"
        label="What’s wrong?"
        options={REPORT_REASONS}
      />
      <TextField
        control={form.control}
        name="text"
        label="Details (optional)"
        limit={TEXT.report}
        multiline
      />
    </Sheet>
  );
};

export default ReportSheet;
