import { action, api } from './api';
import { requireOnline } from './calls';
import { live, shownTo } from './live';
import { THREAD_PAGE, withEarlier, withLatest } from './thread';

const CHATS_KEPT = 20;

const latestIn = (conversationId) => ({
  collection: `conversations/${conversationId}/messages`,
  orderBy: ['sentAt', 'desc'],
  limit: THREAD_PAGE,
});

export const changeThread = (conversationId, change) =>
  api.util.updateQueryData('thread', conversationId, change);

export const {
  useConversationsQuery,
  useConversationQuery,
  useThreadQuery,
  useLoadEarlierMutation,
  useOpenChatMutation,
  useMarkChatReadMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    conversations: build.query(
      live((userId, { limit }) => ({
        collection: 'conversations',
        where: [shownTo(userId), ['updatedAt', '>', 0]],
        orderBy: ['updatedAt', 'desc'],
        limit,
      })),
    ),
    conversation: build.query(
      live((_, id) => ({ document: `conversations/${id}` }), { room: CHATS_KEPT }),
    ),
    thread: build.query(live((_, id) => latestIn(id), { room: CHATS_KEPT, merge: withLatest })),

    loadEarlier: build.mutation({
      query:
        ({ conversationId, before }) =>
        async (dispatch, getState, { database }) => {
          requireOnline(getState());
          const where = [['sentAt', '<=', new Date(Math.ceil(before))]];
          const earlier = await database.read({ ...latestIn(conversationId), where });
          dispatch(changeThread(conversationId, (thread) => withEarlier(thread, earlier)));
        },
    }),
    openChat: build.mutation(action('chats.open')),
    markChatRead: build.mutation(action('chats.markRead')),
  }),
});

export const recallDraft =
  (conversationId) =>
  (_dispatch, _getState, { storage }) =>
    storage.get(`draft/${conversationId}`) ?? '';

export const keepDraft =
  (conversationId, text) =>
  (_dispatch, _getState, { storage }) =>
    text
      ? storage.set(`draft/${conversationId}`, text)
      : storage.remove([`draft/${conversationId}`]);

export const retryClosedChats =
  () =>
  (_dispatch, _getState, { database }) =>
    database.retryHidden();
