// Package site manages the places that show a QR code, and verifies their codes.
package site

import (
	"fmt"
	"time"

	"shiftyard/server/api"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/encryption"
)

// Entity names a site in the audit log and in live updates.
const Entity = "site"

// Site is a place where members clock in.
type Site struct {
	edit.Record
	Name                      string
	EncryptedQRSecret         []byte `gorm:"column:encrypted_qr_secret"`
	EncryptedPreviousQRSecret []byte `gorm:"column:encrypted_previous_qr_secret"`
	SecretReplacedAt          *time.Time
	Active                    bool
	DeactivatedAt             *time.Time
}

// VerifyPayload reports whether a display of s showed payload while s was active.
//
// The previous secret verifies only timeslots that had expired when it was replaced. So a lost
// display's live codes are refused at once, and scans that wait on offline phones still count.
func (s Site) VerifyPayload(payload Payload, cipher *encryption.Cipher) (bool, error) {
	if s.DeactivatedAt != nil && !payload.Timeslot.Start().Before(*s.DeactivatedAt) {
		return false, nil
	}
	encryptedSecret := s.EncryptedQRSecret
	if s.SecretReplacedAt != nil && payload.Timeslot < GetTimeslot(*s.SecretReplacedAt)-1 {
		encryptedSecret = s.EncryptedPreviousQRSecret
	}
	secret, err := cipher.Decrypt(encryptedSecret)
	if err != nil {
		return false, fmt.Errorf("read secret of site %s: %w", s.ID, err)
	}
	return payload.isSignedWith(secret), nil
}

func (s Site) toAPI() api.Site {
	return api.Site{ID: s.ID, Name: s.Name, Active: s.Active, UpdatedAt: s.UpdatedAt}
}

func (s Site) toAPIWithSecret(cipher *encryption.Cipher) (api.Site, error) {
	secret, err := cipher.Decrypt(s.EncryptedQRSecret)
	if err != nil {
		return api.Site{}, fmt.Errorf("read secret of site %s: %w", s.ID, err)
	}
	response := s.toAPI()
	response.QrSecret = &secret
	return response, nil
}
