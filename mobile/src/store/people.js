import { weakMapMemoize } from '@reduxjs/toolkit';
import { MAX_PEOPLE_PER_CALL } from '@sevenish/domain/limits';
import { pairIdOf, partnerIn } from '@sevenish/domain/pair';
import DataLoader from 'dataloader';

import { api } from './api';
import { call } from './calls';
import { cardsReceived, othersForgotten, personWent } from './cards';
import { loadDeck } from './discover';
import { dropCopies } from './live';
import { selectUserId } from './session';

const PEOPLE_KEPT = 120;

const fetchCards =
  (personIds) =>
  async (dispatch, getState, { cache }) => {
    const userId = selectUserId(getState());
    const found = await dispatch(call('discover.people', { personIds }));
    const cards = personIds.map((personId) => found.find(({ id }) => id === personId) ?? null);
    if (selectUserId(getState()) !== userId) return cards;

    dispatch(cardsReceived(found));
    personIds.forEach((personId, index) => {
      cache.put('person', personId, cards[index], PEOPLE_KEPT);
      if (cards[index]) return;
      dispatch(personWent(personId));
      dropCopies(cache, ['thread', 'conversation'], pairIdOf(userId, personId));
    });
    return cards;
  };

// The rows of a list each ask for their own person, and one call answers them all.
const loaderFor = weakMapMemoize(
  (dispatch) =>
    new DataLoader((personIds) => dispatch(fetchCards(personIds)), {
      cache: false,
      maxBatchSize: MAX_PEOPLE_PER_CALL,
      batchScheduleFn: (send) => setTimeout(send),
    }),
);

const peopleApi = api.injectEndpoints({
  endpoints: (build) => ({
    person: build.query({ query: (personId) => (dispatch) => loaderFor(dispatch).load(personId) }),
  }),
});

export const { usePersonQuery } = peopleApi;

const askFor = (personId, forceRefetch) =>
  peopleApi.endpoints.person.initiate(personId, { subscribe: false, forceRefetch });

/** A person's card from the phone, or else from the server, which also saves it on the phone. */
export const savedCardOf =
  (personId) =>
  async (dispatch, _, { cache }) =>
    cache.get('person', personId) ?? (await dispatch(askFor(personId, true))).data;

export const restorePeople =
  () =>
  (dispatch, _, { cache }) =>
    dispatch(cardsReceived(cache.all('person')));

/** After a block, a suspension or a deletion. The app is not told whose, so it asks again for everyone. */
export const forgetPeople =
  () =>
  (dispatch, getState, { cache }) => {
    cache.empty(['person', 'invitation', 'proposals', 'meeting', 'deck']);
    const inUse = peopleApi.util.selectCachedArgsForQuery(getState(), 'person');
    dispatch(othersForgotten(inUse));
    const chatPartners = cache
      .all('conversation')
      .map((chat) => partnerIn(chat, selectUserId(getState())));
    new Set([...inUse, ...chatPartners]).forEach((personId) => dispatch(askFor(personId, true)));
    dispatch(loadDeck({ keepsTop: true }));
  };
