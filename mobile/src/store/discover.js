import { nanoid } from '@reduxjs/toolkit';

import { call, requireOnline, toFailure } from './calls';
import { cardsReceived } from './cards';
import { readClock } from './clock';
import { deckSlice, selectDeck, unpassed } from './deck';
import { selectUserId } from './session';

const REFILL_AT = 6;

const {
  deckRestored,
  filtersChanged,
  searchStarted,
  searchAnswered,
  searchFailed,
  cardPassed,
  skipSettled,
  cardRemoved,
} = deckSlice.actions;

export const restoreDeck =
  () =>
  (dispatch, _, { cache }) => {
    const saved = cache.get('deck', 'last');
    dispatch(deckRestored(saved));
    dispatch(cardsReceived(saved?.cards ?? []));
  };

const saveDeck =
  () =>
  (_, getState, { cache }) => {
    const { filters, cards, hasMore } = selectDeck(getState());
    cache.put('deck', 'last', { filters, cards, hasMore });
  };

const search =
  ({ isRefill }) =>
  async (dispatch, getState, services) => {
    const { filters, cards, unsavedSkips } = selectDeck(getState());
    const except = [...unsavedSkips, ...(isRefill ? unpassed(cards).map(({ id }) => id) : [])];
    const requestId = dispatch(searchStarted(nanoid())).payload;
    const isLatest = () => selectDeck(getState()).request?.id === requestId;

    try {
      const answer = await dispatch(call('discover.search', { ...filters, except }));
      if (!isLatest()) return;
      dispatch(cardsReceived(answer.cards));
      dispatch(searchAnswered({ ...answer, isRefill, now: dispatch(readClock()) }));
      dispatch(afterChange());
    } catch (error) {
      if (isLatest()) dispatch(searchFailed(toFailure(error, services)));
    }
  };

const afterChange = () => (dispatch, getState) => {
  dispatch(saveDeck());
  const { cards, hasMore, request } = selectDeck(getState());
  if (hasMore && !request && unpassed(cards).length <= REFILL_AT)
    dispatch(search({ isRefill: true }));
};

export const loadDeck = () => search({ isRefill: false });

/** Refused offline, where it would swap the saved cards for none. */
export const filterDeck = (filters) => async (dispatch, getState) => {
  requireOnline(getState());
  dispatch(filtersChanged(filters));
  dispatch(loadDeck());
};

export const passCard =
  (personId) =>
  (dispatch, getState, { database }) => {
    const skip = { people: { [personId]: dispatch(readClock()) }, skippedUserId: personId };
    const settle = () => dispatch(skipSettled(personId));
    // A skip that is lost only brings the card back early.
    database.merge(`skips/${selectUserId(getState())}`, skip).then(settle, settle);
    dispatch(cardPassed(personId));
    dispatch(afterChange());
  };

export const removeCard = (personId) => (dispatch) => {
  dispatch(cardRemoved(personId));
  dispatch(afterChange());
};
