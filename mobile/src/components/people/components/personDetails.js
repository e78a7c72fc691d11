import { planKind } from '@sevenish/domain/plans';
import { StyleSheet } from 'react-native';

import { edge } from '../../../theme';
import Chip from '../../ui/chip';
import Row from '../../ui/row';
import Section from '../../ui/section';
import Stack from '../../ui/stack';
import Text from '../../ui/text';
import { useCommonGround } from '../hooks/useCommonGround';

const PersonDetails = ({ person, onPickPlan }) => {
  const { plans, interests } = useCommonGround(person);
  const sharedCount = interests.filter(({ isShared }) => isShared).length;

  return (
    <Stack gap={5} style={styles.details}>
      {plans.length > 0 && (
        <Section title={`${person.displayName} is up for`}>
          {plans.map((plan) => (
            <Row
              key={plan.id}
              icon={planKind(plan.kind).icon}
              title={plan.title}
              detail={
                plan.isShared
                  ? 'You picked this too'
                  : (plan.description ?? planKind(plan.kind).tagline)
              }
              onPress={onPickPlan && (() => onPickPlan(plan.id))}
            />
          ))}
        </Section>
      )}
      {Boolean(person.bio) && (
        <Section title="About">
          <Text isOwnWords>{person.bio}</Text>
        </Section>
      )}
      <Section
        title={sharedCount > 0 ? `Interests · ${sharedCount} in common` : 'Interests'}
        gap={1}
      >
        <Stack row wrap gap={2}>
          {interests.map(({ name, isShared }, place) => (
            <Chip key={place} label={name} isOn={isShared} icon={isShared ? 'heart' : undefined} />
          ))}
        </Stack>
      </Section>
    </Stack>
  );
};

export default PersonDetails;

const styles = StyleSheet.create({
  details: { padding: edge },
});
