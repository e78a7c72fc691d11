import { grantRoleInput } from '@sevenish/domain/moderation';

import { useGrantRoleMutation } from '../../../store/moderation';
import Card from '../../ui/card';
import Submit from '../../ui/form/submit';
import TextField from '../../ui/form/textField';
import { useActionForm } from '../../ui/hooks/useActionForm';

const GrantRoleForm = () => {
  const [grantRole] = useGrantRoleMutation();
  const form = useActionForm({
    schema: grantRoleInput,
    defaultValues: { phoneOrEmail: '' },
    onSubmit: async (input) => {
      await grantRole(input).unwrap();
      form.setValue('phoneOrEmail', '');
    },
  });

  return (
    <Card gap={3}>
      <TextField
        control={form.control}
        name="phoneOrEmail"
        label="A member’s phone or e-mail"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Submit form={form} label="Make them a moderator" />
    </Card>
  );
};

export default GrantRoleForm;
