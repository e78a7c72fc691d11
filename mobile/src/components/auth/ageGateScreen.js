import { ageOn } from '@sevenish/domain/age';
import { metroDate } from '@sevenish/domain/metroTime';

import { birthDateFormSchema, toBirthDate } from './birthDateForm';
import BirthDateField from './components/birthDateField';
import { useSetBirthDateMutation } from '../../store/account';
import AccountMenuButton from '../settings/components/accountMenuButton';
import { useConfirm } from '../ui/dialog';
import Submit from '../ui/form/submit';
import Header from '../ui/header';
import Hint from '../ui/hint';
import { useActionForm } from '../ui/hooks/useActionForm';
import { useNow } from '../ui/hooks/useNow';
import Screen from '../ui/screen';
import Text from '../ui/text';

const AgeGateScreen = () => {
  const today = metroDate(useNow());
  const confirm = useConfirm();
  const [setBirthDate] = useSetBirthDateMutation();

  const form = useActionForm({
    schema: birthDateFormSchema(today),
    defaultValues: { birthDate: { month: '', day: '', year: '' } },
    onSubmit: async (values) => {
      const birthDate = toBirthDate(values.birthDate);
      confirm({
        title: `You’re ${ageOn(today, birthDate)}. Is that right?`,
        message: 'You can’t change your birth date later.',
        confirmLabel: 'Yes, that’s right',
        confirmKind: 'primary',
        cancelLabel: 'Change it',
        onConfirm: () => setBirthDate({ birthDate }).unwrap(),
      });
    },
  });

  return (
    <Screen
      header={
        <Header title="When were you born?">
          <AccountMenuButton />
        </Header>
      }
      footer={<Submit form={form} label="Continue" />}
    >
      <Text color="muted">We ask everyone once, before they make a profile.</Text>
      <BirthDateField control={form.control} onSubmit={form.submit} />
      <Hint icon="lock-closed">Others see your age, never your birth date.</Hint>
    </Screen>
  );
};

export default AgeGateScreen;
