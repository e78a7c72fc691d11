import { hasConfirmed } from '@sevenish/domain/meetings';

import { useUserId } from '../../auth/hooks/useAccount';
import Icon from '../../ui/icon';
import Stack from '../../ui/stack';
import Text from '../../ui/text';

/** What has been agreed so far, and by whom. */
const Agreement = ({ meeting, partner }) => {
  const userId = useUserId();
  const ticks = [
    ['Time agreed', true],
    [partner.name, hasConfirmed(meeting, partner.personId)],
    ['You', hasConfirmed(meeting, userId)],
  ];

  return (
    <Stack row wrap gap={4}>
      {ticks.map(([label, isDone], index) => (
        <Stack
          key={index}
          row
          gap={1}
          accessible
          role="img"
          aria-label={index === 0 ? label : `${label}: place ${isDone ? '' : 'not '}confirmed`}
        >
          <Icon
            name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
            color={isDone ? 'success' : 'muted'}
          />
          <Text variant="small" color={isDone ? 'success' : 'muted'}>
            {label}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
};

export default Agreement;
