import { isExportDue } from '../../src/domain/exportReminder';

const toTimestamp = (localTime) => localTime && new Date(localTime).toISOString();

test.each([
  ['no data and no export', null, null, false],
  ['data that was never exported', null, '2027-03-15T08:00', true],
  ['an old export and no change since', '2027-01-01T09:00', '2027-01-01T08:00', false],
  ['a change and an export 14 days old', '2027-03-01T00:30', '2027-03-10T08:00', false],
  ['a change and an export 15 days old', '2027-02-28T23:30', '2027-03-10T08:00', true],
])('isExportDue with %s', (_description, exportTime, changeTime, expected) => {
  const history = { lastBackupAt: toTimestamp(exportTime), lastChangedAt: toTimestamp(changeTime) };

  expect(isExportDue(history, '2027-03-15')).toBe(expected);
});
