import { PLAN_TEMPLATES, tickedPlansInput } from '@sevenish/domain/plans';

import { useTickPlansMutation } from '../../../store/profile';
import { useActionForm } from '../../ui/hooks/useActionForm';

export const useTemplatesForm = (ownPlans, { onSaved, onDone }) => {
  const [tickPlans] = useTickPlansMutation();
  const isTicked = (id) => ownPlans.some(({ templateId }) => templateId === id);

  return useActionForm({
    schema: tickedPlansInput,
    defaultValues: { templateIds: PLAN_TEMPLATES.map(({ id }) => id).filter(isTicked) },
    onSubmit: async (input) => {
      await tickPlans(input).unwrap();
      onSaved(input.templateIds);
    },
    onDone,
  });
};
