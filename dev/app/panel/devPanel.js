import { DAY, HOUR, SECOND } from '@sevenish/domain/durations';
import Button from '@sevenish/mobile/src/components/ui/button';
import ButtonRow from '@sevenish/mobile/src/components/ui/buttonRow';
import Row from '@sevenish/mobile/src/components/ui/row';
import Section from '@sevenish/mobile/src/components/ui/section';
import SwitchRow from '@sevenish/mobile/src/components/ui/switchRow';
import Text from '@sevenish/mobile/src/components/ui/text';
import { formatSlot } from '@sevenish/mobile/src/components/ui/when';
import { colors, edge, space } from '@sevenish/mobile/src/theme';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import Logins from './logins';
import { services } from '../services';
import { ask } from '../standInServer';

const REFRESH_EVERY = 2 * SECOND;
const CLOCK_STEPS = { '+1 hour': HOUR, '+1 day': DAY, '+7 days': 7 * DAY, '+31 days': 31 * DAY };

const DevPanel = ({ onRestartApp, onShowApp }) => {
  const [overview, setOverview] = useState(null);
  const [currentId, setCurrentId] = useState(null);

  useEffect(() => services.server.onSessionChange(setCurrentId), []);

  useEffect(() => {
    const refresh = () => ask('overview').then(setOverview, () => setOverview(null));
    const timer = setInterval(refresh, REFRESH_EVERY);
    refresh();
    return () => clearInterval(timer);
  }, []);

  if (!overview) return <Text style={styles.content}>Waiting for npm run dev…</Text>;
  const { accounts, codes, pushes, now } = overview;

  const change = async (command, input) => {
    await ask(command, input);
    setOverview(await ask('overview'));
  };
  const switchFor = (name) => ({
    isOn: overview[name],
    onChange: (isOn) => change('setSwitches', { [name]: isOn }),
  });
  const nameOf = (userId) => accounts.find(({ id }) => id === userId)?.name ?? 'someone';
  const tap = (data) => {
    onShowApp();
    services.push.tap(data);
  };

  return (
    <ScrollView
      style={styles.panel}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <Section title="Codes sent">
        {codes.length === 0 && <Text color="muted">None yet.</Text>}
        {codes.slice(0, 3).map(({ to, code }) => (
          <Text key={code} selectable>
            <Text variant="heading">{code}</Text> for {to}
          </Text>
        ))}
      </Section>
      <Logins accounts={accounts} onSignedIn={onShowApp} />
      <Section title={`Clock · ${formatSlot(now)}`}>
        <ButtonRow>
          {Object.entries(CLOCK_STEPS).map(([label, by]) => (
            <Button
              key={label}
              kind="tinted"
              isSmall
              shares={1}
              label={label}
              onPress={() => change('moveClock', { by }).then(onRestartApp)}
            />
          ))}
        </ButtonRow>
      </Section>
      <Section title="Failures and the store" gap={0}>
        <SwitchRow title="Fail uploads" {...switchFor('failUploads')} />
        <SwitchRow title="Fail purchases" {...switchFor('failPurchases')} />
        <ButtonRow>
          <Button
            kind="tinted"
            isSmall
            shares={1}
            label="Renew my Premium"
            onPress={() => services.billing.simulate('renew')}
          />
          <Button
            kind="tinted"
            isSmall
            shares={1}
            label="Refund my Premium"
            onPress={() => services.billing.simulate('refund')}
          />
        </ButtonRow>
      </Section>
      <Section title="Pushes sent">
        {pushes.length === 0 && <Text color="muted">None yet.</Text>}
        {pushes.map(({ userId, body, data }, index) => (
          <Row
            key={index}
            title={body}
            detail={`To ${nameOf(userId)}`}
            onPress={userId === currentId ? () => tap(data) : undefined}
          />
        ))}
      </Section>
    </ScrollView>
  );
};

export default DevPanel;

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.card },
  content: { gap: space(5), padding: edge },
});
