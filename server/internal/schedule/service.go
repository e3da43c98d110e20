package schedule

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/listing"
	"shiftyard/server/internal/optional"
)

const batchSize = 1000

// createAssignments stores assignments, earliest first, and returns the stored first one. If the
// actor has already created the first one, the request is a replay and nothing changes.
func createAssignments(tx *gorm.DB, assignments []Assignment, confirmConflicts bool) (Assignment, error) {
	first := assignments[0]
	inactiveMemberCount, err := lockResources(tx, assignments)
	if err != nil {
		return first, err
	}
	replay, err := edit.FindReplay[Assignment](tx, &first.ID)
	if replay != nil || err != nil {
		return optional.GetOrDefault(replay, first), err
	}
	if err := edit.RefuseDeleted(tx, "assignments", &first.ID); err != nil {
		return first, err
	}
	if inactiveMemberCount > 0 {
		return first, newInactiveMemberError()
	}
	if err := requireModule(access.FromTx(tx), api.ModuleProjects, first.ProjectID); err != nil {
		return first, err
	}
	if err := checkConflicts(tx, assignments, confirmConflicts); err != nil {
		return first, err
	}
	if err := tx.CreateInBatches(assignments, batchSize).Error; err != nil {
		return first, fmt.Errorf("create %d assignments: %w", len(assignments), err)
	}
	if err := recordChange(tx, audit.ActionCreate, assignments); err != nil {
		return first, err
	}
	return first, notifyAssigned(tx, assignments)
}

// updateAssignment merges update into the assignment with id.
func updateAssignment(tx *gorm.DB, id uuid.UUID, update api.AssignmentUpdate) (api.Assignment, error) {
	original, err := lockAssignment(tx, id)
	if err != nil {
		return api.Assignment{}, err
	}
	assignment := original
	merge := edit.NewMerge(tx, &assignment.Record, update.UpdatedAt, update.PreviousValues)
	edit.SetNullable(merge, "projectId", &assignment.ProjectID, update.ProjectID)
	edit.SetNullable(merge, "memberId", &assignment.MemberID, update.MemberID)
	edit.SetNullable(merge, "assetId", &assignment.AssetID, update.AssetID)
	edit.Set(merge, "start", &assignment.StartsAt, update.Start)
	edit.Set(merge, "end", &assignment.EndsAt, update.End)
	if merge.HasLost() {
		current, err := loadWithConflicts(tx, original)
		return api.Assignment{}, cmp.Or(err, merge.NewConflictError(current))
	}
	if merge.HasChanges() {
		slot := newInterval(assignment.StartsAt, assignment.EndsAt)
		assignment.StartsAt, assignment.EndsAt = slot.start, slot.end
		if err := checkUpdate(tx, merge, assignment, update.ConfirmConflicts); err != nil {
			return api.Assignment{}, err
		}
		if err := merge.Save(tx, &assignment); err != nil {
			return api.Assignment{}, err
		}
		if err := recordChange(tx, audit.ActionUpdate, []Assignment{original, assignment}); err != nil {
			return api.Assignment{}, err
		}
		if err := notifyUpdated(tx, original, assignment); err != nil {
			return api.Assignment{}, err
		}
	}
	response, err := loadWithConflicts(tx, assignment)
	response.OverwroteEdit = merge.OverwroteEdit()
	return response, err
}

// checkUpdate applies the rules to the fields of assignment that merge has changed.
func checkUpdate(tx *gorm.DB, merge *edit.Merge, assignment Assignment, confirmConflicts bool) error {
	if err := assignment.validate(); err != nil {
		return err
	}
	if merge.HasChanged("projectId") {
		if err := requireModule(access.FromTx(tx), api.ModuleProjects, assignment.ProjectID); err != nil {
			return err
		}
	}
	isReassigned := merge.HasChanged("memberId") || merge.HasChanged("assetId")
	if !isReassigned && !merge.HasChanged("start") && !merge.HasChanged("end") {
		return nil
	}
	inactiveMemberCount, err := lockResources(tx, []Assignment{assignment})
	if err != nil {
		return err
	}
	if isReassigned && inactiveMemberCount > 0 {
		return newInactiveMemberError()
	}
	return checkConflicts(tx, []Assignment{assignment}, confirmConflicts)
}

