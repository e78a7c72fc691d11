import RadioField from '../../ui/form/radioField';
import Submit from '../../ui/form/submit';
import { useActionForm } from '../../ui/hooks/useActionForm';
import { useClose } from '../../ui/hooks/useClose';
import Sheet from '../../ui/sheet';

/** A decision about `subject` that needs a reason, which the member will read. */
const ReasonSheet = ({ title, schema, subject, reasons, submitLabel, onDecide, children }) => {
  const close = useClose();
  const form = useActionForm({
    schema,
    defaultValues: { ...subject, reason: null },
    onSubmit: (input) => onDecide(input).unwrap(),
    onDone: close,
  });

  return (
    <Sheet title={title} footer={<Submit form={form} kind="danger" label={submitLabel} />}>
      {children}
      <RadioField
        control={form.control}
        name="reason"
        label="The reason that they will see"
        options={reasons}
      />
    </Sheet>
  );
};

export default ReasonSheet;
