import { useNavigation } from '@react-navigation/native';
import { PROFILE } from '@sevenish/domain/limits';

import { useRemoveCustomPlanMutation } from '../../../store/profile';
import { useAccount } from '../../auth/hooks/useAccount';
import { usePremiumGate } from '../../premium/hooks/usePremiumGate';
import Button from '../../ui/button';
import Card from '../../ui/card';
import { useConfirm } from '../../ui/dialog';
import IconButton from '../../ui/iconButton';
import Pill from '../../ui/pill';
import Row from '../../ui/row';
import Section from '../../ui/section';
import Stack from '../../ui/stack';

const CustomPlans = ({ plans }) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { isPremium } = useAccount();
  const withPremium = usePremiumGate();
  const [removeCustomPlan] = useRemoveCustomPlanMutation();

  const edit = (planId) => withPremium(() => navigation.navigate('CustomPlan', { planId }));
  const askToRemove = (planId) =>
    confirm({
      title: 'Remove this plan?',
      message: 'Invitations that were already sent keep it.',
      confirmLabel: 'Remove',
      onConfirm: () => removeCustomPlan({ planId }).unwrap(),
    });

  return (
    <Section title="Your own plans">
      {plans.map(({ id, customTitle, customDescription }) => (
        <Card key={id} row>
          <Stack fill>
            <Row
              icon="sparkles"
              title={customTitle}
              detail={customDescription}
              trailing={false}
              onPress={() => edit(id)}
            >
              {!isPremium && <Pill label="Hidden until Premium is back" tone="waiting" />}
            </Row>
          </Stack>
          <IconButton
            name="trash-outline"
            color="muted"
            label={`Remove ${customTitle}`}
            onPress={() => askToRemove(id)}
          />
        </Card>
      ))}
      {plans.length < PROFILE.maxCustomPlans && (
        <Button kind="tinted" icon="sparkles" label="Write your own" onPress={() => edit()} />
      )}
    </Section>
  );
};

export default CustomPlans;
