package member

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/optional"
)

// Update applies changes to the member with memberID. Deactivation also signs them out everywhere.
func Update(tx *gorm.DB, memberID uuid.UUID, changes api.MemberUpdate) (Member, error) {
	isDemotion := changes.Role != nil && *changes.Role != api.RoleAdmin
	isDeactivation := changes.Active != nil && !*changes.Active
	if isDemotion || isDeactivation {
		if err := RefuseLastAdmin(tx, memberID); err != nil {
			return Member{}, err
		}
	}
	original, err := database.LockByID[Member](tx, memberID)
	if err != nil {
		return Member{}, fmt.Errorf("lock member %s: %w", memberID, err)
	}
	if original.ErasedAt != nil {
		return Member{}, apperror.NewRuleViolation("member_erased", "This person has been erased, and can’t be changed.")
	}
	updated := original
	updated.Name = optional.GetOrDefault(optional.TrimText(changes.Name), original.Name)
	updated.Role = optional.GetOrDefault(changes.Role, original.Role)
	updated.Active = optional.GetOrDefault(changes.Active, original.Active)
	if updated == original {
		return original, nil
	}
	updated.UpdatedAt = access.FromTx(tx).Now
	if err := tx.Where("id = ?", memberID).Select("name", "role", "active", "updated_at").Updates(&updated).Error; err != nil {
		return Member{}, fmt.Errorf("update member %s: %w", memberID, err)
	}
	if isDeactivation {
		if err := RevokeAuthSessions(tx, memberID, uuid.Nil); err != nil {
			return Member{}, err
		}
	}
	return updated, audit.Record(tx, getAuditAction(original, updated), Entity, memberID)
}

func getAuditAction(original, updated Member) string {
	switch {
	case original.Active && !updated.Active:
		return "deactivate"
	case !original.Active && updated.Active:
		return "activate"
	case original.Role != updated.Role:
		return "change_role"
	default:
		return audit.ActionUpdate
	}
}

// RefuseLastAdmin returns a 422 if memberID is the only active admin. It locks the active admins
// until tx ends, so two of them cannot remove each other at the same time.
func RefuseLastAdmin(tx *gorm.DB, memberID uuid.UUID) error {
	adminIDs, err := ListAdminIDs(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}))
	if err != nil {
		return err
	}
	if slices.Equal(adminIDs, []uuid.UUID{memberID}) {
		return apperror.NewRuleViolation("last_admin", "A company needs an admin. Make someone else an admin first.")
	}
	return nil
}

// ListAdminIDs returns the active admins.
func ListAdminIDs(tx *gorm.DB) ([]uuid.UUID, error) {
	var adminIDs []uuid.UUID
	if err := tx.Model(&Member{}).Where("active AND role = ?", api.RoleAdmin).Order("id").Pluck("id", &adminIDs).Error; err != nil {
		return nil, fmt.Errorf("list admins: %w", err)
	}
	return adminIDs, nil
}

// RevokeAuthSessions signs memberID out everywhere but in keptSessionID, which may be uuid.Nil.
func RevokeAuthSessions(tx *gorm.DB, memberID, keptSessionID uuid.UUID) error {
	const statement = `
		UPDATE auth_sessions SET revoked_at = @now
		WHERE company_id = @company_id AND member_id = @member_id AND id <> @kept_id AND revoked_at IS NULL`
	args := database.Args{"now": access.FromTx(tx).Now, "member_id": memberID, "kept_id": keptSessionID}
	if err := database.Exec(tx, statement, args).Error; err != nil {
		return fmt.Errorf("revoke auth sessions of member %s: %w", memberID, err)
	}
	return nil
}
