import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { ageOn, birthDateInput, birthDateProblem, isAdultOn } from '@sevenish/domain/age';
import { areCompatible, NO_PREFERENCES, preferencesInput } from '@sevenish/domain/preferences';

import { problemWith } from './fixtures.js';

const TODAY = '2027-01-11';

describe('a birth date', () => {
  it('makes an adult on the 18th birthday and not the day before', () => {
    assert.equal(isAdultOn(TODAY, '2009-01-12'), false);
    assert.equal(isAdultOn(TODAY, '2009-01-11'), true);
    assert.equal(isAdultOn(TODAY, '2009-01-10'), true);
  });

  it('of 29 February counts from 1 March, except in a leap year', () => {
    assert.equal(ageOn('2026-02-28', '2008-02-29'), 17);
    assert.equal(ageOn('2026-03-01', '2008-02-29'), 18);
    assert.equal(ageOn('2028-02-29', '2008-02-29'), 20);
  });

  it('has to be a day in the calendar, with no time or zone', () => {
    for (const birthDate of ['1996-04-31', '2001-02-29', '1996-13-01', '1996-05-14T00:00:00Z', ''])
      assert.match(problemWith(birthDateInput, { birthDate }), /calendar/, birthDate);
    assert.equal(problemWith(birthDateInput, { birthDate: '2000-02-29' }), '');
  });

  it('cannot be in the future or more than 110 years ago', () => {
    assert.match(birthDateProblem(TODAY, '2027-01-12'), /future/);
    assert.match(birthDateProblem(TODAY, '1890-05-14'), /too long ago/);
    assert.match(birthDateProblem(TODAY, '1916-01-11'), /too long ago/);
    assert.equal(birthDateProblem(TODAY, '1916-01-12'), null);
  });
});

describe('preferences', () => {
  const person = (details) => ({ ...NO_PREFERENCES, birthDate: '1997-01-11', ...details });
  const bothWays = (one, other) => [
    areCompatible(person(one), person(other), TODAY),
    areCompatible(person(other), person(one), TODAY),
  ];

  it('keep nobody apart until they are set', () =>
    assert.deepEqual(bothWays({}, { gender: 'man' }), [true, true]));

  it('apply a wish for a gender both ways, and leave out those who gave none', () => {
    assert.deepEqual(bothWays({ seeking: ['woman'] }, { gender: 'woman' }), [true, true]);
    assert.deepEqual(bothWays({ seeking: ['woman'] }, { gender: 'man' }), [false, false]);
    assert.deepEqual(bothWays({ seeking: ['woman'] }, {}), [false, false]);
  });

  it('include both ends of an age range', () => {
    assert.deepEqual(bothWays({ minAge: 30, maxAge: 30 }, {}), [true, true]);
    assert.deepEqual(bothWays({ minAge: 31 }, {}), [false, false]);
    assert.deepEqual(bothWays({ maxAge: 29 }, {}), [false, false]);
  });

  it('cannot ask for anyone under 18, or for a range that is upside down', () => {
    const problem = (range) => problemWith(preferencesInput, { ...NO_PREFERENCES, ...range });
    assert.match(problem({ minAge: 17 }), /from 18/);
    assert.equal(problem({ minAge: 18, maxAge: 18 }), '');
    assert.match(problem({ minAge: 31, maxAge: 30 }), /can’t be below/);
  });
});
