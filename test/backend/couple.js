import { randomUUID } from 'node:crypto';

import { DAY } from '@sevenish/domain/durations';

import { createWorld, START } from '../support/world.js';

export const FRIDAY = START + 4 * DAY;
export const SATURDAY = START + 5 * DAY;

/** A world with Ana and Ben in it. `news` lists the kinds of push that a member has been sent. */
export const couple = async ({ ana: anas, ben: bens, ...overrides } = {}) => {
  const world = createWorld(overrides);
  return {
    world,
    ana: await world.member('Ana', anas),
    ben: await world.member('Ben', bens),
    news: (member) => world.pushesTo(member).map(({ type }) => type),
  };
};

export const cardOf = async (person, viewer) =>
  (await viewer.call('discover.people', { personIds: [person.id] }))[0];

/** @returns What an answer to it has to name. */
export const askToMove = async (member, { meetingId }, slots, requestId = randomUUID()) => {
  await member.call('meetings.reschedule', { meetingId, requestId, slots });
  return { meetingId, proposalId: requestId };
};
