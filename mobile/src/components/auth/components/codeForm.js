import { CODE } from '@sevenish/domain/limits';
import { verifyCodeInput } from '@sevenish/domain/signIn';

import ResendButton from './resendButton';
import { useVerifyCodeMutation } from '../../../store/account';
import Button from '../../ui/button';
import ButtonRow from '../../ui/buttonRow';
import Submit from '../../ui/form/submit';
import TextField from '../../ui/form/textField';
import { useActionForm } from '../../ui/hooks/useActionForm';
import Text from '../../ui/text';

const CodeForm = ({ sent, onChangeContact }) => {
  const [verifyCode] = useVerifyCodeMutation();
  const form = useActionForm({
    schema: verifyCodeInput,
    defaultValues: { target: sent.target, code: '' },
    onSubmit: (input) => verifyCode(input).unwrap(),
  });

  return (
    <>
      <Text color="muted">We sent a code to {sent.target}.</Text>
      <TextField
        control={form.control}
        name="code"
        label={`${CODE.digits}-digit code`}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      <Submit form={form} label="Sign in" />
      <ButtonRow>
        <Button
          kind="link"
          isSmall
          shares={1}
          label="Use another contact"
          onPress={onChangeContact}
        />
        <ResendButton sent={sent} />
      </ButtonRow>
    </>
  );
};

export default CodeForm;
