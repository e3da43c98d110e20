package leave

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/gamification"
	"shiftyard/server/internal/optional"
)

// createRequest stores a pending request of the actor.
func createRequest(tx *gorm.DB, input api.LeaveRequestCreate, encryptedNote []byte) (Request, error) {
	actor := access.FromTx(tx)
	request := Request{
		Record: edit.NewRecord(tx, input.ID),
		Period: Period{
			StartDate:    input.StartDate,
			EndDate:      input.EndDate,
			StartsAtNoon: optional.GetOrDefault(input.StartsAtNoon, false),
			EndsAtNoon:   optional.GetOrDefault(input.EndsAtNoon, false),
		},
		MemberID:      actor.MemberID,
		Type:          input.Type,
		Status:        api.LeaveStatusPending,
		CreatedAt:     actor.Now,
		EncryptedNote: encryptedNote,
	}
	if err := request.validate(); err != nil {
		return request, err
	}
	if err := lockBalance(tx, actor.MemberID); err != nil {
		return request, err
	}
	if replay, err := edit.FindReplay[Request](tx, input.ID); replay != nil || err != nil {
		return optional.GetOrDefault(replay, request), err
	}
	memberLedger, err := loadLedgerFor(tx, request)
	if err != nil {
		return request, err
	}
	request.Days = request.countDays(memberLedger.holidays)
	if err := checkNewRequest(request, memberLedger); err != nil {
		return request, err
	}
	if err := tx.Create(&request).Error; err != nil {
		return request, fmt.Errorf("create leave request %s: %w", request.ID, err)
	}
	if err := audit.Record(tx, audit.ActionCreate, RequestEntity, request.ID); err != nil {
		return request, err
	}
	return request, notifyReviewers(tx, request)
}

// decideRequest sets a pending request to status, approved or rejected. A reviewer who repeats
// their own decision, as after a lost response, changes nothing.
func decideRequest(tx *gorm.DB, id uuid.UUID, status api.LeaveStatus, encryptedReason []byte) (Request, error) {
	actor := access.FromTx(tx)
	request, err := lockRequest(tx, id)
	switch {
	case err != nil:
		return request, err
	case !canReview(actor, request):
		return request, apperror.NewForbidden("Another manager or an admin has to decide your own request.")
	case request.Status == status && optional.GetOrDefault(request.ReviewerID, uuid.Nil) == actor.MemberID:
		return request, nil
	case request.Status != api.LeaveStatusPending:
		return request, newNotPendingError(request)
	}
	action := "reject"
	if status == api.LeaveStatusApproved {
		action = "approve"
		memberLedger, err := loadLedgerFor(tx, request)
		if err != nil {
			return request, err
		}
		if err := checkBalance(request, memberLedger); err != nil {
			return request, err
		}
	}
	request.Status, request.ReviewerID, request.DecidedAt, request.EncryptedReason = status, &actor.MemberID, &actor.Now, encryptedReason
	return request, saveStatus(tx, &request, action)
}

// cancelRequest cancels the actor's own pending request, or a pending or approved one that the
// actor may review. Cancelling a cancelled request changes nothing.
func cancelRequest(tx *gorm.DB, id uuid.UUID, encryptedReason []byte) (Request, error) {
	actor := access.FromTx(tx)
	request, err := lockRequest(tx, id)
	switch {
	case err != nil:
		return request, err
	case request.MemberID != actor.MemberID && !canReview(actor, request):
		return request, apperror.NewForbidden("You can only cancel your own requests.")
	case request.Status == api.LeaveStatusCancelled:
		return request, nil
	case request.Status == api.LeaveStatusRejected:
		return request, newNotPendingError(request)
	case request.Status == api.LeaveStatusApproved && !canReview(actor, request):
		return request, apperror.NewForbidden("This leave is already approved. Ask a manager to cancel it.")
	}
	request.Status, request.CancelledBy, request.CancelledAt = api.LeaveStatusCancelled, &actor.MemberID, &actor.Now
	request.EncryptedCancelReason = encryptedReason
	return request, saveStatus(tx, &request, "cancel")
}

func saveStatus(tx *gorm.DB, request *Request, action string) error {
	request.UpdatedAt = access.FromTx(tx).Now
	if err := tx.Where("id = ?", request.ID).Select("*").Updates(request).Error; err != nil {
		return fmt.Errorf("%s leave request %s: %w", action, request.ID, err)
	}
	if err := audit.Record(tx, action, RequestEntity, request.ID); err != nil {
		return err
	}
	if err := syncStreakAwards(tx, *request); err != nil {
		return err
	}
	return notifyRequester(tx, *request)
}

// syncStreakAwards recalculates the member's streak after a decision on days that have begun,
// because approved leave does not break it.
func syncStreakAwards(tx *gorm.DB, request Request) error {
	actor := access.FromTx(tx)
	if request.DecidedAt == nil || request.StartDate.After(actor.Today()) {
		return nil
	}
	return gamification.SyncAttendanceAwards(tx, request.MemberID, request.StartDate.Start(actor.Company.Location))
}

func newNotPendingError(request Request) error {
	return apperror.NewConflict("leave_not_pending", fmt.Sprintf("This request has already been %s.", request.Status))
}
