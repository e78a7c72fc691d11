import { SECOND } from '@sevenish/domain/durations';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { api } from './api';
import { tick } from './clock';
import { connectionChanged, selectIsAwake } from './connection';
import { restoreDeck } from './discover';
import { closeOutbox, flushOutbox, switchOutbox } from './outbox';
import { restorePeople } from './people';
import { selectUserId, sessionChanged } from './session';

const PULSE_EVERY = 15 * SECOND;

const enter =
  (userId) =>
  (dispatch, getState, { storage }) => {
    if (selectUserId(getState()) === userId) return;
    storage.belongTo(userId);
    dispatch(sessionChanged(userId));
    dispatch(api.util.resetApiState());
    dispatch(restorePeople());
    dispatch(restoreDeck());
    dispatch(switchOutbox());
    dispatch(pulse());
  };

const pulse = () => (dispatch) => {
  dispatch(tick());
  dispatch(flushOutbox());
};

const deviceChanged =
  (change) =>
  (dispatch, getState, { database }) => {
    const wasAwake = selectIsAwake(getState());
    dispatch(connectionChanged(change));
    if (wasAwake || !selectIsAwake(getState())) return;
    dispatch(api.internalActions.onOnline());
    database.reconnect().then(() => dispatch(pulse()));
  };

/** Ties the store to the session, the network and the time. Returns what unties it. */
export const startApp =
  () =>
  (dispatch, _, { storage, server, reportCrash }) => {
    const session = storage
      .load()
      .catch(reportCrash)
      .then((lastUserId) => {
        // Auth asks the network before it names the user, and the saved screens need not wait for that.
        if (lastUserId) dispatch(enter(lastUserId));
        return server.onSessionChange((userId) => dispatch(enter(userId)));
      });

    const onNetwork = ({ isConnected }) =>
      dispatch(deviceChanged({ isOnline: isConnected !== false }));
    getNetworkStateAsync().then(onNetwork);
    const subscriptions = [
      addNetworkStateListener(onNetwork),
      AppState.addEventListener('change', (state) =>
        dispatch(deviceChanged({ isInFront: state !== 'background' })),
      ),
    ];
    const timer = setInterval(() => dispatch(pulse()), PULSE_EVERY);

    return () => {
      clearInterval(timer);
      subscriptions.forEach((subscription) => subscription.remove());
      session.then((stop) => stop());
      dispatch(closeOutbox());
      dispatch(api.util.resetApiState());
    };
  };
