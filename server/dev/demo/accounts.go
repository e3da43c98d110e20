package demo

import (
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"strings"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm/clause"

	"shiftyard/server/api"
	"shiftyard/server/dev/standin"
	"shiftyard/server/internal/company"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/member"
)

const companyAgeDays = 120

type accountsFile struct {
	Password string
	Accounts []struct {
		Name  string
		Email string
		Role  api.Role
	}
}

// createCompany stores the company and its members. It returns false if the company exists.
func (s *seeder) createCompany(accountsPath string) (bool, error) {
	var file accountsFile
	content, err := os.ReadFile(filepath.Clean(accountsPath))
	if err == nil {
		err = json.Unmarshal(content, &file)
	}
	if err != nil {
		return false, fmt.Errorf("read demo accounts: %w", err)
	}
	createdAt := s.getTime(-companyAgeDays, 9, 0)
	result := s.server.Store.Read(database.AcrossCompanies(s.ctx)).Clauses(clause.OnConflict{DoNothing: true}).Create(&company.Company{
		ID: CompanyID, Name: "Northgate Construction", Modules: company.AllModules, TimeZone: timeZone, Currency: "GBP",
		LeaveDaysPerYear: 20, CreatedAt: createdAt, UpdatedAt: createdAt,
	})
	if result.Error != nil || result.RowsAffected == 0 {
		return false, result.Error
	}
	ctx, err := s.server.Store.WithCompany(s.ctx, CompanyID, createdAt)
	if err != nil {
		return false, err
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(file.Password), bcrypt.MinCost)
	if err != nil {
		return false, fmt.Errorf("hash demo password: %w", err)
	}
	for _, account := range file.Accounts {
		memberKey, _, _ := strings.Cut(account.Email, "@")
		row := member.Member{
			Key: database.Key{ID: NewID("member", memberKey)}, Name: account.Name, Email: &account.Email,
			PasswordHash: new(string(passwordHash)), Role: account.Role, Active: true, CreatedAt: createdAt, UpdatedAt: createdAt,
		}
		if err := s.server.Store.Read(ctx).Create(&row).Error; err != nil {
			return false, fmt.Errorf("create demo member %s: %w", memberKey, err)
		}
		if s.authSessionIDs[memberKey], err = standin.CreateAuthSession(ctx, s.server.Store, row.ID, createdAt); err != nil {
			return false, err
		}
	}
	return true, nil
}
