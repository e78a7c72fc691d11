import { useState } from 'react';
import { StyleSheet } from 'react-native';

import AboutStep from './components/aboutStep';
import PlansStep from './components/plansStep';
import PreviewStep from './components/previewStep';
import StepIndicator from './components/stepIndicator';
import { useOwnProfile } from './hooks/useOwnProfile';
import Pending from '../ui/pending';
import Screen from '../ui/screen';
import Stack from '../ui/stack';

const STEPS = [
  { label: 'You', Step: AboutStep },
  { label: 'Plans', Step: PlansStep },
  { label: 'Preview', Step: PreviewStep },
];

// Each step saves as it ends, so what is stored says where set-up was left, on any phone.
const firstUnfinishedStep = ({ profile, photos, plans }) => {
  if (!profile.displayName || photos.length === 0) return 0;
  return plans.length === 0 || profile.lat === null ? 1 : 2;
};

const Steps = ({ own }) => {
  const [index, setIndex] = useState(() => firstUnfinishedStep(own));
  const header = (
    <StepIndicator
      labels={STEPS.map(({ label }) => label)}
      current={index}
      onBack={() => setIndex(index - 1)}
    />
  );

  // All stay mounted, so that going back loses nothing that was filled in.
  return STEPS.map(({ label, Step }, place) => (
    <Stack key={label} fill style={place !== index && styles.hidden}>
      <Step {...own} header={header} onDone={() => setIndex(place + 1)} />
    </Stack>
  ));
};

const SetupScreen = () => {
  const own = useOwnProfile();
  if (!own.pending) return <Steps own={own} />;
  return (
    <Screen>
      <Pending query={own.pending} />
    </Screen>
  );
};

export default SetupScreen;

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
