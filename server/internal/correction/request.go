package correction

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/notification"
	"shiftyard/server/internal/optional"
)

// RequestEntity names a correction request in the audit log, in notifications and in live updates.
const RequestEntity = "correction_request"

// Request is a member's message that a day of their timesheet is wrong.
type Request struct {
	database.Key
	MemberID uuid.UUID
	Date     civil.Date
	// Message and Reply are nil after erasure.
	Message    *string
	Status     api.CorrectionRequestStatus
	ReviewerID *uuid.UUID
	Reply      *string
	CreatedAt  time.Time
	UpdatedAt  time.Time `gorm:"autoUpdateTime:false"`
}

// TableName implements GORM's Tabler.
func (Request) TableName() string { return "correction_requests" }

// GetCreatedBy returns the member who asked, for edit.FindReplay.
func (r Request) GetCreatedBy() *uuid.UUID { return &r.MemberID }

func (r Request) toAPI() api.CorrectionRequest {
	return api.CorrectionRequest{
		ID:         r.ID,
		MemberID:   r.MemberID,
		Date:       r.Date,
		Message:    r.Message,
		Status:     r.Status,
		ReviewerID: r.ReviewerID,
		Reply:      r.Reply,
		CreatedAt:  r.CreatedAt,
		UpdatedAt:  r.UpdatedAt,
	}
}

func createRequest(tx *gorm.DB, body api.CorrectionRequestCreate) (Request, error) {
	actor := access.FromTx(tx)
	if replay, err := edit.FindReplay[Request](tx, body.ID); err != nil || replay != nil {
		return optional.GetOrDefault(replay, Request{}), err
	}
	if body.Date.After(actor.Today()) {
		return Request{}, apperror.NewInvalidField("date", "Pick today or an earlier day.")
	}
	request := Request{
		Key:       database.NewKey(body.ID),
		MemberID:  actor.MemberID,
		Date:      body.Date,
		Message:   trimOrNil(&body.Message),
		Status:    api.CorrectionRequestStatusOpen,
		CreatedAt: actor.Now,
		UpdatedAt: actor.Now,
	}
	if err := tx.Create(&request).Error; err != nil {
		return Request{}, fmt.Errorf("store correction request %s: %w", request.ID, err)
	}
	if err := audit.Record(tx, audit.ActionCreate, RequestEntity, request.ID); err != nil {
		return Request{}, err
	}
	managerIDs, err := notification.ListManagerIDs(tx)
	if err != nil {
		return Request{}, err
	}
	return request, notifyOfRequest(tx, managerIDs, request, "correction_requested",
		"Timesheet correction requested", "{member} asks you to check "+request.Date.Label()+".")
}

func closeRequest(tx *gorm.DB, id uuid.UUID, body api.CorrectionRequestClose) (Request, error) {
	request, err := database.LockByID[Request](tx, id)
	if err != nil {
		return Request{}, fmt.Errorf("lock correction request %s: %w", id, err)
	}
	if err := refuseOwnTimesheet(access.FromTx(tx), request.MemberID); err != nil {
		return Request{}, err
	}
	if request.Status != api.CorrectionRequestStatusOpen {
		return Request{}, apperror.NewConflict("already_decided", "This request has already been answered.")
	}
	status, verb := api.CorrectionRequestStatusResolved, "resolved"
	if body.IsDeclined {
		status, verb = api.CorrectionRequestStatusDeclined, "declined"
	}
	request.Reply = trimOrNil(body.Reply)
	if body.IsDeclined && request.Reply == nil {
		return Request{}, apperror.NewInvalidField("reply", "Say why you’re declining this.")
	}
	if err := saveDecision(tx, &request, status); err != nil {
		return Request{}, err
	}
	return request, notifyOfRequest(tx, []uuid.UUID{request.MemberID}, request, "correction_request_closed",
		"Correction request "+verb, "{member} "+verb+" your request for "+request.Date.Label()+".")
}

// resolveRequest resolves the request id of memberID, if it is still open, as part of a correction.
func resolveRequest(tx *gorm.DB, id, memberID uuid.UUID) error {
	request, err := database.LockByID[Request](tx.Where("member_id = ?", memberID), id)
	if err != nil {
		return fmt.Errorf("lock correction request %s: %w", id, err)
	}
	if request.Status != api.CorrectionRequestStatusOpen {
		return nil
	}
	return saveDecision(tx, &request, api.CorrectionRequestStatusResolved)
}

func saveDecision(tx *gorm.DB, request *Request, status api.CorrectionRequestStatus) error {
	actor := access.FromTx(tx)
	request.Status, request.ReviewerID, request.UpdatedAt = status, &actor.MemberID, actor.Now
	if err := tx.Where("id = ?", request.ID).Select("*").Updates(request).Error; err != nil {
		return fmt.Errorf("save correction request %s: %w", request.ID, err)
	}
	return audit.Record(tx, audit.ActionUpdate, RequestEntity, request.ID)
}

// notifyOfRequest notifies memberIDs, except the actor, whose name {member} stands for in body.
func notifyOfRequest(tx *gorm.DB, memberIDs []uuid.UUID, request Request, kind, title, body string) error {
	actorID := access.FromTx(tx).MemberID
	recipientIDs := slices.DeleteFunc(memberIDs, func(id uuid.UUID) bool { return id == actorID })
	return notification.NotifyMembers(tx, recipientIDs, notification.Content{
		Kind:            kind,
		Module:          new(api.ModuleAttendance),
		Title:           title,
		Body:            body,
		SubjectMemberID: &actorID,
		Entity:          RequestEntity,
		EntityID:        request.ID,
	})
}
