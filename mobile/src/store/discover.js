import { nanoid } from '@reduxjs/toolkit';

import { call, toFailure } from './calls';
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
    if (!saved) return;
    dispatch(deckRestored(saved));
    dispatch(cardsReceived(saved.cards));
    saved.unsavedSkips.forEach((personId) => dispatch(sendSkip(personId)));
  };

const saveDeck =
  () =>
  (_, getState, { cache }) => {
    const { filters, cards, hasMore, unsavedSkips } = selectDeck(getState());
    cache.put('deck', 'last', { filters, cards, hasMore, unsavedSkips });
  };

const search =
  ({ isRefill, keepsTop }) =>
  async (dispatch, getState, services) => {
    const { filters, cards, unsavedSkips } = selectDeck(getState());
    const except = [...unsavedSkips, ...(isRefill ? unpassed(cards).map(({ id }) => id) : [])];
    const requestId = dispatch(searchStarted(nanoid())).payload;
    const isLatest = () => selectDeck(getState()).request?.id === requestId;

    try {
      const answer = await dispatch(call('discover.search', { ...filters, except }));
      if (!isLatest()) return;
      dispatch(cardsReceived(answer.cards));
      dispatch(searchAnswered({ ...answer, isRefill, keepsTop, now: dispatch(readClock()) }));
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

/** `keepsTop` leaves the card that is being read in place, unless it may no longer be shown. */
export const loadDeck = ({ keepsTop = false } = {}) => search({ isRefill: false, keepsTop });

/** If the search fails, the cards and filters go back to what they were. */
export const filterDeck = (change) => async (dispatch, getState) => {
  const { filters, cards, hasMore } = selectDeck(getState());
  dispatch(filtersChanged(change));
  await dispatch(loadDeck());

  const { failure } = selectDeck(getState());
  if (!failure) return;
  dispatch(deckRestored({ filters, cards, hasMore }));
  throw failure;
};

const sendSkip =
  (personId) =>
  async (dispatch, getState, { database }) => {
    const skip = { people: { [personId]: dispatch(readClock()) }, skippedUserId: personId };
    // A skip that is refused only brings the card back early.
    await database.merge(`skips/${selectUserId(getState())}`, skip).catch(() => {});
    dispatch(skipSettled(personId));
    dispatch(saveDeck());
  };

export const passCard = (personId) => (dispatch) => {
  dispatch(cardPassed(personId));
  dispatch(sendSkip(personId));
  dispatch(afterChange());
};

export const removeCard = (personId) => (dispatch) => {
  dispatch(cardRemoved(personId));
  dispatch(afterChange());
};
