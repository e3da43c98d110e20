package report

import (
	"fmt"

	"gorm.io/gorm"

	"shiftyard/server/internal/member"
)

// listMembers returns the ID, Name and Active of every member, former ones included, by name.
func listMembers(tx *gorm.DB) (members []member.Member, err error) {
	if err := tx.Select("id", "name", "active").Order("name, id").Find(&members).Error; err != nil {
		return nil, fmt.Errorf("list members: %w", err)
	}
	return members, nil
}
