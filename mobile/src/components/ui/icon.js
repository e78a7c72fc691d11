import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, sizes } from '../../theme';

const Icon = ({ name, size = 'medium', color = 'ink' }) => (
  <Ionicons name={name} size={sizes.icon[size]} color={colors[color]} aria-hidden />
);

export default Icon;
