import neighbourhoods from '@sevenish/domain/metro/neighbourhoods';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import Text from '../../ui/text';
import { isOnMap, toPixel } from '../projection';

const LABEL_WIDTH = 200;

const MapLabels = () =>
  neighbourhoods.filter(isOnMap).map((neighbourhood) => {
    const { x, y } = toPixel(neighbourhood);
    return (
      <Text
        key={neighbourhood.id}
        variant="strong"
        color="mapInk"
        align="center"
        allowFontScaling={false}
        style={[styles.label, { left: x - LABEL_WIDTH / 2, top: y }]}
      >
        {neighbourhood.name}
      </Text>
    );
  });

export default memo(MapLabels);

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_WIDTH },
});
