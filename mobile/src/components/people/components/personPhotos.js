import { describeKm } from '@sevenish/domain/geo';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, edge, radii, space } from '../../../theme';
import Icon from '../../ui/icon';
import Stack from '../../ui/stack';
import Text from '../../ui/text';
import Touchable from '../../ui/touchable';
import { capitalise } from '../../ui/when';
import { useCommonGround } from '../hooks/useCommonGround';

const INTERESTS_ON_PHOTO = 3;

/** A person's photos, turned by a tap on either half, under their name. */
const PersonPhotos = ({ person, style }) => {
  const { displayName, age, distanceKm, photoUrls } = person;
  const { interests } = useCommonGround(person);
  const [turned, setTurned] = useState({});
  const turns = turned[person.id] ?? 0;
  const setTurns = (next) => setTurned({ [person.id]: next });
  const count = photoUrls.length;
  const shown = ((turns % count) + count) % count;
  const likes = interests
    .slice(0, INTERESTS_ON_PHOTO)
    .map(({ name }) => name)
    .join(', ');

  return (
    <View style={[styles.frame, style]}>
      <Stack centred style={StyleSheet.absoluteFill}>
        <Icon name="person" size="hero" color="accent" />
      </Stack>
      {count > 0 && (
        <Image
          key={person.id}
          source={photoUrls[shown]}
          draggable={false}
          accessibilityLabel={`${displayName}, photo ${shown + 1} of ${count}`}
          style={StyleSheet.absoluteFill}
        />
      )}
      <LinearGradient colors={[colors.clear, colors.photoShade]} style={styles.caption}>
        {count > 1 && (
          <Stack row gap={1}>
            {photoUrls.map((url, index) => (
              <View key={url} style={[styles.dot, index === shown && styles.shownDot]} />
            ))}
          </Stack>
        )}
        <Text variant="title" color="onPrimary" role="heading">
          {displayName}, {age}
        </Text>
        <Stack row gap={1}>
          <Icon name="location" size="small" color="onPrimary" />
          <Text variant="small" color="onPrimary">
            {capitalise(describeKm(distanceKm))} away · {likes}
          </Text>
        </Stack>
      </LinearGradient>
      {count > 1 && (
        <View style={[StyleSheet.absoluteFill, styles.halves]}>
          <Touchable
            aria-label="Previous photo"
            style={styles.half}
            onPress={() => setTurns(turns - 1)}
          />
          <Touchable
            aria-label="Following photo"
            style={styles.half}
            onPress={() => setTurns(turns + 1)}
          />
        </View>
      )}
    </View>
  );
};

export default PersonPhotos;

const styles = StyleSheet.create({
  frame: { minHeight: space(100), justifyContent: 'flex-end', backgroundColor: colors.tint },
  caption: { gap: space(1), padding: edge, paddingTop: space(16) },
  dot: {
    width: space(1.5),
    height: space(1.5),
    borderRadius: radii.round,
    opacity: 0.6,
    backgroundColor: colors.onPrimary,
  },
  shownDot: { width: space(5), opacity: 1 },
  halves: { flexDirection: 'row' },
  half: { flex: 1 },
});
