import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { edge, space } from '../../../theme';
import MeetingCard from '../../meetings/components/meetingCard';
import Button from '../../ui/button';
import IconButton from '../../ui/iconButton';

/** The meeting card above a thread. It folds up to leave room for the messages. */
const ChatMeeting = ({ meeting }) => {
  const navigation = useNavigation();
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const [wasFolded, setWasFolded] = useState(false);
  const isFolded = wasFolded || isTyping;

  const toggle = () => {
    Keyboard.dismiss();
    setWasFolded(!isFolded);
  };

  return (
    <ScrollView
      style={styles.frame}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <MeetingCard
        meeting={meeting}
        isFolded={isFolded}
        trailing={
          <IconButton
            name={isFolded ? 'chevron-down' : 'chevron-up'}
            color="muted"
            label={isFolded ? 'Show the meeting' : 'Fold the meeting'}
            onPress={toggle}
          />
        }
      >
        {meeting.status === 'confirmed' && (
          <Button
            kind="tinted"
            isSmall
            label="Calendar, directions and more"
            onPress={() => navigation.navigate('Meeting', { meetingId: meeting.id })}
          />
        )}
      </MeetingCard>
    </ScrollView>
  );
};

export default ChatMeeting;

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0, maxHeight: '80%' },
  content: { paddingHorizontal: edge, paddingVertical: space(3) },
});
