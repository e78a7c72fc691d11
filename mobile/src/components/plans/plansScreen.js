import CustomPlans from './components/customPlans';
import TemplatesField from './components/templatesField';
import { useTemplatesForm } from './hooks/useTemplatesForm';
import { useOwnPlansQuery } from '../../store/profile';
import Submit from '../ui/form/submit';
import Header from '../ui/header';
import { useClose } from '../ui/hooks/useClose';
import { useLeaveGuard } from '../ui/hooks/useLeaveGuard';
import Missing from '../ui/missing';
import Screen from '../ui/screen';
import { showToast } from '../ui/toast';

const TITLE = 'My plans';

const Catalogue = ({ plans }) => {
  const close = useClose();
  const form = useTemplatesForm(plans, {
    onSaved: () => showToast('Your plans are saved.'),
    onDone: close,
  });
  useLeaveGuard(form);

  return (
    <Screen
      header={<Header title={TITLE} exit="back" />}
      footer={<Submit form={form} label="Save plans" />}
    >
      <CustomPlans plans={plans.filter(({ templateId }) => !templateId)} />
      <TemplatesField control={form.control} />
    </Screen>
  );
};

const PlansScreen = () => {
  const query = useOwnPlansQuery();
  return query.data ? <Catalogue plans={query.data} /> : <Missing title={TITLE} query={query} />;
};

export default PlansScreen;
