import { useState } from 'react';
import { StyleSheet } from 'react-native';

import CodeForm from './components/codeForm';
import ContactForm from './components/contactForm';
import WelcomeHero from './components/welcomeHero';
import { space } from '../../theme';
import Screen from '../ui/screen';
import Stack from '../ui/stack';

const WelcomeScreen = () => {
  const [typed, setTyped] = useState('');
  const [sent, setSent] = useState(null);

  const onSent = (phoneOrEmail, answer) => {
    setTyped(phoneOrEmail);
    setSent(answer);
  };

  return (
    <Screen layout="fullBleed">
      <WelcomeHero />
      <Stack gap={3} style={styles.form}>
        {sent ? (
          <CodeForm sent={sent} onChangeContact={() => setSent(null)} />
        ) : (
          <ContactForm typed={typed} onSent={onSent} />
        )}
      </Stack>
    </Screen>
  );
};

export default WelcomeScreen;

const styles = StyleSheet.create({
  form: { padding: space(6), paddingBottom: space(2) },
});
