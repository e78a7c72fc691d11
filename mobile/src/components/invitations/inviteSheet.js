import { INVITATION, TEXT } from '@sevenish/domain/limits';
import { planKind } from '@sevenish/domain/plans';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useOpenInvitations } from './hooks/useInvitations';
import { useInviteForm } from './hooks/useInviteForm';
import { useAccount } from '../auth/hooks/useAccount';
import { usePerson } from '../people/hooks/usePerson';
import SlotsField from '../times/components/slotsField';
import Avatar from '../ui/avatar';
import Chip from '../ui/chip';
import FieldError from '../ui/form/fieldError';
import Submit from '../ui/form/submit';
import TextField from '../ui/form/textField';
import Hint from '../ui/hint';
import Pending from '../ui/pending';
import Section from '../ui/section';
import Sheet from '../ui/sheet';
import Strip from '../ui/strip';
import Text from '../ui/text';
import AlreadyInvited from './components/alreadyInvited';

const Allowance = () => {
  const { id, isPremium } = useAccount();
  const waiting = useOpenInvitations().open.filter(({ fromUserId }) => fromUserId === id).length;
  if (isPremium || waiting === 0) return null;
  return (
    <Text variant="small" color="muted" align="center">
      {waiting} of your {INVITATION.maxOpenForFree} invitations {waiting === 1 ? 'is' : 'are'}{' '}
      waiting for an answer
    </Text>
  );
};

const InviteForm = ({ person, wanted }) => {
  const { form, plans } = useInviteForm(person, wanted);
  const { field, fieldState } = useController({ control: form.control, name: 'planId' });
  const kind = planKind(plans.find(({ id }) => id === field.value)?.kind).id;

  return (
    <Sheet
      title={`Invite ${person.displayName}`}
      leading={<Avatar url={person.avatarUrl} />}
      footer={
        <>
          <Submit form={form} label="Send invitation" />
          <Allowance />
        </>
      }
    >
      <Section title="Plan" gap={1}>
        <Strip role="radiogroup" aria-label="Plan">
          {plans.map((plan) => (
            <Chip
              key={plan.id}
              role="radio"
              label={plan.title}
              icon={planKind(plan.kind).icon}
              isOn={plan.id === field.value}
              onPress={() => field.onChange(plan.id)}
            />
          ))}
        </Strip>
        <FieldError error={fieldState.error} />
      </Section>
      <SlotsField control={form.control} personId={person.id} kind={kind} />
      <TextField
        control={form.control}
        name="note"
        label="Note (optional)"
        limit={TEXT.note}
        multiline
      />
    </Sheet>
  );
};

const InviteSheet = ({ route }) => {
  const { personId, person, query } = usePerson(route.params.personId);
  const { open } = useOpenInvitations();
  // As of opening: the invitation that this sheet sends must not count.
  const [earlier] = useState(open.find(({ userIds }) => userIds.includes(personId)));

  if (earlier) return <AlreadyInvited invitationId={earlier.id} />;
  if (person) return <InviteForm person={person} wanted={route.params.planId} />;
  return (
    <Sheet title="Invite">
      {person === null ? (
        <Hint>This person isn’t available any more.</Hint>
      ) : (
        <Pending query={query} />
      )}
    </Sheet>
  );
};

export default InviteSheet;
