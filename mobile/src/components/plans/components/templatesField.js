import { PLAN_TEMPLATES } from '@sevenish/domain/plans';
import { useController } from 'react-hook-form';

import { toggled } from '../../ui/form/toggled';
import Option from '../../ui/option';
import Section from '../../ui/section';

const TemplatesField = ({ control }) => {
  const { field } = useController({ control, name: 'templateIds' });
  return (
    <Section title={`Plans · ${field.value.length} picked`}>
      {PLAN_TEMPLATES.map(({ id, icon, title, tagline }) => (
        <Option
          key={id}
          role="checkbox"
          icon={icon}
          title={title}
          detail={tagline}
          isOn={field.value.includes(id)}
          onPress={() => void field.onChange(toggled(field.value, id))}
        />
      ))}
    </Section>
  );
};

export default TemplatesField;
