import { aboutInput } from '@sevenish/domain/profile';
import { Refusal } from '@sevenish/domain/refusal';
import { useSelector } from 'react-redux';

import AboutFields, { aboutValuesOf } from './aboutFields';
import StepTitle from './stepTitle';
import { useSaveAboutMutation } from '../../../store/profile';
import { selectUploads } from '../../../store/uploads';
import PhotoGrid from '../../photos/components/photoGrid';
import Submit from '../../ui/form/submit';
import { useActionForm } from '../../ui/hooks/useActionForm';
import Screen from '../../ui/screen';

const AboutStep = ({ profile, photos, header, onDone }) => {
  const [saveAbout] = useSaveAboutMutation();
  const isUploading = useSelector(selectUploads).some(({ failure }) => !failure);

  const form = useActionForm({
    schema: aboutInput,
    defaultValues: aboutValuesOf(profile),
    onSubmit: async (about) => {
      await saveAbout(about).unwrap();
      if (photos.length === 0 && !isUploading)
        throw new Refusal('invalid', 'Add at least one photo.');
      onDone();
    },
  });

  return (
    <Screen header={header} footer={<Submit form={form} isLong label="Continue" />}>
      <StepTitle title="About you">A face, a name and a few things that you like.</StepTitle>
      <PhotoGrid photos={photos} />
      <AboutFields control={form.control} />
    </Screen>
  );
};

export default AboutStep;
