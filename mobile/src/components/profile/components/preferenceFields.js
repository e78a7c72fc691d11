import { GENDERS } from '@sevenish/domain/preferences';

import AgeRangeField from './ageRangeField';
import UsualTimesField from './usualTimesField';
import ChipsField from '../../ui/form/chipsField';

const genderOptions = (form) =>
  Object.entries(GENDERS).map(([value, words]) => ({ value, label: words[form] }));

export const preferenceValuesOf = ({ gender, seeking, minAge, maxAge, usualTimes }) => ({
  gender,
  seeking,
  minAge,
  maxAge,
  usualTimes,
});

const PreferenceFields = ({ control }) => (
  <>
    <ChipsField
      control={control}
      name="gender"
      isSingle
      label="I am (optional)"
      hint="Without it, only people who are open to anyone see you."
      options={genderOptions('one')}
    />
    <ChipsField
      control={control}
      name="seeking"
      label="I want to meet (optional)"
      hint="Nobody is shown this. Pick none to meet anyone."
      options={genderOptions('many')}
    />
    <AgeRangeField control={control} />
    <UsualTimesField control={control} />
  </>
);

export default PreferenceFields;
