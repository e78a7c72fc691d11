import { TEXT } from '@sevenish/domain/limits';
import { cleanText } from '@sevenish/domain/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { composerProps } from './composerProps';
import { keepDraft, recallDraft } from '../../../store/chats';
import { sendMessage } from '../../../store/outbox';
import { radii, sizes, space } from '../../../theme';
import FieldError from '../../ui/form/fieldError';
import IconButton from '../../ui/iconButton';
import Input from '../../ui/input';
import Stack from '../../ui/stack';

const { max } = TEXT.message;

const Composer = ({ conversationId }) => {
  const dispatch = useDispatch();
  const [typed, setTyped] = useState(() => dispatch(recallDraft(conversationId)));
  const body = cleanText(typed);
  const isTooLong = body.length > max;
  const canSend = body.length > 0 && !isTooLong;

  const onType = (text) => {
    setTyped(text);
    dispatch(keepDraft(conversationId, text));
  };

  const send = () => {
    if (!canSend) return;
    dispatch(sendMessage(conversationId, body));
    onType('');
  };

  return (
    <>
      <Stack row gap={2} style={styles.composer}>
        <Input
          aria-label="Message"
          placeholder="Message"
          multiline
          value={typed}
          onChangeText={onType}
          isInvalid={isTooLong}
          style={styles.input}
          {...composerProps(send)}
        />
        <IconButton
          name="arrow-up"
          label="Send"
          color="onPrimary"
          ground="primary"
          disabled={!canSend}
          onPress={send}
        />
      </Stack>
      <FieldError
        error={isTooLong && { message: `That’s ${body.length} characters. Keep it to ${max}.` }}
      />
    </>
  );
};

export default Composer;

const styles = StyleSheet.create({
  composer: { alignItems: 'flex-end' },
  // fieldSizing lets it grow with its text on the web, as it does on a phone.
  input: {
    flex: 1,
    fieldSizing: 'content',
    minHeight: sizes.touch,
    maxHeight: space(32),
    paddingVertical: space(2.5),
    borderRadius: radii.sheet,
  },
});
