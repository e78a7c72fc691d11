import { awaitsAnswerFrom, isOpen } from '@sevenish/domain/invitations';
import { planKind, planPhrase } from '@sevenish/domain/plans';
import { countOf } from '@sevenish/domain/words';
import { StyleSheet } from 'react-native';

import ProposalHistory from './components/proposalHistory';
import { useInvitationAnswers } from './hooks/useInvitationAnswers';
import { useInvitation } from './hooks/useInvitations';
import { invitationPill } from './status';
import { space } from '../../theme';
import { useUserId } from '../auth/hooks/useAccount';
import PersonHero from '../people/components/personHero';
import { usePartner } from '../people/hooks/usePerson';
import SlotChoice from '../times/components/slotChoice';
import Button from '../ui/button';
import { useNow } from '../ui/hooks/useNow';
import IconButton from '../ui/iconButton';
import Inset from '../ui/inset';
import Missing from '../ui/missing';
import Note from '../ui/note';
import Pill from '../ui/pill';
import Row from '../ui/row';
import Screen from '../ui/screen';
import { nameDay } from '../ui/when';

const headlineOf = ({ status, fromUserId, plan, proposal }, { id, displayName }) => {
  if (status === 'countered' && proposal.byUserId === id)
    return `${displayName} proposed another day for ${planPhrase(plan)}`;
  if (fromUserId !== id) return `You invited ${displayName} to ${planPhrase(plan)}`;
  return `${displayName} ${status === 'pending' ? 'invites' : 'invited'} you to ${planPhrase(plan)}`;
};

const Actions = ({ invitation, isMyTurn, answers }) => {
  if (invitation.status === 'accepted')
    return <Button icon="chatbubble" label="Open the chat" onPress={answers.openChat} />;
  if (!isOpen(invitation)) return null;
  if (!isMyTurn) return <Button kind="warning" label="Withdraw" onPress={answers.withdraw} />;
  return (
    <>
      <Button {...answers.choice.acceptButton} />
      <Button
        kind="tinted"
        icon="calendar-outline"
        label="Propose another day"
        onPress={answers.counter}
      />
      <Button kind="quiet" isSmall label="Decline" onPress={answers.decline} />
    </>
  );
};

const InvitationDetail = ({ invitation, person, onOpenProfile }) => {
  const userId = useUserId();
  const now = useNow();
  const answers = useInvitationAnswers(invitation, person);
  const isMyTurn = awaitsAnswerFrom(invitation, userId);

  return (
    <Screen
      layout="fullBleed"
      footer={<Actions invitation={invitation} isMyTurn={isMyTurn} answers={answers} />}
    >
      <PersonHero person={person} style={styles.photo} />
      <Inset gap={3} style={styles.body}>
        <Row
          icon={planKind(invitation.plan.kind).icon}
          title={headlineOf(invitation, person)}
          detail={
            isMyTurn &&
            `${countOf(invitation.proposal.slots.length, 'time')} offered · Answer by ${nameDay(invitation.expiresAt, now)}`
          }
          trailing={
            <IconButton
              name="person-circle-outline"
              color="accent"
              label={`About ${person.displayName}`}
              onPress={onOpenProfile}
            />
          }
        >
          {!isMyTurn && <Pill {...invitationPill(invitation, userId)} />}
        </Row>
        {Boolean(invitation.note) && <Note>{invitation.note}</Note>}
        {isMyTurn && <SlotChoice choice={answers.choice} />}
        <ProposalHistory invitation={invitation} name={person.displayName} skipsLatest={isMyTurn} />
      </Inset>
    </Screen>
  );
};

const InvitationScreen = ({ route, navigation }) => {
  const { invitation, query } = useInvitation(route.params.invitationId);
  const { personId, person, query: personQuery } = usePartner(invitation);
  if (!invitation || !person) {
    return (
      <Missing
        title="Invitation"
        query={invitation ? personQuery : query}
        message="This invitation isn’t available any more."
      />
    );
  }
  return (
    <InvitationDetail
      invitation={invitation}
      person={person}
      onOpenProfile={() => navigation.navigate('Person', { personId })}
    />
  );
};

export default InvitationScreen;

const styles = StyleSheet.create({
  photo: { flexGrow: 1, minHeight: space(55) },
  body: { paddingTop: space(4), paddingBottom: space(1) },
});
