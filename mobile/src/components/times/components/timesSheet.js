import { offerFields } from '@sevenish/domain/proposals';
import * as z from 'zod';

import SlotsField from './slotsField';
import { usePartner } from '../../people/hooks/usePerson';
import Avatar from '../../ui/avatar';
import Submit from '../../ui/form/submit';
import Hint from '../../ui/hint';
import { useActionForm } from '../../ui/hooks/useActionForm';
import { useClose } from '../../ui/hooks/useClose';
import { useLeaveGuard } from '../../ui/hooks/useLeaveGuard';
import { useRequestId } from '../../ui/hooks/useRequestId';
import Sheet from '../../ui/sheet';
import { showToast } from '../../ui/toast';

const schema = z.object({ slots: offerFields.slots });

/** Offers new times for `subject`, an invitation or a meeting. */
const TimesSheet = ({ title, hint, subject, onOffer }) => {
  const close = useClose();
  const withRequestId = useRequestId();
  const { personId, person, name } = usePartner(subject);

  const form = useActionForm({
    schema,
    defaultValues: { slots: [] },
    onSubmit: async (offer) => {
      await onOffer(withRequestId(offer)).unwrap();
      showToast(`Your times are on their way to ${name}.`);
    },
    onDone: close,
  });
  useLeaveGuard(form);

  return (
    <Sheet
      title={title}
      leading={<Avatar url={person?.avatarUrl} />}
      footer={subject && <Submit form={form} label="Send new times" />}
    >
      {subject === null && <Hint>This isn’t available any more.</Hint>}
      {subject && hint && <Hint>{hint}</Hint>}
      {subject && (
        <SlotsField control={form.control} personId={personId} kind={subject.plan.kind} />
      )}
    </Sheet>
  );
};

export default TimesSheet;
