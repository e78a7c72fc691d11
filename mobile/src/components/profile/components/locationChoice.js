import { useNavigation } from '@react-navigation/native';

import { useLocateMutation } from '../../../store/profile';
import { nearestNeighbourhood } from '../../places/search';
import Button from '../../ui/button';
import ButtonRow from '../../ui/buttonRow';
import Card from '../../ui/card';
import Row from '../../ui/row';
import Section from '../../ui/section';

export const describeLocation = (profile) => {
  if (profile.lat === null) return 'Not set yet';
  return profile.neighbourhood ?? `Near ${nearestNeighbourhood(profile).name}`;
};

const LocationChoice = ({ profile }) => {
  const navigation = useNavigation();
  const [locate] = useLocateMutation();

  const locateOrAsk = async () => {
    const { error } = await locate({ mayAsk: true });
    if (error?.reason === 'invalid') navigation.navigate('Neighbourhood');
    if (error) throw error;
  };

  return (
    <Section title="Where you are">
      <Card gap={3}>
        <Row
          icon="location"
          title={describeLocation(profile)}
          detail="Others see only a rounded distance."
        />
        <ButtonRow>
          <Button kind="tinted" isSmall shares={1} label="Use my location" onPress={locateOrAsk} />
          <Button
            kind="tinted"
            isSmall
            shares={1}
            label="Pick a neighbourhood"
            onPress={() => navigation.navigate('Neighbourhood')}
          />
        </ButtonRow>
      </Card>
    </Section>
  );
};

export default LocationChoice;
