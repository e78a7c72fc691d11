import { INVITATION } from '@sevenish/domain/limits';
import { metroDays } from '@sevenish/domain/metroTime';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, space } from '../../../theme';
import Strip from '../../ui/strip';
import Text from '../../ui/text';
import Touchable from '../../ui/touchable';

const WEEK = 7;

const captionOf = (day, isToday) => {
  if (isToday) return 'Today';
  return day.day === 1 ? day.monthShort : day.weekdayShort;
};

/** The days that can be proposed, in one row, or with `isCalendar` a week to a row. */
const DayPicker = ({ now, date, markedDates, isCalendar, onChange }) => {
  const days = metroDays(now, INVITATION.maxDaysAhead + 1);

  const buttons = days.map((day, index) => {
    const isoDate = day.toISODate();
    const isOn = isoDate === date;
    return (
      <Touchable
        key={isoDate}
        role="radio"
        aria-checked={isOn}
        aria-label={`${day.weekdayLong}, ${day.monthLong} ${day.day}`}
        onPress={() => onChange(isoDate)}
        style={isCalendar ? styles.gridCell : styles.stripCell}
      >
        <View
          style={[styles.day, markedDates.includes(isoDate) && styles.marked, isOn && styles.on]}
        >
          <Text
            variant="caption"
            color={isOn ? 'onPrimary' : 'ink'}
            maxFontSizeMultiplier={isCalendar ? 1 : 2}
          >
            {captionOf(day, index === 0)}
          </Text>
          <Text
            variant="strong"
            color={isOn ? 'onPrimary' : 'ink'}
            maxFontSizeMultiplier={isCalendar ? 1.4 : 2}
          >
            {day.day}
          </Text>
        </View>
      </Touchable>
    );
  });

  if (!isCalendar)
    return (
      <Strip role="radiogroup" aria-label="Day">
        {buttons}
      </Strip>
    );
  return (
    <View role="radiogroup" aria-label="Day" style={styles.grid}>
      <View style={{ width: `${(days[0].weekday % WEEK) * 14.28}%` }} />
      {buttons}
    </View>
  );
};

export default DayPicker;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space(3) },
  gridCell: { width: '14.28%', padding: space(0.5) },
  stripCell: { minWidth: sizes.control },
  day: {
    alignItems: 'center',
    paddingVertical: space(2),
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.border,
  },
  marked: { borderColor: colors.primary, backgroundColor: colors.tintFaint },
  on: { borderColor: colors.primary, backgroundColor: colors.primary },
});
