import { createSlice } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import { changeThread } from './chats';
import { selectIsOnline } from './connection';
import { selectUserId } from './session';
import { withDelivered } from './thread';
import { openOutbox } from '../services/outbox';

/** The outbox's messages, for the screens to show. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: { outboxChanged: (_, { payload }) => payload },
});

export const selectOutbox = outboxSlice.selectSlice;

export const selectChatsWithRefusals = (state) => [
  ...new Set(
    selectOutbox(state)
      .filter((message) => message.state === 'refused')
      .map(({ conversationId }) => conversationId),
  ),
];

export const closeOutbox =
  () =>
  (_dispatch, _getState, { outbox }) =>
    outbox?.close();

export const switchOutbox = () => (dispatch, _, services) => {
  dispatch(closeOutbox());
  services.outbox = openOutbox({
    ...services,
    onChange: (messages) => dispatch(outboxSlice.actions.outboxChanged(messages)),
    onDelivered: (message) =>
      dispatch(changeThread(message.conversationId, (thread) => withDelivered(thread, message))),
  });
};

export const flushOutbox =
  () =>
  (_, getState, { outbox }) => {
    if (selectIsOnline(getState())) outbox?.flush();
  };

const enqueue =
  (message) =>
  async (dispatch, _, { outbox }) => {
    await outbox.add(message);
    dispatch(flushOutbox());
  };

export const sendMessage = (conversationId, body) => (dispatch, getState) =>
  dispatch(
    enqueue({ clientId: randomUUID(), conversationId, senderId: selectUserId(getState()), body }),
  );

export const retryMessage = (message) => enqueue({ ...message, state: 'tried' });

export const discardMessage =
  ({ clientId }) =>
  (_dispatch, _getState, { outbox }) =>
    outbox.remove(clientId);
