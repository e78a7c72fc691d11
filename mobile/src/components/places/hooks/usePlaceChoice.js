import metro from '@sevenish/domain/metro/area';
import { findPlace, placesFor } from '@sevenish/domain/places';
import { planKind } from '@sevenish/domain/plans';
import { useDeferredValue, useState } from 'react';
import { Keyboard } from 'react-native';

import { useProposePlaceMutation } from '../../../store/meetings';
import { useProfileQuery } from '../../../store/profile';
import { useConfirm } from '../../ui/dialog';
import { useClose } from '../../ui/hooks/useClose';
import { hasSearchWords, nearestFirst, searchPlaces } from '../search';

const startingSections = ({ plan, suggestedPlaceIds }, home) => [
  { title: 'Fair to you both', data: suggestedPlaceIds.map(findPlace).filter(Boolean) },
  {
    title: `Good for ${planKind(plan.kind).phrase}`,
    data: nearestFirst(placesFor(plan.kind), home).filter(
      ({ id }) => !suggestedPlaceIds.includes(id),
    ),
  },
];

export const usePlaceChoice = (meeting) => {
  const close = useClose();
  const confirm = useConfirm();
  const home = useProfileQuery().data ?? metro.centre;
  const [proposePlace] = useProposePlaceMutation();
  const [typed, setTyped] = useState('');
  const [picked, setPicked] = useState(null);
  const sought = useDeferredValue(typed);

  const sections = hasSearchWords(sought)
    ? [{ title: 'Results', data: searchPlaces(sought) }]
    : startingSections(meeting, home);
  const listed = sections.flatMap(({ data }) => data);
  const place = listed.includes(picked)
    ? picked
    : (listed.find(({ id }) => id !== meeting.placeId) ?? listed[0]);
  const replacesAnother = meeting.placeId && meeting.placeId !== place?.id;

  const pick = (item) => {
    Keyboard.dismiss();
    setPicked(item);
  };
  const propose = () =>
    proposePlace({ meetingId: meeting.id, placeId: place.id, startsAt: meeting.startsAt })
      .unwrap()
      .then(close);
  const askToReopen = () =>
    confirm({
      title: `Give up ${meeting.placeName}?`,
      message: 'Your date won’t be confirmed again until they agree to the new place.',
      confirmLabel: 'Suggest the new place',
      confirmKind: 'primary',
      onConfirm: propose,
    });

  const button = place && {
    label: replacesAnother ? `Suggest ${place.name} instead` : `Confirm ${place.name}`,
    onPress: replacesAnother && meeting.status === 'confirmed' ? askToReopen : propose,
  };
  return { typed, setTyped, sections, home, place, pick, button };
};
