package schedule

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
)

const (
	maxOverlapsPerAssignment = 10
	maxConflictsPerRequest   = 100
)

// conflictIndex holds, by resource, everything that a set of assignments can conflict with.
type conflictIndex struct {
	actor       access.Actor
	assignments map[resource][]*Assignment
	leave       map[uuid.UUID][]api.CalendarLeave
	assetStatus map[uuid.UUID]api.AssignmentConflictKind
}

// loadConflictIndex returns the index for subjects, which need not be stored.
func loadConflictIndex(tx *gorm.DB, subjects []Assignment) (*conflictIndex, error) {
	overlapping, err := listOverlapping(tx, subjects)
	if err != nil {
		return nil, err
	}
	return buildConflictIndex(tx, subjects, overlapping)
}

// buildConflictIndex is loadConflictIndex for a caller that has loaded candidates: at least every
// stored assignment that overlaps one of subjects, each once.
func buildConflictIndex(tx *gorm.DB, subjects, candidates []Assignment) (*conflictIndex, error) {
	index := &conflictIndex{
		actor:       access.FromTx(tx),
		assignments: map[resource][]*Assignment{},
		leave:       map[uuid.UUID][]api.CalendarLeave{},
		assetStatus: map[uuid.UUID]api.AssignmentConflictKind{},
	}
	if len(subjects) == 0 {
		return index, nil
	}
	for candidateIndex := range candidates {
		candidate := &candidates[candidateIndex]
		key := candidate.getResource()
		index.assignments[key] = append(index.assignments[key], candidate)
	}
	if err := index.loadLeave(tx, subjects); err != nil {
		return nil, err
	}
	return index, index.loadAssetStatus(tx, subjects)
}

func (c *conflictIndex) loadLeave(tx *gorm.DB, subjects []Assignment) error {
	span, location := getSpan(subjects), c.actor.Company.Location
	leave, err := listApprovedLeave(tx, civil.DateOf(span.start, location), civil.DateOf(span.end, location))
	for _, entry := range leave {
		c.leave[entry.MemberID] = append(c.leave[entry.MemberID], entry)
	}
	return err
}

func (c *conflictIndex) loadAssetStatus(tx *gorm.DB, subjects []Assignment) error {
	_, assetIDs := listResourceIDs(subjects)
	if len(assetIDs) == 0 {
		return nil
	}
	const query = `
		SELECT id, status FROM assets
		WHERE company_id = @company_id AND id IN @ids AND status IN ('maintenance', 'retired')`
	var assets []struct {
		ID     uuid.UUID
		Status api.AssignmentConflictKind
	}
	if err := database.Raw(tx, query, database.Args{"ids": assetIDs}).Scan(&assets).Error; err != nil {
		return fmt.Errorf("list unavailable assets: %w", err)
	}
	for _, asset := range assets {
		c.assetStatus[asset.ID] = asset.Status
	}
	return nil
}

// findConflicts returns the conflicts that saving subject must confirm.
func (c *conflictIndex) findConflicts(subject *Assignment) []api.AssignmentConflict {
	var conflicts []api.AssignmentConflict
	addConflict := func(conflict api.AssignmentConflict) {
		conflict.MemberID, conflict.AssetID = subject.MemberID, subject.AssetID
		conflicts = append(conflicts, conflict)
	}
	key, slot := subject.getResource(), subject.getInterval()
	if status, isUnavailable := c.assetStatus[key.assetID]; isUnavailable {
		addConflict(api.AssignmentConflict{Kind: status})
	}
	for _, leave := range c.leave[key.memberID] {
		if slot.overlaps(interval{leave.Start, leave.End}) {
			addConflict(api.AssignmentConflict{Kind: api.AssignmentConflictKindLeave, Start: new(leave.Start), End: new(leave.End)})
		}
	}
	overlapCount := 0
	for _, other := range c.assignments[key] {
		if overlapCount < maxOverlapsPerAssignment && other.ID != subject.ID && slot.overlaps(other.getInterval()) {
			overlapCount++
			addConflict(api.AssignmentConflict{
				Kind: api.AssignmentConflictKindOverlap, AssignmentID: &other.ID, ProjectID: other.getVisibleProjectID(c.actor),
				Start: &other.StartsAt, End: &other.EndsAt,
			})
		}
	}
	return conflicts
}

// findDisplayedConflicts returns the conflicts that a stored assignment shows. An asset's status
// describes the present, so it does not affect a booking that ended before today.
func (c *conflictIndex) findDisplayedConflicts(subject *Assignment) []api.AssignmentConflict {
	conflicts := c.findConflicts(subject)
	if len(conflicts) == 0 || subject.EndsAt.After(c.actor.Today().Start(c.actor.Company.Location)) {
		return conflicts
	}
	return slices.DeleteFunc(conflicts, func(conflict api.AssignmentConflict) bool {
		return conflict.Kind == api.AssignmentConflictKindMaintenance || conflict.Kind == api.AssignmentConflictKindRetired
	})
}

// listDistinctConflicts returns the conflicts of subjects, each cause once.
func (c *conflictIndex) listDistinctConflicts(subjects []Assignment) []api.AssignmentConflict {
	type cause struct {
		resource     resource
		kind         api.AssignmentConflictKind
		assignmentID *uuid.UUID
		start        time.Time
	}
	isListed := map[cause]bool{}
	conflicts := []api.AssignmentConflict{}
	for index := range subjects {
		for _, conflict := range c.findConflicts(&subjects[index]) {
			key := cause{resource: subjects[index].getResource(), kind: conflict.Kind, assignmentID: conflict.AssignmentID}
			if conflict.Start != nil {
				key.start = *conflict.Start
			}
			if !isListed[key] && len(conflicts) < maxConflictsPerRequest {
				isListed[key] = true
				conflicts = append(conflicts, conflict)
			}
		}
	}
	return conflicts
}

// checkConflicts returns the 409 assignment_conflict if one of subjects has a conflict, unless
// confirmConflicts is set.
func checkConflicts(tx *gorm.DB, subjects []Assignment, confirmConflicts bool) error {
	if confirmConflicts {
		return nil
	}
	index, err := loadConflictIndex(tx, subjects)
	if err != nil {
		return err
	}
	conflicts := index.listDistinctConflicts(subjects)
	if len(conflicts) == 0 {
		return nil
	}
	refusal := apperror.NewConflict("assignment_conflict", conflictMessages[conflicts[0].Kind])
	refusal.Conflicts = conflicts
	return refusal
}

var conflictMessages = map[api.AssignmentConflictKind]string{
	api.AssignmentConflictKindOverlap:     "This overlaps another assignment.",
	api.AssignmentConflictKindLeave:       "This person is on leave then.",
	api.AssignmentConflictKindMaintenance: "This asset is in maintenance.",
	api.AssignmentConflictKindRetired:     "This asset is retired.",
}

// getSpan returns the shortest interval that contains assignments, which must not be empty.
func getSpan(assignments []Assignment) interval {
	span := assignments[0].getInterval()
	for index := range assignments {
		if start := assignments[index].StartsAt; start.Before(span.start) {
			span.start = start
		}
		if end := assignments[index].EndsAt; end.After(span.end) {
			span.end = end
		}
	}
	return span
}
