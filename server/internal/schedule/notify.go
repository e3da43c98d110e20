package schedule

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/notification"
)

const (
	kindShiftAssigned  = "shift_assigned"
	kindShiftChanged   = "shift_changed"
	kindShiftCancelled = "shift_cancelled"
)

func notifyAssigned(tx *gorm.DB, assignments []Assignment) error {
	return notifyOncePerMember(tx, assignments, kindShiftAssigned, func(shiftCount int) string {
		if shiftCount == 1 {
			return "New shift"
		}
		return fmt.Sprintf("%d new shifts", shiftCount)
	})
}

func notifyCancelled(tx *gorm.DB, assignments []Assignment) error {
	return notifyOncePerMember(tx, assignments, kindShiftCancelled, func(shiftCount int) string {
		if shiftCount == 1 {
			return "Shift cancelled"
		}
		return fmt.Sprintf("%d shifts cancelled", shiftCount)
	})
}

// notifyUpdated treats a shift that goes to someone else as cancelled for one and new for the other.
func notifyUpdated(tx *gorm.DB, original, updated Assignment) error {
	if original.getResource() == updated.getResource() {
		return notifyOncePerMember(tx, []Assignment{updated}, kindShiftChanged, func(int) string { return "Shift changed" })
	}
	if err := notifyCancelled(tx, []Assignment{original}); err != nil {
		return err
	}
	return notifyAssigned(tx, []Assignment{updated})
}

// notifyOncePerMember tells each member but the actor about their part of assignments, which share a
// project and are ordered by start. Shifts that have ended are left out.
func notifyOncePerMember(tx *gorm.DB, assignments []Assignment, kind string, getTitle func(shiftCount int) string) error {
	actor := access.FromTx(tx)
	shifts := slices.DeleteFunc(slices.Clone(assignments), func(assignment Assignment) bool {
		return assignment.MemberID == nil || *assignment.MemberID == actor.MemberID || !assignment.EndsAt.After(actor.Now)
	})
	if len(shifts) == 0 {
		return nil
	}
	var bodySuffix string
	if projectID := shifts[0].getVisibleProjectID(actor); projectID != nil {
		projectName, err := findProjectName(tx, *projectID)
		if err != nil {
			return err
		}
		bodySuffix = " · " + projectName
	}
	shiftsByMember := map[uuid.UUID][]Assignment{}
	for _, shift := range shifts {
		shiftsByMember[*shift.MemberID] = append(shiftsByMember[*shift.MemberID], shift)
	}
	for memberID, memberShifts := range shiftsByMember {
		err := notification.NotifyMembers(tx, []uuid.UUID{memberID}, notification.Content{
			Kind:     kind,
			Module:   new(api.ModuleResources),
			Title:    getTitle(len(memberShifts)),
			Body:     describeShifts(memberShifts, actor.Company.Location) + bodySuffix,
			Entity:   Entity,
			EntityID: memberShifts[0].ID,
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// describeShifts returns "Mon 11 Jan, 07:00–15:30", or "Mon 11 Jan to Fri 15 Jan, 07:00–15:30" for
// several shifts.
func describeShifts(shifts []Assignment, location *time.Location) string {
	const timeLayout = "15:04"
	start, end := shifts[0].StartsAt.In(location), shifts[0].EndsAt.In(location)
	dates := civil.DateOf(start, location).Label()
	if len(shifts) > 1 {
		dates += " to " + civil.DateOf(shifts[len(shifts)-1].StartsAt, location).Label()
	} else if end.Sub(start) >= 24*time.Hour {
		return fmt.Sprintf("%s, %s to %s, %s", dates, start.Format(timeLayout), civil.DateOf(end, location).Label(), end.Format(timeLayout))
	}
	return fmt.Sprintf("%s, %s–%s", dates, start.Format(timeLayout), end.Format(timeLayout))
}
