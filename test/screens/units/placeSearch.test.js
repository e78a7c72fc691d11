import {
  hasSearchWords,
  searchNeighbourhoods,
  searchPlaces,
} from '@sevenish/mobile/src/components/places/search';

describe('searching', () => {
  it.each([
    ['LINCOLN PARK', 'Lincoln Park'],
    ['park, lincoln', 'Lincoln Park'],
    ['lincon park', 'Lincoln Park'],
    ['lincoln prak', 'Lincoln Park'],
    ['Pílsen', 'Pilsen'],
    ['wick', 'Wicker Park'],
    ['rivernorth', 'River North'],
  ])('for “%s” finds the neighbourhood %s first', (typed, name) =>
    expect(searchNeighbourhoods(typed)[0].name).toBe(name),
  );

  it.each([
    ["andy's", 'Andy’s Jazz Club'],
    ['jazz andys', 'Andy’s Jazz Club'],
    ['3 arts café', '3 Arts Club Cafe'],
    ['quimbies bookstore', 'Quimby’s Bookstore'],
  ])('for “%s” finds the place %s first', (typed, name) =>
    expect(searchPlaces(typed)[0].name).toBe(name),
  );

  it('for “cafe” finds coffee places whatever their names, with or without the accent', () => {
    const unnamed = searchPlaces('cafe').filter(({ name }) => !/caf[eé]/i.test(name));
    expect(unnamed).not.toHaveLength(0);
    expect(unnamed.filter(({ kinds }) => !kinds.includes('coffee'))).toEqual([]);
    expect(searchPlaces('café')).toEqual(searchPlaces('cafe'));
  });

  it('for nonsense finds nothing, and punctuation alone is no search', () => {
    expect(searchPlaces('zzqqxxkk')).toEqual([]);
    expect(hasSearchWords(' .*(’ ')).toBe(false);
  });
});
