import Stack from '../../ui/stack';
import Text from '../../ui/text';

const StepTitle = ({ title, children }) => (
  <Stack gap={1}>
    <Text variant="title" role="heading">
      {title}
    </Text>
    <Text color="muted">{children}</Text>
  </Stack>
);

export default StepTitle;
