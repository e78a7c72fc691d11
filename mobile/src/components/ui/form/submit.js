import FormError from './formError';
import Button from '../button';

/** A form's button, under any refusal that belongs to no one field. */
const Submit = ({ form, isLong, ...props }) => (
  <>
    <FormError control={form.control} isLong={isLong} />
    <Button onPress={form.submit} {...props} />
  </>
);

export default Submit;
