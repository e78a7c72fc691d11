import { aboutInput, privacyInput } from '@sevenish/domain/profile';

import AboutFields, { aboutValuesOf } from './components/aboutFields';
import LocationChoice from './components/locationChoice';
import PrivacyFields, { privacyValuesOf } from './components/privacyFields';
import { useOwnProfile } from './hooks/useOwnProfile';
import { useSaveAboutMutation, useSavePrivacyMutation } from '../../store/profile';
import PhotoGrid from '../photos/components/photoGrid';
import Submit from '../ui/form/submit';
import Header from '../ui/header';
import { useActionForm } from '../ui/hooks/useActionForm';
import { useClose } from '../ui/hooks/useClose';
import { useLeaveGuard } from '../ui/hooks/useLeaveGuard';
import Missing from '../ui/missing';
import Screen from '../ui/screen';
import { showToast } from '../ui/toast';

const TITLE = 'Edit profile';
const schema = aboutInput.extend(privacyInput.shape);

const ProfileForm = ({ profile, photos }) => {
  const close = useClose();
  const [saveAbout] = useSaveAboutMutation();
  const [savePrivacy] = useSavePrivacyMutation();

  const form = useActionForm({
    schema,
    defaultValues: { ...aboutValuesOf(profile), ...privacyValuesOf(profile) },
    onSubmit: async (values) => {
      await savePrivacy(privacyValuesOf(values)).unwrap();
      await saveAbout(aboutValuesOf(values)).unwrap();
      showToast('Your profile is saved.');
    },
    onDone: close,
  });
  useLeaveGuard(form);

  return (
    <Screen
      header={<Header title={TITLE} exit="back" />}
      footer={<Submit form={form} isLong label="Save profile" />}
    >
      <PhotoGrid photos={photos} />
      <AboutFields control={form.control} />
      <LocationChoice profile={profile} />
      <PrivacyFields control={form.control} />
    </Screen>
  );
};

const EditProfileScreen = () => {
  const own = useOwnProfile();
  return own.pending ? <Missing title={TITLE} query={own.pending} /> : <ProfileForm {...own} />;
};

export default EditProfileScreen;
