import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { sendInvitationInput } from '@sevenish/domain/invitations';
import { customPlanInput } from '@sevenish/domain/plans';
import { aboutInput, INTERESTS } from '@sevenish/domain/profile';
import { reportInput } from '@sevenish/domain/safety';
import { cleanLine, cleanText } from '@sevenish/domain/text';
import fc from 'fast-check';

import { problemWith } from './fixtures.js';

const { displayName, bio, interests } = aboutInput.shape;

describe('a name', () => {
  it('is kept as written in any script', () => {
    for (const name of ['Zoë', "O'Neil", '李明', 'ليلى', 'נועה', 'مهر\u200cناز', 'मा', 'Ana 🌻'])
      assert.equal(displayName.parse(name), name);
  });

  it('loses stray spaces, line breaks and direction overrides', () =>
    assert.equal(displayName.parse('  Mary \n\u202eAnn\u0000 '), 'Mary Ann'));

  it('cannot be made of, or made long enough by, what shows as nothing', () => {
    for (const blank of [' ', '\u200b', '\u200d', '\u200e', '\u00ad', '\u3164', '\u2800']) {
      assert.match(problemWith(displayName, blank.repeat(3)), /at least 2/);
      assert.match(problemWith(displayName, `A ${blank}`), /at least 2/);
    }
  });

  it('needs a letter that shows', () => {
    for (const name of ['🙂🙂', '12', '\u3164!!'])
      assert.match(problemWith(displayName, name), /letters/, name);
  });
});

describe('text', () => {
  it('keeps markup, joined emoji and flags as they are', () => {
    const text = '<b>Hi</b> &amp; **you** 👩‍👩‍👧 ❤️ 🇲🇽 🏴󠁧󠁢󠁳󠁣󠁴󠁿';
    assert.equal(cleanText(text), text);
  });

  it('turns every kind of line break into one', () =>
    assert.equal(cleanText('a\r\nb\rc\vd\u2028e\u0085f'), 'a\nb\nc\nd\ne\nf'));

  it('is unchanged by a second cleaning, and holds no half character', () => {
    const awkward = fc.constantFrom(...'e \n\r\t\u0301\u200b\u200d\u3164\u1100\u1161🙂', '\ud83d');
    fc.assert(
      fc.property(fc.string({ unit: awkward }), (typed) => {
        for (const clean of [cleanText, cleanLine]) {
          assert.equal(clean(clean(typed)), clean(typed));
          assert.ok(clean(typed).isWellFormed());
        }
      }),
      { seed: 7, numRuns: 1000 },
    );
  });
});

describe('lengths', () => {
  const LIMITS = [
    ['a name', displayName, 2, 30],
    ['a bio', bio, 0, 300],
    ['a plan’s title', customPlanInput.shape.title, 3, 60],
    ['a plan’s description', customPlanInput.shape.description, 0, 200],
    ['a note', sendInvitationInput.shape.note, 0, 140],
    ['a report', reportInput.shape.text, 0, 500],
  ];

  for (const [what, schema, min, max] of LIMITS) {
    it(`let ${what} run from ${min} to ${max} characters`, () => {
      if (min > 0) assert.match(problemWith(schema, 'a'.repeat(min - 1)), /at least/);
      assert.equal(problemWith(schema, 'a'.repeat(min)), '');
      assert.equal(problemWith(schema, ` ${'a'.repeat(max)} `), '');
      assert.match(problemWith(schema, 'a'.repeat(max + 1)), /Keep it to/);
    });
  }

  it('count an emoji as two, as the database’s rules do, and an accented letter as one', () => {
    assert.equal(problemWith(bio, '🙂'.repeat(150)), '');
    assert.match(problemWith(bio, `${'🙂'.repeat(150)}a`), /300/);
    assert.equal(bio.parse('e\u0301'.repeat(300)), 'é'.repeat(300));
  });

  it('refuse a huge text before any work is spent on it', ({ mock }) => {
    const normalize = mock.method(String.prototype, 'normalize');
    assert.match(problemWith(bio, `a${'\u0301\u0316'.repeat(5000)}`), /300/);
    assert.equal(normalize.mock.callCount(), 0);
  });

  it('allow one to ten interests', () => {
    assert.match(problemWith(interests, []), /at least one/);
    assert.deepEqual(interests.parse(['Art', 'Art']), ['Art']);
    assert.equal(problemWith(interests, INTERESTS.slice(0, 10)), '');
    assert.match(problemWith(interests, INTERESTS.slice(0, 11)), /up to 10/);
  });
});
