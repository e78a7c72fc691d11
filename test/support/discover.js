/** One page of Discover, as wide as the viewer may look unless `input` says otherwise. */
export const searchAs = (viewer, input) =>
  viewer.call('discover.search', { radiusKm: 50, planKind: null, except: [], ...input });

/** Every card, paged as the app does it. */
export const allCardsFor = async (viewer, input) => {
  const held = [];
  for (;;) {
    const except = held.map(({ id }) => id);
    const { cards, hasMore } = await searchAs(viewer, { ...input, except });
    held.push(...cards);
    if (!hasMore) return held;
  }
};

export const namesSeenBy = async (viewer, input) =>
  (await allCardsFor(viewer, input)).map(({ displayName }) => displayName);

/** Writes a skip as the app does. */
export const skip = (world, viewer, { id }, skippedAt = world.clock.now()) =>
  world.firestore
    .doc(`skips/${viewer.id}`)
    .set({ people: { [id]: skippedAt }, skippedUserId: id }, { merge: true });
