import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { usePress } from './usePress';

/**
 * A form that is checked by the server's own schema. What the server refuses shows under the field
 * that it names, or else above `Submit`, and what was typed stays.
 * `onDone` follows a successful `onSubmit`, if the form is still in front.
 */
export const useActionForm = ({ schema, defaultValues, onSubmit, onDone }) => {
  const navigation = useNavigation();
  const form = useForm({ defaultValues, resolver: zodResolver(schema, undefined, { raw: true }) });
  const lastSaved = useRef(null);
  const content = () => JSON.stringify(form.getValues());

  const showRefusal = ({ reason, message, fields = {} }) => {
    const named = Object.keys(fields).filter((field) => field in defaultValues);
    named.forEach((field) => form.setError(field, { message: fields[field] }));
    if (named.length === 0) form.setError('root', { type: reason, message });
  };

  const send = async (values) => {
    const sent = content();
    try {
      await onSubmit(values);
    } catch (failure) {
      // Out of sight, a refusal goes on to become a toast.
      if (!failure.reason || !navigation.isFocused()) throw failure;
      showRefusal(failure);
      return;
    }
    lastSaved.current = sent;
    if (navigation.isFocused()) onDone?.(values);
  };

  const { press: submit, isBusy } = usePress(() => form.handleSubmit(send)());
  return { ...form, submit, isBusy, isSaved: () => lastSaved.current === content() };
};
