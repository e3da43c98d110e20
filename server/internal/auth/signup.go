package auth

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/company"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/invite"
	"shiftyard/server/internal/member"
	"shiftyard/server/internal/optional"
)

// SignUp implements POST /auth/signup.
func (h *Handler) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	input := *request.Body
	if (input.CompanyName == nil) == (input.InviteCode == nil) {
		return nil, apperror.NewRuleViolation("invalid_value", "Enter either a company name or an invite code.")
	}
	input.Email = member.NormalizeEmail(input.Email)
	// This comes before the invite code, so that a retry after a lost response is sent to sign-in.
	_, isTaken, err := h.findAccount(ctx, input.Email)
	if err != nil {
		return nil, err
	}
	if isTaken {
		return nil, newEmailTakenError()
	}
	if input.InviteCode != nil {
		response, err := h.joinCompany(ctx, input)
		return api.SignUp201JSONResponse(response), err
	}
	response, err := h.signUpMember(ctx, database.NewID(), input, func(tx *gorm.DB, account member.Member) error {
		if err := company.Create(tx, *input.CompanyName, input.TimeZone, input.Currency); err != nil {
			return err
		}
		if err := createMember(tx, account, api.RoleAdmin); err != nil {
			return err
		}
		return audit.Record(tx, audit.ActionCreate, company.Entity, access.FromTx(tx).Company.ID)
	})
	return api.SignUp201JSONResponse(response), err
}

func (h *Handler) joinCompany(ctx context.Context, input api.SignUpInput) (api.AuthSession, error) {
	var accepted *invite.Invite
	isValid, err := h.limiter.LimitFailures(ctx, getInviteCodeLimits(ctx, input.Email), func() (_ bool, err error) {
		accepted, err = invite.FindOpen(ctx, h.store, *input.InviteCode, h.clock.Now(ctx))
		return accepted != nil, err
	})
	if err != nil {
		return api.AuthSession{}, err
	}
	if !isValid {
		return api.AuthSession{}, invite.NewInvalidCodeError()
	}
	return h.signUpMember(ctx, accepted.CompanyID, input, func(tx *gorm.DB, account member.Member) error {
		if err := createMember(tx, account, accepted.Role); err != nil {
			return err
		}
		return invite.Redeem(tx, accepted.ID)
	})
}

// signUpMember builds the account of input, and signs it in within the transaction in which
// storeAccount stores it.
func (h *Handler) signUpMember(
	ctx context.Context, companyID uuid.UUID, input api.SignUpInput, storeAccount func(*gorm.DB, member.Member) error,
) (response api.AuthSession, err error) {
	passwordHash, err := hashPassword("password", input.Password)
	if err != nil {
		return response, err
	}
	localPart, _, _ := strings.Cut(input.Email, "@")
	account := member.Member{
		Key:          database.NewKey(nil),
		Name:         optional.GetOrDefault(optional.TrimText(input.Name), localPart),
		Email:        &input.Email,
		PasswordHash: &passwordHash,
		Active:       true,
	}
	err = h.store.Write(h.withActor(ctx, companyID, account.ID), func(tx *gorm.DB) (err error) {
		if err := storeAccount(tx, account); err != nil {
			return err
		}
		response, err = h.startSession(tx)
		return err
	})
	return response, err
}

func createMember(tx *gorm.DB, account member.Member, role api.Role) error {
	now := access.FromTx(tx).Now
	account.Role, account.CreatedAt, account.UpdatedAt = role, now, now
	err := tx.Create(&account).Error
	if database.ViolatesConstraint(err, "members_email_key") {
		return newEmailTakenError()
	}
	if err != nil {
		return fmt.Errorf("create member: %w", err)
	}
	return audit.Record(tx, audit.ActionCreate, member.Entity, account.ID)
}

func newEmailTakenError() error {
	refusal := apperror.NewConflict("email_taken", "This e-mail already has an account. Sign in instead.")
	refusal.Fields = map[string]string{"email": refusal.Message}
	return refusal
}
