import vectors from '../../server/internal/model/testdata/recurrence.json';
import { buildReminder, NOW } from '../../test/support/records';
import { computeNextDueAt } from './recurrence';

it.each(vectors)('$name', ({ expected, completedAt, ...series }) => {
  let dueAt = series.seriesStartAt;
  for (const expectedDueAt of expected) {
    dueAt = computeNextDueAt({ ...series, dueAt }, completedAt ?? dueAt);

    expect(dueAt).toBe(new Date(expectedDueAt).toISOString());
  }
});

it('has no next occurrence without a repeat', () => {
  expect(computeNextDueAt(buildReminder(NOW), NOW)).toBeNull();
});
