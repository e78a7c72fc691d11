import { Linking, Platform } from 'react-native';

export const openDirections = ({ placeName, placeLat, placeLng }) => {
  const [name, point] = [encodeURIComponent(placeName), `${placeLat},${placeLng}`];
  // By name near the pin: the map app knows the door, where our list knows only the corner.
  return Linking.openURL(
    Platform.select({
      ios: `maps://?q=${name}&sll=${point}`,
      android: `geo:${point}?q=${name}`,
      web: `https://www.openstreetmap.org/directions?to=${point}`,
    }),
  );
};
