import { preferencesInput } from '@sevenish/domain/preferences';

import PreferenceFields, { preferenceValuesOf } from './components/preferenceFields';
import { useProfileQuery, useSavePreferencesMutation } from '../../store/profile';
import Submit from '../ui/form/submit';
import Header from '../ui/header';
import Hint from '../ui/hint';
import { useActionForm } from '../ui/hooks/useActionForm';
import { useClose } from '../ui/hooks/useClose';
import { useLeaveGuard } from '../ui/hooks/useLeaveGuard';
import Missing from '../ui/missing';
import Screen from '../ui/screen';
import { showToast } from '../ui/toast';

const TITLE = 'Preferences';

const PreferencesForm = ({ profile }) => {
  const close = useClose();
  const [savePreferences] = useSavePreferencesMutation();

  const form = useActionForm({
    schema: preferencesInput,
    defaultValues: preferenceValuesOf(profile),
    onSubmit: async (preferences) => {
      await savePreferences(preferences).unwrap();
      showToast('Your preferences are saved.');
    },
    onDone: close,
  });
  useLeaveGuard(form);

  return (
    <Screen
      header={<Header title={TITLE} exit="back" />}
      footer={<Submit form={form} isLong label="Save preferences" />}
    >
      <Hint icon="swap-horizontal">
        These work both ways: you see each other only when you fit each other.
      </Hint>
      <PreferenceFields control={form.control} />
    </Screen>
  );
};

const PreferencesScreen = () => {
  const query = useProfileQuery();
  return query.data ? (
    <PreferencesForm profile={query.data} />
  ) : (
    <Missing title={TITLE} query={query} />
  );
};

export default PreferencesScreen;
