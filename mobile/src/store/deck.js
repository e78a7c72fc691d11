import { createSlice } from '@reduxjs/toolkit';
import { DISCOVER } from '@sevenish/domain/limits';

import { sessionChanged } from './session';

/**
 * Discover's cards, top first. A card that is passed goes to the back with `isPassed`, which is
 * where the server would put it too, so Next never waits and works with no connection.
 */
const initialState = {
  filters: { radiusKm: DISCOVER.freeRadiusKm, planKind: null },
  cards: [],
  hasMore: true,
  loadedAt: 0,
  failure: null,
  /** Those whose skip has yet to reach the server. */
  unsavedSkips: [],
  /** The search in flight, with those who were passed or removed without its knowing. */
  request: null,
};

export const unpassed = (cards) => cards.filter(({ isPassed }) => !isPassed);

export const deckSlice = createSlice({
  name: 'deck',
  initialState,
  reducers: {
    deckRestored: (deck, { payload }) => ({ ...deck, ...payload }),

    filtersChanged: (deck, { payload }) => ({
      ...initialState,
      filters: { ...deck.filters, ...payload },
      unsavedSkips: deck.unsavedSkips,
    }),

    searchStarted: (deck, { payload: id }) => ({
      ...deck,
      failure: null,
      request: { id, handled: [...deck.unsavedSkips] },
    }),

    searchAnswered: (deck, { payload: { cards, hasMore, isRefill, keepsTop, now } }) => {
      const arrived = cards.filter(({ id }) => !deck.request.handled.includes(id));
      const isTop = ({ id }) => id === deck.cards[0]?.id;
      if (keepsTop) arrived.sort((one, other) => isTop(other) - isTop(one));
      const passed = deck.cards.filter(({ id, isPassed }) => {
        const isStillKnown = isRefill || deck.request.handled.includes(id);
        return isPassed && isStillKnown && !arrived.some((card) => card.id === id);
      });
      deck.cards = [
        ...(isRefill ? unpassed(deck.cards) : []),
        ...arrived,
        ...passed.slice(-2 * DISCOVER.pageSize),
      ];
      Object.assign(deck, { hasMore, request: null, loadedAt: isRefill ? deck.loadedAt : now });
    },

    searchFailed: (deck, { payload: failure }) => ({ ...deck, failure, request: null }),

    cardPassed: (deck, { payload: personId }) => {
      const index = deck.cards.findIndex(({ id }) => id === personId);
      if (index >= 0)
        deck.cards.push({ ...deck.cards.splice(index, 1)[0], isPassed: true, wasSkipped: true });
      deck.unsavedSkips = [...new Set([...deck.unsavedSkips, personId])];
      deck.request?.handled.push(personId);
    },

    skipSettled: (deck, { payload: personId }) => {
      deck.unsavedSkips = deck.unsavedSkips.filter((id) => id !== personId);
    },

    cardRemoved: (deck, { payload: personId }) => {
      deck.cards = deck.cards.filter(({ id }) => id !== personId);
      deck.request?.handled.push(personId);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionChanged, () => initialState),
});

export const selectDeck = deckSlice.selectSlice;
