import { preferencesInput } from '@sevenish/domain/preferences';
import { privacyInput } from '@sevenish/domain/profile';
import { StyleSheet } from 'react-native';

import PreferenceFields, { preferenceValuesOf } from './preferenceFields';
import PrivacyFields, { privacyValuesOf } from './privacyFields';
import StepTitle from './stepTitle';
import {
  useFinishSetupMutation,
  useSavePreferencesMutation,
  useSavePrivacyMutation,
} from '../../../store/profile';
import { space } from '../../../theme';
import PersonDetails from '../../people/components/personDetails';
import PersonPhotos from '../../people/components/personPhotos';
import FailedUploads from '../../photos/components/failedUploads';
import Card from '../../ui/card';
import Submit from '../../ui/form/submit';
import { useActionForm } from '../../ui/hooks/useActionForm';
import Screen from '../../ui/screen';

const schema = preferencesInput.safeExtend(privacyInput.shape);

const PreviewStep = ({ profile, card, header }) => {
  const [savePrivacy] = useSavePrivacyMutation();
  const [savePreferences] = useSavePreferencesMutation();
  const [finishSetup] = useFinishSetupMutation();

  const form = useActionForm({
    schema,
    defaultValues: { ...privacyValuesOf(profile), ...preferenceValuesOf(profile) },
    onSubmit: async (values) => {
      await savePrivacy(privacyValuesOf(values)).unwrap();
      await savePreferences(preferenceValuesOf(values)).unwrap();
      await finishSetup().unwrap();
    },
  });

  return (
    <Screen header={header} footer={<Submit form={form} isLong label="Start meeting people" />}>
      <StepTitle title="This is your card">
        Others see it once a photo is approved. Below, choose who.
      </StepTitle>
      <FailedUploads />
      <Card isBare>
        <PersonPhotos person={card} style={styles.photo} />
        <PersonDetails person={card} />
      </Card>
      <PrivacyFields control={form.control} />
      <PreferenceFields control={form.control} />
    </Screen>
  );
};

export default PreviewStep;

const styles = StyleSheet.create({
  photo: { minHeight: space(75) },
});
