import { PROFILE, TEXT } from '@sevenish/domain/limits';
import { INTERESTS } from '@sevenish/domain/profile';

import ChipsField from '../../ui/form/chipsField';
import TextField from '../../ui/form/textField';

const INTEREST_OPTIONS = INTERESTS.map((interest) => ({ value: interest, label: interest }));

export const aboutValuesOf = ({ displayName, bio, interests }) => ({ displayName, bio, interests });

const AboutFields = ({ control }) => (
  <>
    <TextField
      control={control}
      name="displayName"
      label="Name"
      limit={TEXT.displayName}
      autoComplete="given-name"
      autoCapitalize="words"
    />
    <ChipsField
      control={control}
      name="interests"
      label="Interests"
      hint={`Pick 1 to ${PROFILE.maxInterests}.`}
      options={INTEREST_OPTIONS}
    />
    <TextField
      control={control}
      name="bio"
      label="Bio (optional)"
      limit={TEXT.bio}
      multiline
      placeholder="What is a good evening like?"
    />
  </>
);

export default AboutFields;
