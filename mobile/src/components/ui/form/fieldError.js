import Text from '../text';

const FieldError = ({ error }) =>
  Boolean(error?.message) && (
    <Text variant="small" color="danger" role="alert" aria-live="polite">
      {error.message}
    </Text>
  );

export default FieldError;
