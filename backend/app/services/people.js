import { ageOn } from '@sevenish/domain/age';
import { isOnShow } from '@sevenish/domain/discover';
import { haversineKm, wholeKm } from '@sevenish/domain/geo';
import { metroDate } from '@sevenish/domain/metroTime';
import { pairIdOf } from '@sevenish/domain/pair';
import { openPlansOf } from '@sevenish/domain/plans';
import { areCompatible } from '@sevenish/domain/preferences';
import { personGone } from '@sevenish/domain/refusal';

import { having } from '../models/collection.js';
import conversations from '../models/conversations.js';
import invitations from '../models/invitations.js';
import listings from '../models/listings.js';
import ties from '../models/ties.js';
import users from '../models/users.js';

/** The public card: all that one member ever receives about another. */
export const toCards = ({ mediaStore, now }, viewer, people) => {
  const today = metroDate(now);
  return Promise.all(
    people.map(async (listing) => ({
      id: listing.id,
      displayName: listing.displayName,
      age: ageOn(today, listing.birthDate),
      distanceKm: wholeKm(haversineKm(viewer, listing)),
      bio: listing.bio,
      interests: listing.interests,
      plans: openPlansOf(listing, now),
      takesMessages: listing.messagePolicy === 'everyone',
      photoUrls: await Promise.all(
        listing.photos.map(({ storageKey }) => mediaStore.getUrl(storageKey)),
      ),
      avatarUrl: listing.photos[0] ? await mediaStore.getUrl(listing.photos[0].smallKey) : null,
    })),
  );
};

const openChatWith = async (context, personId) => {
  const conversation = await conversations.get(context, pairIdOf(context.caller.id, personId));
  return conversation?.closedFor ? null : conversation;
};

const hasHistoryWith = async (context, personId) => {
  if (await openChatWith(context, personId)) return true;
  const ofPair = having('pairId', pairIdOf(context.caller.id, personId));
  const shown = await invitations.find(context, (query) =>
    ofPair(query).where('visibleTo', 'array-contains', context.caller.id).limit(1),
  );
  return shown.length > 0;
};

/** The caller's listing and ties, and each person's listing, or null where the caller may not see them. */
const lookUp = async (context, personIds) => {
  const { caller } = context;
  const [[viewer, ...found], myTies] = await Promise.all([
    listings.getMany(context, [caller.id, ...personIds]),
    ties.of(context, caller.id),
  ]);
  const people = await Promise.all(
    found.map(async (listing) => {
      if (listing?.standing !== 'member' || listing.id === caller.id) return null;
      if (myTies.isBlocked(listing.id)) return null;
      return isOnShow(listing) || (await hasHistoryWith(context, listing.id)) ? listing : null;
    }),
  );
  return { viewer, myTies, people };
};

export const lookUpPerson = async (context, personId) => {
  const { people, ...mine } = await lookUp(context, [personId]);
  return { ...mine, person: people[0] };
};

/** The same, refused unless the caller may start something new with this person. */
export const approach = async (context, personId) => {
  const { viewer, person, myTies } = await lookUpPerson(context, personId);
  if (!person || !areCompatible(viewer, person, metroDate(context.now))) throw personGone();
  if (!isOnShow(person) && !(await openChatWith(context, personId))?.invitationId)
    throw personGone();
  return { viewer, person, myTies };
};

/** Inside a transaction this also holds off a suspension or a deletion until it ends. */
export const requireActive = async (context, userId) => {
  const user = await users.get(context, userId);
  if (user?.status !== 'active') throw personGone();
};

/** Tells a member's open app to ask again for the people that it shows. */
export const refreshPeopleOf = async (context, userId) => {
  const user = await users.get(context, userId);
  if (user?.status === 'active')
    users.update(context, userId, { peopleRevision: user.peopleRevision + 1 });
};

export const getPeople = async (context, { personIds }) => {
  const { viewer, people } = await lookUp(context, personIds);
  return toCards(context, viewer, people.filter(Boolean));
};
