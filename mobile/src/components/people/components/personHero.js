import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import PersonPhotos from './personPhotos';
import { edge } from '../../../theme';
import PersonMenuButton from '../../safety/components/personMenuButton';
import BackButton from '../../ui/backButton';

/** The large photo at the top of a screen, with Back and the person's menu on it. */
const PersonHero = ({ person, style }) => {
  const top = useSafeAreaInsets().top + edge;
  return (
    <>
      <View style={[styles.corner, { top, left: edge }]}>
        <BackButton ground="card" />
      </View>
      <View style={[styles.corner, { top, right: edge }]}>
        <PersonMenuButton personId={person.id} ground="card" />
      </View>
      <PersonPhotos person={person} style={style} />
    </>
  );
};

export default PersonHero;

const styles = StyleSheet.create({
  corner: { position: 'absolute', zIndex: 1 },
});
