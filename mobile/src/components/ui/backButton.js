import { useClose } from './hooks/useClose';
import IconButton from './iconButton';

const BackButton = ({ closes, ...props }) => (
  <IconButton
    name={closes ? 'close' : 'chevron-back'}
    label={closes ? 'Close' : 'Back'}
    onPress={useClose()}
    {...props}
  />
);

export default BackButton;
