import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { showFailure } from '../toast';

/**
 * A form that is checked by the server's own schema. What the server refuses shows under the field
 * that it names, or else in `FormError`, and what was typed stays.
 */
export const useActionForm = ({ schema, defaultValues, onSubmit }) => {
  const form = useForm({ defaultValues, resolver: zodResolver(schema, undefined, { raw: true }) });

  const showRefusal = (failure) => {
    const named = Object.entries(failure.fields ?? {}).filter(([field]) => field in defaultValues);
    named.forEach(([field, message]) => form.setError(field, { message }));
    if (named.length === 0)
      form.setError('root', { type: failure.reason, message: failure.message });
  };

  const submit = form.handleSubmit((values) =>
    onSubmit(values).catch((failure) =>
      failure.reason ? showRefusal(failure) : showFailure(failure),
    ),
  );
  return { ...form, submit: () => submit() };
};
