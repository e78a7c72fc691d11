import { TEXT } from '@sevenish/domain/limits';
import { customPlanInput } from '@sevenish/domain/plans';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useOwnPlansQuery, useSaveCustomPlanMutation } from '../../store/profile';
import Submit from '../ui/form/submit';
import TextField from '../ui/form/textField';
import { useActionForm } from '../ui/hooks/useActionForm';
import { useClose } from '../ui/hooks/useClose';
import { useLeaveGuard } from '../ui/hooks/useLeaveGuard';
import Sheet from '../ui/sheet';

const CustomPlanForm = ({ plan }) => {
  const [newId] = useState(randomUUID);
  const close = useClose();
  const [saveCustomPlan] = useSaveCustomPlanMutation();

  const form = useActionForm({
    schema: customPlanInput,
    defaultValues: {
      planId: plan?.id ?? newId,
      title: plan?.customTitle ?? '',
      description: plan?.customDescription ?? '',
    },
    onSubmit: (input) => saveCustomPlan(input).unwrap(),
    onDone: close,
  });
  useLeaveGuard(form);

  return (
    <Sheet
      title={plan ? 'Edit your plan' : 'Write your own plan'}
      footer={<Submit form={form} label="Save this plan" />}
    >
      <TextField
        control={form.control}
        name="title"
        label="Title"
        limit={TEXT.planTitle}
        placeholder="Record shopping"
      />
      <TextField
        control={form.control}
        name="description"
        label="Description (optional)"
        limit={TEXT.planDescription}
        multiline
        placeholder="Two shops, then tacos"
      />
    </Sheet>
  );
};

const CustomPlanSheet = ({ route }) => {
  const plan = useOwnPlansQuery().data?.find(({ id }) => id === route.params?.planId);
  return <CustomPlanForm key={plan?.id} plan={plan} />;
};

export default CustomPlanSheet;
