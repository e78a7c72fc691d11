import { defineCollection } from './collection.js';

/**
 * All that the server needs to show, match or invite a member, in one document that no app can read.
 * It repeats their user, profile, approved photos and plans; only `updateListing` writes it.
 */
export default defineCollection('listings');
