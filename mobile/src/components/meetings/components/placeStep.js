import { useNavigation } from '@react-navigation/native';
import { hasConfirmed } from '@sevenish/domain/meetings';
import { findPlace } from '@sevenish/domain/places';

import { useConfirmPlaceMutation, useProposePlaceMutation } from '../../../store/meetings';
import { useUserId } from '../../auth/hooks/useAccount';
import Button from '../../ui/button';
import ButtonRow from '../../ui/buttonRow';
import Icon from '../../ui/icon';
import Row from '../../ui/row';
import Section from '../../ui/section';
import Text from '../../ui/text';

const PlaceStep = ({ meeting }) => {
  const navigation = useNavigation();
  const userId = useUserId();
  const [proposePlace] = useProposePlaceMutation();
  const [confirmPlace] = useConfirmPlaceMutation();
  const choiceOf = (placeId) => ({ meetingId: meeting.id, startsAt: meeting.startsAt, placeId });
  const openPicker = () => navigation.navigate('PlacePicker', { meetingId: meeting.id });

  if (meeting.placeId) {
    return (
      <ButtonRow>
        <Button kind="tinted" isSmall shares={1} label="Suggest another" onPress={openPicker} />
        {!hasConfirmed(meeting, userId) && (
          <Button
            isSmall
            shares={1}
            label="Confirm place"
            onPress={() => confirmPlace(choiceOf(meeting.placeId)).unwrap()}
          />
        )}
      </ButtonRow>
    );
  }

  return (
    <Section title="Fair to you both" gap={1}>
      {meeting.suggestedPlaceIds
        .map(findPlace)
        .filter(Boolean)
        .map(({ id, name, area }) => (
          <Row
            key={id}
            leading={<Icon name="location-outline" color="accent" />}
            title={name}
            detail={area}
            aria-label={`Suggest ${name}, ${area}`}
            trailing={
              <Text variant="label" color="accent">
                Suggest
              </Text>
            }
            onPress={() => proposePlace(choiceOf(id)).unwrap()}
          />
        ))}
      <Button kind="tinted" isSmall icon="search" label="Pick a place" onPress={openPicker} />
    </Section>
  );
};

export default PlaceStep;
