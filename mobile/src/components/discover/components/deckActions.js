import { useNavigation } from '@react-navigation/native';

import { useOpenChatMutation } from '../../../store/chats';
import Button from '../../ui/button';
import ButtonRow from '../../ui/buttonRow';

const DeckActions = ({ card, onNext, onInvite }) => {
  const navigation = useNavigation();
  const [openChat] = useOpenChatMutation();

  const message = async () => {
    await openChat({ personId: card.id }).unwrap();
    navigation.navigate('Chat', { personId: card.id });
  };

  return (
    <ButtonRow>
      <Button kind="tinted" icon="arrow-forward" label="Next" onPress={onNext} />
      {card.takesMessages && <Button kind="tinted" label="Message" onPress={message} />}
      <Button icon="calendar" label="Invite" shares={1} onPress={onInvite} />
    </ButtonRow>
  );
};

export default DeckActions;
