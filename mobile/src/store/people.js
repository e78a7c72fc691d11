import { weakMapMemoize } from '@reduxjs/toolkit';
import { MAX_PEOPLE_PER_CALL } from '@sevenish/domain/limits';
import DataLoader from 'dataloader';

import { api } from './api';
import { call } from './calls';
import { loadDeck } from './discover';
import { selectUserId } from './session';

const PEOPLE_KEPT = 120;
const FRESH_FOR_SECONDS = 300;

// The rows of a list each ask for their own person, and one call answers them all.
const loaderFor = weakMapMemoize(
  (dispatch) =>
    new DataLoader(
      async (personIds) => {
        const cards = await dispatch(call('discover.people', { personIds }));
        return personIds.map((personId) => cards.find(({ id }) => id === personId) ?? null);
      },
      {
        cache: false,
        maxBatchSize: MAX_PEOPLE_PER_CALL,
        batchScheduleFn: (send) => setTimeout(send),
      },
    ),
);

const peopleApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** A public card, or null for someone who has gone. */
    person: build.query({
      query:
        (personId) =>
        async (dispatch, getState, { cache }) => {
          const userId = selectUserId(getState());
          const card = await loaderFor(dispatch).load(personId);
          if (selectUserId(getState()) === userId) cache.put('person', personId, card, PEOPLE_KEPT);
          return card;
        },
      providesTags: ['People'],
      keepUnusedDataFor: FRESH_FOR_SECONDS,
    }),
  }),
});

export const { usePersonQuery } = peopleApi;

export const fetchPerson = (personId) => async (dispatch) =>
  (await dispatch(peopleApi.endpoints.person.initiate(personId, { subscribe: false }))).data;

export const saveAhead =
  (personIds) =>
  (dispatch, _, { cache }) =>
    personIds
      .filter((id) => id && !cache.get('person', id))
      .forEach((id) => dispatch(fetchPerson(id)));

/** What the phone already knows of a person, to show until the server has answered. */
export const recallPerson =
  (personId) =>
  (_, getState, { cache }) =>
    getState().deck.cards.find(({ id }) => id === personId) ?? cache.get('person', personId);

/** After a block, a suspension or a deletion. The app is not told whose, so it forgets everyone. */
export const forgetPeople =
  () =>
  (dispatch, _, { cache }) => {
    cache.empty(['person', 'thread', 'conversation', 'invitation', 'proposals', 'meeting', 'deck']);
    dispatch(api.util.invalidateTags(['People']));
    dispatch(loadDeck());
  };
