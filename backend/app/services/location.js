import { homeGrid, isInMetro } from '@sevenish/domain/geo';
import metro from '@sevenish/domain/metro/area';
import neighbourhoods from '@sevenish/domain/metro/neighbourhoods';
import { fieldRefusal } from '@sevenish/domain/refusal';

import { updateProfile } from './profile.js';
import { spendOwn } from './rates.js';
import profiles from '../models/profiles.js';

const moveTo = async (context, point, neighbourhood) => {
  const { lat, lng } = homeGrid.snap(point);
  const profile = await profiles.get(context, context.caller.id);
  // Limited, because measuring from many spots would narrow down where someone else lives.
  if (profile.lat !== lat || profile.lng !== lng) await spendOwn(context, 'locationChanges');
  await updateProfile(context, { lat, lng, neighbourhood, locationUpdatedAt: context.now });
};

export const setPosition = (context, position) => {
  if (!isInMetro(position)) {
    throw fieldRefusal(
      'lat',
      `You seem to be outside ${metro.name}. Pick a neighbourhood instead.`,
    );
  }
  return moveTo(context, position, null);
};

export const setNeighbourhood = (context, { neighbourhoodId }) => {
  const neighbourhood = neighbourhoods.find(({ id }) => id === neighbourhoodId);
  if (!neighbourhood) throw fieldRefusal('neighbourhoodId', 'Pick a neighbourhood from the list.');
  return moveTo(context, neighbourhood, neighbourhood.name);
};
