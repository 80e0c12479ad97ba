import { buildReminder } from '../../test/support/records';
import { getReminderStatus, projectOccurrences } from './reminders';

it.each([
  ['2027-01-04T08:00:00Z', 'scheduled'],
  ['2027-01-05T07:59:59Z', 'overdue'],
  ['2027-01-05T08:00:00Z', 'missed'],
])('a reminder due on January 4 at 08:00 is, at %s, %s', (now, expected) => {
  expect(getReminderStatus(buildReminder('2027-01-04T08:00:00Z'), Date.parse(now))).toBe(expected);
});

it('goes on notifying after a missed occurrence', () => {
  const reminder = buildReminder('2027-01-04T08:00:00Z', { repeat: 'weekly' });

  const occurrences = projectOccurrences([reminder], Date.parse('2027-01-06T00:00:00Z'), 2);

  expect(occurrences.map(({ time }) => new Date(time).getUTCDate())).toEqual([11, 18]);
});

it('projects the soonest 60 occurrences of six daily reminders', () => {
  const hours = [15, 14, 13, 12, 11, 10];
  const reminders = hours.map((hour) =>
    buildReminder(`2027-01-01T${hour}:00:00Z`, { repeat: 'daily' }),
  );

  const occurrences = projectOccurrences(reminders, Date.UTC(2027, 0, 1));

  expect(occurrences.map(({ time }) => time)).toEqual(
    Array.from({ length: 60 }, (_, index) =>
      Date.UTC(2027, 0, 1 + Math.floor(index / 6), 10 + (index % 6)),
    ),
  );
});
