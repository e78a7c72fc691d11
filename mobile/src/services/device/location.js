import { SECOND } from '@sevenish/domain/durations';
import { homeGrid } from '@sevenish/domain/geo';
import { Refusal } from '@sevenish/domain/refusal';
import * as Location from 'expo-location';

import { withDeadline } from '../deadline';

const FIX_WITHIN = 10 * SECOND;

const noPosition = (cause) => new Refusal('invalid', `${cause} Pick a neighbourhood instead.`);
const noFix = () => noPosition('We couldn’t find where you are.');

/** The phone's place on the 500 m grid. Its exact position goes no further than this function. */
export const findPosition = async ({ mayAsk }) => {
  const permission = mayAsk
    ? Location.requestForegroundPermissionsAsync
    : Location.getForegroundPermissionsAsync;
  try {
    if (!(await permission()).granted)
      throw noPosition('Sevenish isn’t allowed to use your location.');
    const fix = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      maximumAge: 0,
      // Android's “turn on location” dialog pauses the app, and each return would raise it again.
      mayShowUserSettingsDialog: mayAsk,
    });
    const { coords } = await withDeadline(fix, FIX_WITHIN, noFix);
    return homeGrid.snap({ lat: coords.latitude, lng: coords.longitude });
  } catch (error) {
    throw error instanceof Refusal ? error : noFix();
  }
};
