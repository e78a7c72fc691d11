import { defineCollection } from './collection.js';

/** An empty document, under the keyed hash of the contact of an account deleted while suspended. */
export default defineCollection('bans');
