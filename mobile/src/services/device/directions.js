import { Refusal } from '@sevenish/domain/refusal';
import { Linking, Platform } from 'react-native';

export const openDirections = ({ placeName, placeLat, placeLng }) => {
  const [name, point] = [encodeURIComponent(placeName), `${placeLat},${placeLng}`];
  // By name near the pin: the map app knows the door, where our list knows only the corner.
  const url = Platform.select({
    ios: `https://maps.apple.com/?q=${name}&sll=${point}`,
    android: `geo:${point}?q=${name}`,
    web: `https://www.openstreetmap.org/directions?to=${point}`,
  });
  return Linking.openURL(url).catch(() => {
    throw new Refusal('unavailable', 'We couldn’t open a map on this phone.');
  });
};
