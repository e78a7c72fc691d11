import { CUSTOM_KIND, PLAN_TEMPLATES, planKind } from '@sevenish/domain/plans';

import Chip from '../../ui/chip';
import Strip from '../../ui/strip';

const CHOICES = [{ id: null, title: 'Any plan' }, ...PLAN_TEMPLATES, planKind(CUSTOM_KIND)];

const PlanFilter = ({ current, onChange }) => (
  <Strip role="radiogroup" aria-label="Plan">
    {CHOICES.map(({ id, title, icon }) => (
      <Chip
        key={title}
        role="radio"
        label={title}
        icon={icon}
        isOn={id === current}
        onPress={() => onChange(id)}
      />
    ))}
  </Strip>
);

export default PlanFilter;
