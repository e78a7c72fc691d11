import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { api } from './api';
import { cardsSlice } from './cards';
import { clockSlice } from './clock';
import { connectionSlice } from './connection';
import { deckSlice } from './deck';
import { outboxSlice } from './outbox';
import { sessionSlice } from './session';
import { uploadsSlice } from './uploads';

export const createStore = (services) =>
  configureStore({
    reducer: combineSlices(
      api,
      sessionSlice,
      connectionSlice,
      clockSlice,
      deckSlice,
      cardsSlice,
      outboxSlice,
      uploadsSlice,
      {
        operator: () => services.operator,
      },
    ),
    middleware: (defaults) =>
      // `outbox` is the signed-in account's, and is replaced with each session.
      defaults({
        thunk: { extraArgument: { ...services, outbox: null } },
        immutableCheck: false,
      }).concat(api.middleware),
    devTools: false,
  });
