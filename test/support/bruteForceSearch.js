// The rules of Discover written a second time, on purpose with no code of the product's, and from
// the members' own documents: not from listings, ties or the index.

const DAY = 86_400_000;
const SOURCES = ['users', 'profiles', 'photos', 'plans', 'blocks', 'invitations', 'skips'];

const metresBetween = (a, b) => {
  const radians = (degrees) => (degrees * Math.PI) / 180;
  const hav = (degrees) => Math.sin(radians(degrees) / 2) ** 2;
  const h =
    hav(b.lat - a.lat) + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * hav(b.lng - a.lng);
  return Math.round(2 * 6_371_000 * Math.atan2(Math.sqrt(h), Math.sqrt(1 - h)));
};

/** Reads a whole world, and returns a search that gives names in order, or nothing for a deleted viewer. */
export const bruteForceSearch = async (world) => {
  const now = world.clock.now();
  const [users, profiles, photos, plans, blocks, invitations, skips] = await Promise.all(
    SOURCES.map((name) => world.readAll(name)),
  );
  const asNumber = (date) => Number(date.replaceAll('-', ''));
  const today = asNumber(new Date(now).toLocaleDateString('sv', { timeZone: 'America/Chicago' }));

  const people = users
    .filter(({ status }) => status === 'active')
    .map((user) => ({
      ...profiles.find(({ id }) => id === user.id),
      age: Math.floor((today - asNumber(user.birthDate)) / 10_000),
      isPremium: user.premiumUntil > now,
    }));

  const isShown = (person, planKind) =>
    person.visible &&
    photos.some(({ userId, status }) => userId === person.id && status === 'approved') &&
    plans
      .filter(({ userId, templateId }) => userId === person.id && (templateId || person.isPremium))
      .some(({ templateId }) => !planKind || planKind === (templateId ?? 'custom'));

  const hasInvited = (from, to, isInForce) =>
    invitations.some(
      (one) => one.fromUserId === from.id && one.toUserId === to.id && isInForce(one),
    );
  const isPending = ({ status, expiresAt }) => status === 'pending' && now < expiresAt;
  const isJustDeclined = ({ status, updatedAt }) =>
    status === 'declined' && now < updatedAt + 7 * DAY;

  const isOpenTo = (one, other) =>
    (one.seeking.length === 0 || one.seeking.includes(other.gender)) &&
    other.age >= (one.minAge ?? 18) &&
    other.age <= (one.maxAge ?? 200) &&
    !blocks.some(({ blockerId, blockedId }) => blockerId === one.id && blockedId === other.id) &&
    !hasInvited(one, other, isPending);

  return (viewerId, { radiusKm, planKind }) => {
    const viewer = people.find(({ id }) => id === viewerId);
    if (!viewer) return undefined;
    const skipped = skips.find(({ id }) => id === viewerId)?.people ?? {};

    return people
      .filter((person) => person !== viewer && isShown(person, planKind))
      .filter((person) => isOpenTo(viewer, person) && isOpenTo(person, viewer))
      .filter((person) => !hasInvited(viewer, person, isJustDeclined))
      .map((person) => ({
        ...person,
        metres: metresBetween(viewer, person),
        skippedAt: skipped[person.id] > now - DAY ? skipped[person.id] : 0,
      }))
      .filter(({ metres }) => metres <= 1000 * Math.min(radiusKm, viewer.isPremium ? 50 : 10))
      .sort(
        (a, b) =>
          a.skippedAt - b.skippedAt ||
          a.metres - b.metres ||
          b.lastActiveAt - a.lastActiveAt ||
          (a.id < b.id ? -1 : 1),
      )
      .map(({ displayName }) => displayName);
  };
};
