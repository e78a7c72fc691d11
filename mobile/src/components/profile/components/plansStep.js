import { Refusal } from '@sevenish/domain/refusal';

import LocationChoice from './locationChoice';
import StepTitle from './stepTitle';
import FailedUploads from '../../photos/components/failedUploads';
import TemplatesField from '../../plans/components/templatesField';
import { useTemplatesForm } from '../../plans/hooks/useTemplatesForm';
import Submit from '../../ui/form/submit';
import Screen from '../../ui/screen';

const PlansStep = ({ profile, plans, header, onDone }) => {
  const requireBoth = (templateIds) => {
    if (templateIds.length === 0) throw new Refusal('invalid', 'Pick at least one plan.');
    if (profile.lat === null)
      throw new Refusal('invalid', 'Use your location or pick a neighbourhood.');
  };
  const form = useTemplatesForm(plans, { onSaved: requireBoth, onDone });

  return (
    <Screen header={header} footer={<Submit form={form} label="Continue" />}>
      <StepTitle title="What are you up for?">
        People nearby see these plans and can invite you.
      </StepTitle>
      <FailedUploads />
      <LocationChoice profile={profile} />
      <TemplatesField control={form.control} />
    </Screen>
  );
};

export default PlansStep;
