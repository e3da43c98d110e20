package schedule

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/optional"
)

const (
	maxRepeatDays = 366
	maxSeriesSize = 5000
)

// buildSeries returns one unsaved assignment for each occurrence and each resource of request,
// earliest first. The first one has request.ID.
func buildSeries(tx *gorm.DB, request api.AssignmentSeriesCreate) ([]Assignment, error) {
	var templates []Assignment
	for _, memberID := range removeDuplicates(request.MemberIds) {
		templates = append(templates, Assignment{MemberID: &memberID})
	}
	for _, assetID := range removeDuplicates(request.AssetIds) {
		templates = append(templates, Assignment{AssetID: &assetID})
	}
	if len(templates) == 0 {
		return nil, apperror.NewInvalidField("memberIds", "Choose a person or an asset.")
	}
	occurrences, err := listOccurrences(newInterval(request.Start, request.End), request.Repeat, access.FromTx(tx).Company.Location)
	if err != nil {
		return nil, err
	}
	if len(templates)*len(occurrences) > maxSeriesSize {
		return nil, apperror.NewInvalidField("until", "That’s more than 5,000 assignments at once. Choose fewer people or an earlier last day.")
	}

	firstRecord := edit.NewRecord(tx, request.ID)
	assignments := make([]Assignment, 0, len(templates)*len(occurrences))
	for _, occurrence := range occurrences {
		for _, assignment := range templates {
			assignment.Record = edit.NewRecord(tx, nil)
			assignment.ProjectID = optional.FromNullable(request.ProjectID)
			assignment.StartsAt, assignment.EndsAt = occurrence.start, occurrence.end
			if len(occurrences) > 1 {
				assignment.SeriesID = &firstRecord.ID
			}
			assignments = append(assignments, assignment)
		}
	}
	assignments[0].Record = firstRecord
	return assignments, nil
}

// listOccurrences returns first if repeat is nil, and otherwise its wall-clock times in location on
// each of repeat.Weekdays from the date of first to repeat.Until.
func listOccurrences(first interval, repeat *api.AssignmentRepeat, location *time.Location) ([]interval, error) {
	if err := first.validate(); err != nil {
		return nil, err
	}
	if repeat == nil {
		return []interval{first}, nil
	}
	firstDate := civil.DateOf(first.start, location)
	if repeat.Until.DaysSince(firstDate) > maxRepeatDays {
		return nil, apperror.NewInvalidField("until", "An assignment can repeat for a year at most.")
	}
	var occurrences []interval
	for date := firstDate; !date.After(repeat.Until); date = date.AddDays(1) {
		isoWeekday := date.DaysSince(date.StartOfWeek()) + 1
		if !slices.Contains(repeat.Weekdays, isoWeekday) {
			continue
		}
		occurrence := first.moveToDate(date, location)
		if err := occurrence.validate(); err != nil {
			return nil, err
		}
		if len(occurrences) > 0 && occurrence.overlaps(occurrences[len(occurrences)-1]) {
			return nil, apperror.NewInvalidField("end", "This is too long to repeat: it would run into its next day.")
		}
		occurrences = append(occurrences, occurrence)
	}
	if len(occurrences) == 0 {
		return nil, apperror.NewInvalidField("until", "None of the chosen weekdays is between the first and the last day.")
	}
	return occurrences, nil
}

// moveToDate returns the interval that starts on date and has the same wall-clock times in location.
func (i interval) moveToDate(date civil.Date, location *time.Location) interval {
	start, end := i.start.In(location), i.end.In(location)
	endDate := date.AddDays(civil.DateOf(end, location).DaysSince(civil.DateOf(start, location)))
	moved := interval{date.At(start.Hour(), start.Minute(), location), endDate.At(end.Hour(), end.Minute(), location)}
	if !moved.end.After(moved.start) {
		// Daylight saving time skips the start on date, which moves it past the end.
		moved.end = moved.start.Add(i.end.Sub(i.start))
	}
	return moved
}

func removeDuplicates(ids []uuid.UUID) []uuid.UUID {
	isSeen := make(map[uuid.UUID]bool, len(ids))
	var uniqueIDs []uuid.UUID
	for _, id := range ids {
		if !isSeen[id] {
			isSeen[id] = true
			uniqueIDs = append(uniqueIDs, id)
		}
	}
	return uniqueIDs
}

// listResourceIDs returns the distinct members and assets of assignments.
func listResourceIDs(assignments []Assignment) (memberIDs, assetIDs []uuid.UUID) {
	for index := range assignments {
		if memberID := assignments[index].MemberID; memberID != nil {
			memberIDs = append(memberIDs, *memberID)
		} else {
			assetIDs = append(assetIDs, *assignments[index].AssetID)
		}
	}
	return removeDuplicates(memberIDs), removeDuplicates(assetIDs)
}
