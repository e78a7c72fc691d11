import { defineCollection } from './collection.js';

/** `{ userId, token, platform, addedAt }`, written by the app, one for each phone. */
export default defineCollection('pushTokens');
