import { TEXT } from '@sevenish/domain/limits';
import { customPlanInput } from '@sevenish/domain/plans';

import { useOwnPlansQuery, useSaveCustomPlanMutation } from '../../store/profile';
import Submit from '../ui/form/submit';
import TextField from '../ui/form/textField';
import { useActionForm } from '../ui/hooks/useActionForm';
import { useLeaveGuard } from '../ui/hooks/useLeaveGuard';
import { useRequestId } from '../ui/hooks/useRequestId';
import Sheet from '../ui/sheet';

const CustomPlanForm = ({ plan, onSaved }) => {
  const newId = useRequestId();
  const [saveCustomPlan] = useSaveCustomPlanMutation();

  const form = useActionForm({
    schema: customPlanInput,
    defaultValues: {
      planId: plan?.id ?? newId,
      title: plan?.customTitle ?? '',
      description: plan?.customDescription ?? '',
    },
    onSubmit: (input) => saveCustomPlan(input).unwrap().then(onSaved),
  });
  useLeaveGuard(form.control);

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

const CustomPlanSheet = ({ route, navigation }) => {
  const plan = useOwnPlansQuery().data?.find(({ id }) => id === route.params?.planId);
  return <CustomPlanForm key={plan?.id} plan={plan} onSaved={navigation.goBack} />;
};

export default CustomPlanSheet;
