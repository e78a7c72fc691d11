import { defineCollection } from './collection.js';

/**
 * @typedef {object} Conversation
 * @property {string} id The pair's id.
 * @property {string[]} userIds
 * @property {string[]} visibleTo Both people, or nobody while it is closed.
 * @property {?('block' | 'suspension' | 'deletion')} closedFor
 * @property {string} openedBy
 * @property {?string} invitationId The accepted invitation that connects the two.
 * @property {?{ senderId: string, body: string, sentAt: number }} lastMessage
 * @property {Record<string, number>} unread
 * @property {number} clearedAt The app shows only what was sent after this.
 * @property {number} createdAt
 * @property {number} updatedAt 0 keeps it out of both lists until someone writes.
 */
export default defineCollection('conversations');
