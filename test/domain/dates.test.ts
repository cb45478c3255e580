import { listMonthWeeks } from '../../src/domain/dates';

test.each([
  ['2027-02', 1, '2027-02-01', '2027-02-28'],
  ['2027-02', 0, '2027-01-31', '2027-03-06'],
  ['2027-10', 0, '2027-09-26', '2027-11-06'],
])(
  'the weeks of %s with firstWeekday %d run from %s to %s',
  (month, firstWeekday, firstDate, lastDate) => {
    const dates = listMonthWeeks(month, firstWeekday).flat();

    expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
  },
);
