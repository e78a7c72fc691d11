import Stack from './stack';
import Text from './text';

/** A small heading, with `aside` across from it, over its content. */
const Section = ({ title, aside, gap = 2, children }) => (
  <Stack gap={gap}>
    <Stack row gap={2}>
      <Stack fill>
        <Text variant="overline" color="muted" role="heading" aria-level={2}>
          {title}
        </Text>
      </Stack>
      {aside}
    </Stack>
    {children}
  </Stack>
);

export default Section;
