import { randomUUID } from 'node:crypto';

import { DAY } from '@sevenish/domain/durations';

import { START } from './world.js';

export const inDays = (days) => START + days * DAY;

export const block = (member, { id }) => member.call('safety.block', { personId: id });
export const unblock = (member, { id }) => member.call('safety.unblock', { personId: id });
export const openChat = (member, { id }) => member.call('chats.open', { personId: id });
export const leave = (member) => member.call('account.delete', { confirmation: 'DELETE' });
export const lift = (moderator, { id }) => moderator.call('moderation.lift', { personId: id });
export const suspend = (moderator, { id }) =>
  moderator.call('moderation.suspend', { personId: id, reason: 'harassment' });

/** @returns The report's id. */
export const report = async (member, { id }, details) => {
  const requestId = randomUUID();
  const blank = { reason: 'other', text: '', alsoBlock: false };
  await member.call('safety.report', { requestId, personId: id, ...blank, ...details });
  return requestId;
};

export const namesFoundBy = async (member) => {
  const search = { radiusKm: 10, planKind: null, except: [] };
  const { cards } = await member.call('discover.search', search);
  return cards.map(({ displayName }) => displayName).sort();
};

/** A moderator who is in nobody's Discover. */
export const addModerator = (world, name = 'Morgan') =>
  world.member(name, { role: 'moderator', visible: false });

/** The same member, calling into a copy of their world. */
export const within = (world, member) => ({
  ...member,
  call: (name, input) => world.call(member, name, input),
});

/** "done", or the reason for the refusal. A fault is thrown. */
export const outcomeOf = (call) =>
  call.then(
    () => 'done',
    (error) => error.details?.reason ?? Promise.reject(error),
  );
