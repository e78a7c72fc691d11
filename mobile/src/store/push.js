import { selectIsConnected } from './connection';
import { ownedBy } from './live';
import { selectUserId } from './session';

const TOKEN_KEY = 'pushToken';

const recordsOf = (database, userId, token) =>
  database.read({ collection: 'pushTokens', where: [ownedBy(userId), ['token', '==', token]] });

/** A failure costs only pushes, and the next opening tries again, so it is not shown. */
export const registerThisPhone =
  ({ mayAsk }) =>
  (_, getState, { push, database, storage }) => {
    const userId = selectUserId(getState());
    const register = async () => {
      const device = await push.register({ mayAsk });
      if (!device) return;
      await storage.set(TOKEN_KEY, device.token);
      const known = await recordsOf(database, userId, device.token);
      if (known.length === 0) await database.add('pushTokens', { userId, ...device }, 'addedAt');
    };
    return register().catch(() => {});
  };

/** With no connection the record stays behind, but the phone still gives up its token. */
export const forgetThisPhone =
  () =>
  async (_, getState, { push, database, storage }) => {
    const token = storage.get(TOKEN_KEY);
    if (!token) return;
    const removeRecords = async () => {
      const records = await recordsOf(database, selectUserId(getState()), token);
      await Promise.all(records.map(({ id }) => database.remove(`pushTokens/${id}`)));
    };
    await Promise.allSettled([push.unregister(), selectIsConnected(getState()) && removeRecords()]);
  };

/** For a mutation after which the member waits for news: the moment to ask for the permission. */
export const thenAskForPush = {
  onQueryStarted: (_, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      () => dispatch(registerThisPhone({ mayAsk: true })),
      () => {},
    ),
};

export const onPushTapped =
  (listener) =>
  (_dispatch, _getState, { push }) =>
    push.onReceive(listener);
