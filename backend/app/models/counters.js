import { defineCollection } from './collection.js';

/** `{ userId, count, dueAt }`: the uses of one rate in the window that ends at `dueAt`. */
export default defineCollection('counters');
