import { DISCOVER } from '@sevenish/domain/limits';
import { deckSlice } from '@sevenish/mobile/src/store/deck';
import { sessionChanged } from '@sevenish/mobile/src/store/session';

const {
  cardPassed,
  cardRemoved,
  filtersChanged,
  searchAnswered,
  searchFailed,
  searchStarted,
  skipSettled,
} = deckSlice.actions;

const started = searchStarted('request');
const answered = (ids, isRefill = false) =>
  searchAnswered({ cards: ids.map((id) => ({ id })), hasMore: true, isRefill, now: 1 });
const skipped = (id) => [cardPassed(id), skipSettled(id)];
const deckAfter = (ids, ...actions) =>
  [started, answered(ids), ...actions].reduce(deckSlice.reducer, undefined);
const idsIn = ({ cards }) => cards.map(({ id }) => id);

describe('the deck', () => {
  it('puts a refill after those not yet seen, and before those passed', () => {
    const deck = deckAfter(['ana', 'ben'], ...skipped('ana'), started, answered(['cy'], true));
    expect(idsIn(deck)).toEqual(['ben', 'cy', 'ana']);
  });

  it('holds a passed person once when the server sends them again', () => {
    const deck = deckAfter(['ana', 'ben'], ...skipped('ana'), started, answered(['ana'], true));
    expect(idsIn(deck)).toEqual(['ben', 'ana']);
  });

  it('drops everyone whom a new search no longer finds', () => {
    const deck = deckAfter(['ana', 'ben'], ...skipped('ana'), started, answered(['cy']));
    expect(idsIn(deck)).toEqual(['cy']);
  });

  it('does not undo a pass or a block made while the search was on its way', () => {
    const everyone = ['ana', 'ben', 'cy'];
    const deck = deckAfter(
      everyone,
      started,
      cardPassed('ana'),
      cardRemoved('ben'),
      answered(everyone),
    );
    expect(idsIn(deck)).toEqual(['cy', 'ana']);
  });

  it('does not undo a pass that has yet to reach the server', () => {
    const deck = deckAfter(['ana', 'ben'], cardPassed('ana'), started, answered(['ana', 'ben']));
    expect(idsIn(deck)).toEqual(['ben', 'ana']);
  });

  it('notes the skip of someone who is not in it, and moves no card', () =>
    expect(deckAfter(['ana'], cardPassed('ben'))).toEqual({
      ...deckAfter(['ana']),
      unsavedSkips: ['ben'],
    }));

  it('keeps unsaved skips through a change of filter', () => {
    const filtered = deckSlice.actions.filtersChanged({ planKind: 'film' });
    expect(deckAfter(['ana'], cardPassed('ana'), filtered).unsavedSkips).toEqual(['ana']);
  });

  it('keeps only the latest two pages of passed people', () => {
    const many = Array.from({ length: 3 * DISCOVER.pageSize }, (_, index) => `person ${index}`);
    const deck = deckAfter(many, ...many.flatMap(skipped), started, answered([], true));
    expect(idsIn(deck)).toEqual(many.slice(DISCOVER.pageSize));
  });

  it('outlasts a failed search, but not another filter or another account', () => {
    expect(idsIn(deckAfter(['ana'], started, searchFailed({ reason: 'offline' })))).toEqual([
      'ana',
    ]);
    expect(idsIn(deckAfter(['ana'], filtersChanged({ planKind: 'film' })))).toEqual([]);
    expect(idsIn(deckAfter(['ana'], sessionChanged('someone else')))).toEqual([]);
  });
});
