import { createContext, use, useState } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import Button from './button';
import Card from './card';
import Stack from './stack';
import Text from './text';
import { colors, sizes, space } from '../../theme';

const DialogContext = createContext(null);

/**
 * Asks before something that cannot be undone. The dialog stays, busy, until `onConfirm` is done.
 * Null in place of a question closes it.
 *
 * @returns {(question: { title: string, message: string, confirmLabel: string, confirmKind?: string, cancelLabel?: string, onConfirm: Function }) => void}
 */
export const useConfirm = () => use(DialogContext);

const DialogProvider = ({ children }) => {
  const [question, setQuestion] = useState(null);
  // Answering one question can raise the next, which must stay.
  const close = () => setQuestion((current) => (current === question ? null : current));
  const confirm = async () => {
    try {
      await question.onConfirm();
    } finally {
      close();
    }
  };

  return (
    <DialogContext value={setQuestion}>
      {children}
      {question && (
        <Modal transparent statusBarTranslucent aria-label={question.title} onRequestClose={close}>
          <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
            <Card isBare gap={5} style={styles.dialog}>
              <Stack gap={2}>
                <Text variant="heading" role="heading">
                  {question.title}
                </Text>
                <Text color="muted">{question.message}</Text>
              </Stack>
              <Stack gap={2} style={styles.safeChoiceFirst}>
                <Button kind="tinted" label={question.cancelLabel ?? 'Not now'} onPress={close} />
                <Button
                  kind={question.confirmKind ?? 'danger'}
                  label={question.confirmLabel}
                  onPress={confirm}
                />
              </Stack>
            </Card>
          </ScrollView>
        </Modal>
      )}
    </DialogContext>
  );
};

export default DialogProvider;

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space(6) },
  dialog: { width: '100%', maxWidth: sizes.dialog, padding: space(5) },
  // First for the keyboard's focus, and lowest for the thumb.
  safeChoiceFirst: { flexDirection: 'column-reverse' },
});
