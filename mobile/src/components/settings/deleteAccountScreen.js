import { DELETE_WORD, deleteAccountInput } from '@sevenish/domain/account';

import { useDeleteAccountMutation } from '../../store/account';
import { useAccount } from '../auth/hooks/useAccount';
import Card from '../ui/card';
import Submit from '../ui/form/submit';
import TextField from '../ui/form/textField';
import Header from '../ui/header';
import Hint from '../ui/hint';
import { useActionForm } from '../ui/hooks/useActionForm';
import Row from '../ui/row';
import Screen from '../ui/screen';
import Text from '../ui/text';

const DeleteAccountScreen = () => {
  const { isPremium } = useAccount();
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useActionForm({
    schema: deleteAccountInput,
    defaultValues: { confirmation: '' },
    onSubmit: (input) => deleteAccount(input).unwrap(),
  });

  return (
    <Screen
      header={<Header title="Delete account" exit="back" />}
      footer={<Submit form={form} kind="danger" label="Delete my account" />}
    >
      <Text>This happens at once and can’t be undone.</Text>
      <Card gap={3}>
        <Row
          icon="person"
          title="Your profile goes"
          detail="With your photos, plans and birth date"
        />
        <Row icon="chatbubbles" title="Your chats go" detail="For the other person too" />
        <Row
          icon="calendar"
          title="Your meetings are cancelled"
          detail="We tell the other person"
        />
      </Card>
      {isPremium && (
        <Hint>This doesn’t stop your Premium payments. Cancel them in your store’s settings.</Hint>
      )}
      <TextField
        control={form.control}
        name="confirmation"
        label={`Type ${DELETE_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
};

export default DeleteAccountScreen;
