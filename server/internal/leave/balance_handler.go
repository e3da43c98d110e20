package leave

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/member"
	"shiftyard/server/internal/optional"
)

// GetLeaveBalance implements GET /leave-balance.
func (h *Handler) GetLeaveBalance(ctx context.Context, request api.GetLeaveBalanceRequestObject) (api.GetLeaveBalanceResponseObject, error) {
	actor, tx := access.FromContext(ctx), h.store.Read(ctx)
	memberID := optional.GetOrDefault(request.Params.MemberID, actor.MemberID)
	if err := checkCanRead(actor, memberID); err != nil {
		return nil, err
	}
	if _, err := database.FindByID[member.Member](tx.Select("id"), memberID); err != nil {
		return nil, fmt.Errorf("load member %s: %w", memberID, err)
	}
	balance, err := loadBalance(tx, memberID, optional.GetOrDefault(request.Params.Year, actor.Today().Year()))
	return api.GetLeaveBalance200JSONResponse(balance), err
}

// UpdateLeaveAllowance implements PATCH /members/{id}/leave-allowance.
func (h *Handler) UpdateLeaveAllowance(ctx context.Context, request api.UpdateLeaveAllowanceRequestObject) (api.UpdateLeaveAllowanceResponseObject, error) {
	if !request.Body.Days.IsSpecified() {
		return nil, apperror.NewInvalidField("days", "This can’t be empty.")
	}
	var balance api.LeaveBalance
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		if err := setAllowance(tx, request.ID, optional.FromNullable(request.Body.Days)); err != nil {
			return err
		}
		balance, err = loadBalance(tx, request.ID, access.FromTx(tx).Today().Year())
		return err
	})
	return api.UpdateLeaveAllowance200JSONResponse(balance), err
}
