import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { contactSchema } from '@sevenish/domain/contact';
import { findCode, verifyCodeInput } from '@sevenish/domain/signIn';
import fc from 'fast-check';

import { problemWith } from './fixtures.js';

const allReadAs = (target, spellings) =>
  spellings.forEach((typed) =>
    assert.equal(contactSchema.safeParse(typed).data?.target, target, typed),
  );

const allRefused = (words, spellings) =>
  spellings.forEach((typed) => assert.match(problemWith(contactSchema, typed), words, typed));

describe('a phone number', () => {
  it('is one account however it is typed', () =>
    allReadAs('+13125550142', [
      '(312) 555-0142',
      '312.555.0142',
      '+1 312 555 0142',
      '3125550142',
      '1-312-555-0142',
      '001 312 555 0142',
      '312–555–0142',
      '312/555-0142',
      ' 312 555 0142\n',
    ]));

  it('may come from a keypad with other digits', () =>
    allReadAs('+13125550142', ['３１２５５５０１４２', '٣١٢٥٥٥٠١٤٢', '۳۱۲۵۵۵۰۱۴۲', '३१२५५५०१४२']));

  it('is found in a paste from a contact card, a link or a message', () =>
    allReadAs('+13125550142', [
      '\u202a+1\u00a0(312)\u00a0555\u20110142\u202c',
      'Mobile: (312) 555-0142',
      'Ana Ruiz\nmobile\n(312) 555-0142',
      'tel:+1-312-555-0142',
      'tel:%2B13125550142',
      '(312) 555-0142 <tel:+13125550142>',
      'Text me on 312-555-0142, after 6',
      '312 555 0142 x12',
    ]));

  it('keeps another country’s code', () => {
    allReadAs('+447400123456', ['+44 (0)7400 123456', '011 44 7400 123456', '0044 7400 123456']);
    assert.equal(contactSchema.parse('+1 416 555 0142').country, 'CA');
  });

  it('is refused with a digit too few, too many or mistyped', () =>
    allRefused(/area code/, ['555-0142', '312555014', '31255501422', '312 555 O142']));
});

describe('an e-mail address', () => {
  it('is one account whatever its case and the space around it', () =>
    allReadAs('ana@example.com', [
      'Ana@Example.com ',
      '\u200bANA@EXAMPLE.COM\n',
      'ana＠example.com',
    ]));

  it('keeps its dots, its tag and its apostrophe', () => {
    allReadAs('a.b+dates@example.com', ['a.b+dates@example.com', 'mailto:a.b%2Bdates@example.com']);
    allReadAs("o'neil@example.co.uk", ["o'neil@example.co.uk", 'O’Neil@example.co.uk']);
  });

  it('is found in a paste from a contact card, a link or a message', () =>
    allReadAs('ana@example.com', [
      'Ana Ruiz <ana@example.com>',
      '"Ruiz, Ana" <ana@example.com>;',
      'Ana Ruiz (ana@example.com)',
      'ana@example.com <mailto:ana@example.com>',
      '[ana@example.com](mailto:ana@example.com)',
      'mailto:ana@example.com?subject=Hi',
      'Ana Ruiz\r\nhome\tana@example.com',
      'Email:ana@example.com',
      'Work: ana@example.com',
      '“ana@example.com”.',
      'My email is ana@example.com!',
      'Reach me at ana@example.com, thanks',
    ]));

  it('is refused when mistyped, and never read as somebody else’s', () =>
    allRefused(/typos/, [
      'ana smith@example.com',
      'ana,smith@example.com',
      'ana:smith@example.com',
      'ana(smith@example.com',
      'ana..smith@example.com',
      'ana.@example.com',
      'ana@@example.com',
      'ana@example',
      'ana@example,com',
      'ana@example.co. uk',
      'ana@example.co m',
      '@',
    ]));
});

describe('any contact', () => {
  it('is refused when there are two', () =>
    allRefused(/just one/, [
      'ana@example.com, ben@example.com',
      'ana@example.com\nben@example.com',
      '312-555-0142, 773-555-0199',
      '312-555-0142 or 773-555-0199',
    ]));

  it('is asked for when there is none', () => allRefused(/Enter your/, ['', '  ', 'Ana']));

  it('reads the same a second time, as it must when its code is checked', () =>
    fc.assert(
      fc.property(fc.emailAddress(), (typed) => {
        const { data } = contactSchema.safeParse(typed);
        fc.pre(Boolean(data));
        assert.deepEqual(contactSchema.parse(data.target), data);
      }),
      { seed: 7, numRuns: 500 },
    ));
});

describe('a sign-in code', () => {
  const MESSAGE = "Your Sevenish code is 012345. It works for 10 minutes. Don't share it.";

  it('is read through spaces, dashes and other scripts’ digits', () => {
    for (const typed of ['012345', '012 345', '012–345', '012 - 345', '0 1 2 3 4 5', '০১২৩৪৫'])
      assert.equal(findCode(typed), '012345', typed);
  });

  it('is found in the whole message, also beside its sender’s number', () => {
    for (const sender of ['', '+1 312 555 0100\n', '262966\n', '[1/11/27, 12:04] '])
      assert.equal(findCode(sender + MESSAGE), '012345', sender);
  });

  it('is not guessed from too few digits, too many, or two codes', () => {
    for (const code of ['', '12345', '1234567', '123456 or 654321'])
      assert.match(problemWith(verifyCodeInput, { target: 'ana@example.com', code }), /6 digits/);
  });
});
