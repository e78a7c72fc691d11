import Button from '@sevenish/mobile/src/components/ui/button';
import ButtonRow from '@sevenish/mobile/src/components/ui/buttonRow';
import Row from '@sevenish/mobile/src/components/ui/row';
import SearchField from '@sevenish/mobile/src/components/ui/searchField';
import Section from '@sevenish/mobile/src/components/ui/section';
import { useState } from 'react';

import { TEST_LOGINS } from '../../samples/testLogins';
import { services } from '../services';
import { ask } from '../standInServer';

const SHOWN = 3;

const Logins = ({ accounts, onSignedIn }) => {
  const [typed, setTyped] = useState('');
  const matches = accounts.filter(
    ({ name, contact }) =>
      contact && `${name} ${contact}`.toLowerCase().includes(typed.trim().toLowerCase()),
  );

  const signIn = async (contact) => {
    await services.server.signIn(await ask('tokenFor', { contact }));
    onSignedIn();
  };

  return (
    <Section title="Sign in as">
      <ButtonRow>
        {Object.values(TEST_LOGINS).map(({ label, contact }) => (
          <Button key={label} isSmall shares={1} label={label} onPress={() => signIn(contact)} />
        ))}
      </ButtonRow>
      <SearchField
        label="Or anyone, to play the other side"
        value={typed}
        onChangeText={setTyped}
      />
      {matches.slice(0, SHOWN).map(({ id, name, contact }) => (
        <Row
          key={id}
          title={name || 'New account'}
          detail={contact}
          onPress={() => signIn(contact)}
        />
      ))}
    </Section>
  );
};

export default Logins;
