import { haversineKm } from '@sevenish/domain/geo';
import neighbourhoods from '@sevenish/domain/metro/neighbourhoods';
import places from '@sevenish/domain/metro/places';
import { planKind } from '@sevenish/domain/plans';
import MiniSearch from 'minisearch';

/** What people call the places of a plan, beside the plan's own title. */
const PLACE_WORDS = {
  coffee: 'cafe tea shop',
  film: 'cinema movie movies theater',
  walk: 'park',
  drinks: 'bar pub cocktails beer wine',
  dinner: 'restaurant food',
  brunch: 'breakfast restaurant',
  museum: 'gallery',
  music: 'concert gig',
  comedy: 'improv standup',
  books: 'bookstore books',
  dessert: 'sweets',
};

const fold = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}'’‘`]/gu, '')
    .toLowerCase();
const wordsOf = (text) =>
  fold(text)
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word && !['the', 'and'].includes(word));

// Two letters swapped count as two edits, and are still one typo.
const typosAllowed = (word) => (word.length > 4 ? 2 : Number(word.length > 2));

const createSearch = (items, describe) => {
  let index;
  return (typed) => {
    if (!index) {
      index = new MiniSearch({ fields: ['name', 'joinedName', 'about'], tokenize: wordsOf });
      index.addAll(
        items.map((item, id) => ({
          id,
          name: item.name,
          joinedName: wordsOf(item.name).join(''),
          about: describe(item),
        })),
      );
    }
    const find = (text, fuzzy) =>
      index.search(text, { prefix: true, fuzzy, combineWith: 'AND', boost: { name: 3 } });
    // Near misses are offered only when nothing matches as typed, or as one word ("lake view").
    const attempts = [[typed], [wordsOf(typed).join('')], [typed, typosAllowed], [typed, 2]];
    const found = attempts.reduce(
      (best, attempt) => (best.length > 0 ? best : find(...attempt)),
      [],
    );
    return found.map(({ id }) => items[id]);
  };
};

export const hasSearchWords = (typed) => wordsOf(typed).length > 0;

export const searchPlaces = createSearch(places, ({ area, kinds }) =>
  [area, ...kinds.flatMap((kind) => [planKind(kind).title, PLACE_WORDS[kind]])].join(' '),
);

export const searchNeighbourhoods = createSearch(neighbourhoods, () => '');

export const nearestFirst = (points, origin) =>
  [...points].sort((one, other) => haversineKm(origin, one) - haversineKm(origin, other));

export const nearestNeighbourhood = (point) => nearestFirst(neighbourhoods, point)[0];
