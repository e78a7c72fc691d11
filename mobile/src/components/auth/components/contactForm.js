import { requestCodeInput } from '@sevenish/domain/signIn';

import { useRequestCodeMutation } from '../../../store/account';
import LegalLinks from '../../legal/components/legalLinks';
import Submit from '../../ui/form/submit';
import TextField from '../../ui/form/textField';
import { useActionForm } from '../../ui/hooks/useActionForm';
import Stack from '../../ui/stack';
import Text from '../../ui/text';

// "We've just sent you a code" names the contact, and that code still works.
const unlessJustSent = (failure) =>
  failure.target
    ? { target: failure.target, resendAfter: failure.retryAfter }
    : Promise.reject(failure);

const ContactForm = ({ typed, onSent }) => {
  const [requestCode] = useRequestCodeMutation();
  const form = useActionForm({
    schema: requestCodeInput,
    defaultValues: { phoneOrEmail: typed },
    onSubmit: async (input) =>
      onSent(input.phoneOrEmail, await requestCode(input).unwrap().catch(unlessJustSent)),
  });

  return (
    <>
      <TextField
        control={form.control}
        name="phoneOrEmail"
        label="Phone number or e-mail"
        placeholder="you@example.com"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <Submit form={form} label="Send me a code" />
      <Stack>
        <Text variant="small" color="muted" align="center">
          For adults only. By going on you accept the terms and the privacy notice.
        </Text>
        <LegalLinks pages={['terms', 'privacy', 'safety', 'support']} />
      </Stack>
    </>
  );
};

export default ContactForm;
