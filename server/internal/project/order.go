package project

import (
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/listing"
)

// Rows without a date sort last. The expressions must equal those of the tables' indexes.
const (
	deadlineSortKey = "coalesce(deadline, 'infinity')"
	dueDateSortKey  = "coalesce(due_date, 'infinity')"
)

var orderByDeadline = listing.Order[Project]{
	Columns:   []string{deadlineSortKey},
	GetValues: func(project Project) []string { return []string{formatSortDate(project.Deadline)} },
}

var orderByDueDate = listing.Order[Task]{
	Columns:   []string{dueDateSortKey},
	GetValues: func(task Task) []string { return []string{formatSortDate(task.DueDate)} },
}

func formatSortDate(date *civil.Date) string {
	if date == nil {
		return "infinity"
	}
	return date.String()
}
