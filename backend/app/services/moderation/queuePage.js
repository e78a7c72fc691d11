import { PAGE_SIZE } from '@sevenish/domain/limits';
import { Refusal } from '@sevenish/domain/refusal';

import listings from '../../models/listings.js';

export const alreadyDecided = () => new Refusal('conflict', 'This has already been decided.');

/**
 * One page of a moderators' list. `present` turns a record into a row, and is given the names of
 * the members that `memberIdsOf` finds in it.
 */
export const queuePage = async (
  context,
  { collection, narrow, after, isHidden, memberIdsOf, present },
) => {
  const { items, next } = await collection.page(context, narrow, {
    after,
    size: PAGE_SIZE,
    isHidden,
  });
  const members = await listings.getMany(context, [
    ...new Set(items.flatMap(memberIdsOf).filter(Boolean)),
  ]);
  const nameOf = (userId) => members.find((member) => member?.id === userId)?.displayName || null;
  return { items: await Promise.all(items.map((item) => present(item, nameOf))), next };
};
