import { defineCollection } from './collection.js';

/** Under the keyed hash of a contact: `{ codeHash, sentAt, wrongTries, lockedUntil, dueAt }`. */
export default defineCollection('codes');
