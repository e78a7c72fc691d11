import { defineCollection } from './collection.js';

/** `{ kind, input, dueAt }`: work that has been promised and must happen even if a process dies. */
export default defineCollection('chores');
