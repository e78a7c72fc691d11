import * as z from 'zod';

export const personInput = z.strictObject({ personId: z.uuid() });

/** The same for both people. It is also the id of their one conversation. */
export const pairIdOf = (...userIds) => userIds.sort().join('_');

export const userIdsOf = (pairId) => pairId.split('_');

export const partnerIn = ({ userIds }, userId) => userIds.find((id) => id !== userId);
