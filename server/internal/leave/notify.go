package leave

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/notification"
)

func notifyReviewers(tx *gorm.DB, request Request) error {
	managerIDs, err := notification.ListManagerIDs(tx)
	if err != nil {
		return err
	}
	reviewerIDs := slices.DeleteFunc(managerIDs, func(id uuid.UUID) bool { return id == request.MemberID })
	content := newContent(request, "leave_requested", "{member} requested leave", request.MemberID)
	return notification.NotifyMembers(tx, reviewerIDs, content)
}

func notifyRequester(tx *gorm.DB, request Request) error {
	actorID := access.FromTx(tx).MemberID
	if actorID == request.MemberID {
		return nil
	}
	title := fmt.Sprintf("{member} %s your leave", request.Status)
	content := newContent(request, "leave_"+string(request.Status), title, actorID)
	return notification.NotifyMembers(tx, []uuid.UUID{request.MemberID}, content)
}

// newContent leaves out the type, note and reason, because a notification is stored unencrypted
// and may be sent by e-mail.
func newContent(request Request, kind, title string, subjectMemberID uuid.UUID) notification.Content {
	return notification.Content{
		Kind:            kind,
		Module:          new(api.ModuleLeave),
		Title:           title,
		Body:            request.formatLabel() + " · " + formatDays(request.Days),
		SubjectMemberID: &subjectMemberID,
		Entity:          RequestEntity,
		EntityID:        request.ID,
	}
}
