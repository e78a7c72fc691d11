import { ActivityIndicator } from 'react-native';

import { usePress } from './hooks/usePress';
import Icon from './icon';
import IconTile from './iconTile';
import Stack from './stack';
import Text from './text';
import Touchable from './touchable';
import { colors } from '../../theme';

/** One line of a list or a menu. Its `children` stand under the words. */
const Row = ({
  icon,
  leading,
  title,
  titleColor,
  detail,
  detailLines,
  trailing,
  onPress,
  children,
  ...props
}) => {
  const { press, isBusy } = usePress(onPress);
  const chevron = onPress && <Icon name="chevron-forward" color="muted" />;

  const content = (
    <Stack row gap={3}>
      {icon ? <IconTile name={icon} /> : leading}
      <Stack fill gap={1}>
        <Stack>
          <Text variant="strong" color={titleColor}>
            {title}
          </Text>
          {Boolean(detail) && (
            <Text variant="small" color="muted" numberOfLines={detailLines}>
              {detail}
            </Text>
          )}
        </Stack>
        {children}
      </Stack>
      {isBusy ? <ActivityIndicator color={colors.accent} aria-hidden /> : (trailing ?? chevron)}
    </Stack>
  );

  if (!onPress) return content;
  return (
    <Touchable onPress={press} aria-busy={isBusy} {...props}>
      {content}
    </Touchable>
  );
};

export default Row;
