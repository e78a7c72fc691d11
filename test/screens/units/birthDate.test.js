import {
  birthDateFormSchema,
  toBirthDate,
} from '@sevenish/mobile/src/components/auth/birthDateForm';

const problemWith = (birthDate) =>
  birthDateFormSchema('2027-03-01').safeParse({ birthDate }).error?.issues[0].message;

describe('the birth date form', () => {
  it.each([
    ['3', '7', '1990', '1990-03-07'],
    [' 03 ', '07', '1990 ', '1990-03-07'],
    ['Sept.', '21st', '1990', '1990-09-21'],
    ['MAY', '2.', '1990', '1990-05-02'],
    ['١٢', '３１', '१९९०', '1990-12-31'],
    ['2', '29', '2000', '2000-02-29'],
  ])('reads “%s” “%s” “%s” as %s', (month, day, year, date) => {
    expect(toBirthDate({ month, day, year })).toBe(date);
    expect(problemWith({ month, day, year })).toBeUndefined();
  });

  it.each([
    ['3', ' ', '1990', 'Enter the month, the day and the year'],
    ['3', '7', '90', 'all four digits'],
    ['13', '7', '1990', 'isn’t in the calendar'],
    ['2', '29', '2001', 'isn’t in the calendar'],
    ['ju', '7', '1990', 'isn’t in the calendar'],
    ['3', '2', '2027', 'in the future'],
    ['3', '7', '1890', 'too long ago'],
  ])('answers “%s” “%s” “%s” with “%s”', (month, day, year, words) =>
    expect(problemWith({ month, day, year })).toContain(words),
  );

  it('lets a minor’s date through, so that it gives no hint to try another', () =>
    expect(problemWith({ month: '3', day: '7', year: '2015' })).toBeUndefined());
});
