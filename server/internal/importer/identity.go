package importer

import (
	"cmp"
	"fmt"
	"strings"

	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"shiftyard/server/internal/database"
)

// storedRowNumber stands for a record that is in the database.
const storedRowNumber = 0

// identity tells records apart: by Code (an e-mail address, a barcode or an asset tag) or, for a
// row without one, by Name. Letter case and spacing do not matter.
type identity struct{ Name, Code string }

// identitySet maps the known names and codes to the row that has them.
type identitySet struct{ rowNumbersByName, rowNumbersByCode map[string]int }

// loadIdentities returns the identities in tableName. Both names must be constants.
func loadIdentities(tx *gorm.DB, tableName, codeColumn string) (identitySet, error) {
	query := fmt.Sprintf(`SELECT name, coalesce(%s, '') AS code FROM %s WHERE company_id = @company_id`, codeColumn, tableName)
	var stored []identity
	if err := database.Raw(tx, query, nil).Scan(&stored).Error; err != nil {
		return identitySet{}, fmt.Errorf("load identities of %s: %w", tableName, err)
	}
	set := identitySet{rowNumbersByName: map[string]int{}, rowNumbersByCode: map[string]int{}}
	for _, identity := range stored {
		set.add(identity, storedRowNumber)
	}
	return set, nil
}

func (s identitySet) add(identity identity, rowNumber int) {
	s.rowNumbersByName[foldText(identity.Name)] = rowNumber
	s.rowNumbersByCode[foldText(identity.Code)] = rowNumber
}

// describeDuplicate returns the reason for skipping a row with identity, or "" if it is new.
func (s identitySet) describeDuplicate(identity identity) string {
	rowNumbers, text := s.rowNumbersByCode, cmp.Or(identity.Code, identity.Name)
	if identity.Code == "" {
		rowNumbers = s.rowNumbersByName
	}
	switch rowNumber, isKnown := rowNumbers[foldText(text)]; {
	case !isKnown:
		return ""
	case rowNumber == storedRowNumber:
		return quoteText(text) + " is already in Shiftyard."
	default:
		return fmt.Sprintf("%s is also in row %d.", quoteText(text), rowNumber)
	}
}

func foldText(text string) string {
	return strings.ToLower(norm.NFC.String(strings.Join(strings.Fields(text), " ")))
}
