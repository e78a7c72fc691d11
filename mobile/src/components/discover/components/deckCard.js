import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { edge, space } from '../../../theme';
import PersonDetails from '../../people/components/personDetails';
import PersonPhotos from '../../people/components/personPhotos';
import PersonMenuButton from '../../safety/components/personMenuButton';
import Card from '../../ui/card';
import { useOnChange } from '../../ui/hooks/useOnChange';

// Two plans and the top of what follows, which shows that the card scrolls.
const ROOM_FOR_PLANS = space(41);

/** One card that takes each person in turn, which is quicker than building a card for each. */
const DeckCard = ({ card, height, onPickPlan }) => {
  const scroller = useRef(null);
  useOnChange(card.id, () => scroller.current.scrollTo({ y: 0, animated: false }));

  return (
    <Card isBare fill>
      <ScrollView ref={scroller} showsVerticalScrollIndicator={false} style={styles.scroller}>
        <PersonPhotos
          person={card}
          style={{ minHeight: Math.max(height - ROOM_FOR_PLANS, height * 0.7) }}
        />
        <PersonDetails person={card} onPickPlan={onPickPlan} />
      </ScrollView>
      <View style={styles.menu}>
        <PersonMenuButton personId={card.id} ground="card" />
      </View>
    </Card>
  );
};

export default DeckCard;

const styles = StyleSheet.create({
  // On the web, leaves sideways drags to the swipe.
  scroller: { touchAction: 'pan-y' },
  menu: { position: 'absolute', top: edge, right: edge },
});
