import { createSlice } from '@reduxjs/toolkit';

import { sessionChanged } from './session';

/** The latest public card of each person that the app has met, or null for one who has gone. */
export const cardsSlice = createSlice({
  name: 'cards',
  initialState: {},
  reducers: {
    cardsReceived: (known, { payload: cards }) => {
      for (const card of cards) known[card.id] = card;
    },
    personWent: (known, { payload: personId }) => ({ ...known, [personId]: null }),
    othersForgotten: (known, { payload: keptIds }) =>
      Object.fromEntries(Object.entries(known).filter(([id]) => keptIds.includes(id))),
  },
  extraReducers: (builder) => builder.addCase(sessionChanged, () => ({})),
  selectors: { selectCard: (known, personId) => known[personId] },
});

export const { cardsReceived, personWent, othersForgotten } = cardsSlice.actions;
export const { selectCard } = cardsSlice.selectors;
