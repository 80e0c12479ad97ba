package model

import (
	"time"
	_ "time/tzdata" // The host may have no zone database.
)

// The app has the same rules in src/domain/recurrence.ts. Both are tested against
// testdata/recurrence.json.

// Repeat is the interval between a reminder's occurrences.
type Repeat string

// Repeat intervals.
const (
	RepeatNone    Repeat = "none"
	RepeatDaily   Repeat = "daily"
	RepeatWeekly  Repeat = "weekly"
	RepeatMonthly Repeat = "monthly"
	RepeatYearly  Repeat = "yearly"
)

type interval struct {
	monthCount int
	dayCount   int
}

var intervalsByRepeat = map[Repeat]interval{
	RepeatDaily:   {dayCount: 1},
	RepeatWeekly:  {dayCount: 7},
	RepeatMonthly: {monthCount: 1},
	RepeatYearly:  {monthCount: 12},
}

// findOccurrenceAfter returns the first occurrence later than after. start is in the series' zone,
// and repeat is not RepeatNone.
func findOccurrenceAfter(start time.Time, repeat Repeat, after time.Time) time.Time {
	step := intervalsByRepeat[repeat]
	// No month exceeds 31 days, so the search begins at or before the result.
	elapsedDayCount := int(after.Sub(start).Hours() / 24)
	index := max(0, elapsedDayCount/(31*step.monthCount+step.dayCount)-1)
	for ; ; index++ {
		if occurrence := computeOccurrence(start, step, index); occurrence.After(after) {
			return occurrence
		}
	}
}

// computeOccurrence adds index intervals to the wall-clock time of start. A day that the month
// lacks becomes the month's last day.
func computeOccurrence(start time.Time, step interval, index int) time.Time {
	month := start.Month() + time.Month(index*step.monthCount)
	lastDay := time.Date(start.Year(), month+1, 0, 0, 0, 0, 0, time.UTC).Day()
	day := min(start.Day(), lastDay) + index*step.dayCount
	wallClock := time.Date(start.Year(), month, day, start.Hour(), start.Minute(), start.Second(), 0, time.UTC)
	return resolveWallClock(wallClock, start.Location())
}

// resolveWallClock follows RFC 5545, where time.Date guarantees nothing: a time that a clock change
// skips or repeats takes the offset from before the change.
func resolveWallClock(wallClock time.Time, location *time.Location) time.Time {
	getOffset := func(instant time.Time) time.Duration {
		_, offsetSeconds := instant.In(location).Zone()
		return time.Duration(offsetSeconds) * time.Second
	}
	offsetBefore := getOffset(wallClock.Add(-24 * time.Hour))
	offsetAfter := getOffset(wallClock.Add(24 * time.Hour))
	instantBefore, instantAfter := wallClock.Add(-offsetBefore), wallClock.Add(-offsetAfter)
	if getOffset(instantBefore) != offsetBefore && getOffset(instantAfter) == offsetAfter {
		return instantAfter
	}
	return instantBefore
}
