import { MESSAGE_POLICIES } from '@sevenish/domain/profile';
import { useController } from 'react-hook-form';

import RadioField from '../../ui/form/radioField';
import SwitchRow from '../../ui/switchRow';

export const privacyValuesOf = ({ messagePolicy, visible }) => ({ messagePolicy, visible });

const PrivacyFields = ({ control }) => {
  const { field } = useController({ control, name: 'visible' });
  return (
    <>
      <RadioField
        control={control}
        name="messagePolicy"
        label="Who may message me"
        options={MESSAGE_POLICIES}
      />
      <SwitchRow
        title="Show me in Discover"
        detail="When off, only people you already know can see you."
        isOn={field.value}
        onChange={(isOn) => void field.onChange(isOn)}
      />
    </>
  );
};

export default PrivacyFields;
