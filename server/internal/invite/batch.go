package invite

import (
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/accesscode"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/company"
	"shiftyard/server/internal/mail"
	"shiftyard/server/internal/member"
)

const mailBodyFormat = `%s has invited you to Shiftyard.

Open the Shiftyard app, tap “Use invite code” and enter:

%s

The code works once, within 7 days.
`

// createBatch issues and mails an invite for each of addresses that is not a member's.
func createBatch(tx *gorm.DB, outbox *mail.Outbox, addresses []string, role api.Role) (api.InviteBatch, error) {
	batch := api.InviteBatch{Invites: []api.Invite{}, MemberAddresses: []string{}, IsEmailEnabled: outbox.IsEnabled()}
	sender, err := company.Load(tx)
	if err != nil {
		return batch, err
	}
	members := tx.Model(&member.Member{}).Where("email IN ?", addresses)
	if err := members.Order("email").Pluck("email", &batch.MemberAddresses).Error; err != nil {
		return batch, fmt.Errorf("find members by address: %w", err)
	}
	for _, address := range addresses {
		if slices.Contains(batch.MemberAddresses, address) {
			continue
		}
		issued, err := createOrRenewInvite(tx, address, role)
		if err != nil {
			return batch, err
		}
		message := mail.Message{
			To:      address,
			Subject: "Your Shiftyard invite code",
			Body:    fmt.Sprintf(mailBodyFormat, sender.Name, accesscode.Format(issued.Code)),
		}
		if err := outbox.Add(tx, nil, message); err != nil {
			return batch, err
		}
		batch.Invites = append(batch.Invites, issued.toAPI())
	}
	return batch, nil
}

// createOrRenewInvite keeps the code of an unredeemed invite to address, so that pasting a list
// twice does not invalidate the codes that people already have.
func createOrRenewInvite(tx *gorm.DB, address string, role api.Role) (Invite, error) {
	issued := newInvite(access.FromTx(tx), nil, role)
	issued.Email = &address
	renewal := clause.OnConflict{
		Columns:   []clause.Column{{Name: "company_id"}, {Name: "email"}},
		DoUpdates: clause.AssignmentColumns([]string{"role", "expires_at", "updated_at"}),
	}
	storedColumns := clause.Returning{Columns: []clause.Column{{Name: "id"}, {Name: "code"}}}
	if err := tx.Clauses(renewal, storedColumns).Create(&issued).Error; err != nil {
		return Invite{}, fmt.Errorf("create or renew invite: %w", err)
	}
	return issued, audit.Record(tx, audit.ActionCreate, Entity, issued.ID)
}
