// Package privacy exports and erases personal data, and shows the audit log.
package privacy

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/encryption"
	"shiftyard/server/internal/feature"
	"shiftyard/server/internal/member"
)

// Handler implements the privacy operations.
type Handler struct {
	store  *database.Store
	cipher *encryption.Cipher
}

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies) *Handler {
	return &Handler{store: dependencies.Store, cipher: dependencies.Cipher}
}

// ExportMember implements GET /members/{id}/export. It is the one read that the audit log records.
func (h *Handler) ExportMember(ctx context.Context, request api.ExportMemberRequestObject) (api.ExportMemberResponseObject, error) {
	var export api.MemberExport
	err := h.store.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		subject, err := database.FindByID[member.Member](tx, request.ID)
		if err != nil {
			return fmt.Errorf("load member %s: %w", request.ID, err)
		}
		if actor := access.FromTx(tx); !actor.IsAdmin() && actor.MemberID != subject.ID {
			return apperror.NewForbidden("You can export only your own data.")
		}
		export, err = exportMember(tx, h.cipher, subject)
		return err
	})
	if err != nil {
		return nil, err
	}
	err = h.store.Write(ctx, func(tx *gorm.DB) error { return audit.Record(tx, "export", member.Entity, request.ID) })
	return api.ExportMember200JSONResponse(export), err
}

// EraseMember implements DELETE /members/{id}.
func (h *Handler) EraseMember(ctx context.Context, request api.EraseMemberRequestObject) (api.EraseMemberResponseObject, error) {
	err := h.store.Write(ctx, func(tx *gorm.DB) error { return eraseMember(tx, request.ID) })
	return api.EraseMember204Response{}, err
}

// RequestErasure implements POST /me/erasure-request.
func (h *Handler) RequestErasure(ctx context.Context, _ api.RequestErasureRequestObject) (api.RequestErasureResponseObject, error) {
	var requester member.Member
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		requester, err = requestErasure(tx)
		return err
	})
	return api.RequestErasure200JSONResponse(requester.ToAPI()), err
}

// WithdrawErasureRequest implements DELETE /me/erasure-request.
func (h *Handler) WithdrawErasureRequest(ctx context.Context, _ api.WithdrawErasureRequestRequestObject) (api.WithdrawErasureRequestResponseObject, error) {
	var requester member.Member
	err := h.store.Write(ctx, func(tx *gorm.DB) (err error) {
		requester, err = withdrawErasureRequest(tx)
		return err
	})
	return api.WithdrawErasureRequest200JSONResponse(requester.ToAPI()), err
}