// deleteAssignment deletes the assignment with id and, with includeFollowing, the later ones of its
// resource in its series.
func deleteAssignment(tx *gorm.DB, id uuid.UUID, includeFollowing bool) error {
	assignment, err := lockAssignment(tx, id)
	if err != nil {
		return err
	}
	assignments := []Assignment{assignment}
	if includeFollowing && assignment.SeriesID != nil {
		var following []Assignment
		err := tx.Where("series_id = ? AND starts_at > ?", assignment.SeriesID, assignment.StartsAt).
			Where("member_id = ? OR asset_id = ?", assignment.MemberID, assignment.AssetID).
			Order("starts_at").Find(&following).Error
		if err != nil {
			return fmt.Errorf("list assignments that follow %s: %w", id, err)
		}
		assignments = append(assignments, following...)
	}
	if err := tx.Where("id IN ?", listing.MapRows(assignments, Assignment.GetID)).Delete(&Assignment{}).Error; err != nil {
		return fmt.Errorf("delete assignment %s: %w", id, err)
	}
	if err := recordChange(tx, audit.ActionDelete, assignments); err != nil {
		return err
	}
	return notifyCancelled(tx, assignments)
}

func lockAssignment(tx *gorm.DB, id uuid.UUID) (Assignment, error) {
	assignment, err := database.LockByID[Assignment](tx, id)
	if err != nil {
		return assignment, err
	}
	return assignment, requireModule(access.FromTx(tx), api.ModuleAssets, assignment.AssetID)
}

// lockResources locks the members and assets of assignments, so that two concurrent requests
// cannot both find one free.
func lockResources(tx *gorm.DB, assignments []Assignment) (inactiveMemberCount int, err error) {
	const query = `
		SELECT count(*) FILTER (WHERE NOT active) FROM (
			SELECT active FROM (
				SELECT active FROM members WHERE company_id = @company_id AND id IN @member_ids ORDER BY id FOR NO KEY UPDATE) m
			UNION ALL
			SELECT true FROM (
				SELECT FROM assets WHERE company_id = @company_id AND id IN @asset_ids ORDER BY id FOR NO KEY UPDATE) a
		) locked`
	memberIDs, assetIDs := listResourceIDs(assignments)
	if len(assetIDs) > 0 {
		if err := requireModule(access.FromTx(tx), api.ModuleAssets, &assetIDs[0]); err != nil {
			return 0, err
		}
	}
	args := database.Args{"member_ids": memberIDs, "asset_ids": assetIDs}
	if err := database.Raw(tx, query, args).Scan(&inactiveMemberCount).Error; err != nil {
		return 0, fmt.Errorf("lock members and assets: %w", err)
	}
	return inactiveMemberCount, nil
}

func newInactiveMemberError() error {
	return apperror.NewRuleViolation("member_inactive", "Someone you picked is no longer in the team.")
}

// loadWithConflicts returns assignment as the API shows it.
func loadWithConflicts(tx *gorm.DB, assignment Assignment) (api.Assignment, error) {
	items, err := listWithConflicts(tx, []Assignment{assignment})
	if err != nil {
		return api.Assignment{}, err
	}
	return items[0], nil
}

func listWithConflicts(tx *gorm.DB, assignments []Assignment) ([]api.Assignment, error) {
	conflicts, err := loadConflictIndex(tx, assignments)
	if err != nil {
		return nil, err
	}
	return listing.MapRows(assignments, func(assignment Assignment) api.Assignment {
		return assignment.toAPI(conflicts.actor, conflicts.findDisplayedConflicts(&assignment))
	}), nil
}
