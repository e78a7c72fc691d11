import { holds } from '@sevenish/backend/app/models/regionBoxes.js';
import { RegionEntry } from '@sevenish/backend/app/models/regionEntry.js';
import regions from '@sevenish/backend/app/models/regions.js';

const textOf = (entry) => entry.bytes.toString('hex');

/** Each way in which the Discover index differs from the listings, in words. None when it is sound. */
export const indexFaults = async (world) => {
  const context = world.context();
  const directory = await regions.list(context);
  const ids = directory.map(({ id }) => id);
  const listed = (await world.readAll('listings')).map(RegionEntry.of).filter(Boolean);
  const unmatched = new Map(listed.map((entry) => [textOf(entry), entry]));

  const wrong = (await regions.getMany(context, ids)).flatMap((stored, place) =>
    RegionEntry.unpack(stored).filter(
      (entry) => !holds(directory[place], entry) || !unmatched.delete(textOf(entry)),
    ),
  );
  const strays = (await regions.idsOf(context, (all) => all)).filter((id) => !ids.includes(id));
  return [
    ...wrong.map(({ id }) => `${id} has a wrong entry`),
    ...[...unmatched.values()].map(({ id }) => `${id} is missing`),
    ...strays.map((id) => `region ${id} is not in the directory`),
  ];
};
