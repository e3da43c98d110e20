package privacy

import (
	"encoding/hex"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/company"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/encryption"
	"shiftyard/server/internal/member"
)

func exportMember(tx *gorm.DB, cipher *encryption.Cipher, subject member.Member) (api.MemberExport, error) {
	employer, err := company.Load(tx)
	if err != nil {
		return api.MemberExport{}, err
	}
	export := api.MemberExport{
		ExportedAt:  access.FromTx(tx).Now,
		CompanyName: employer.Name,
		Member:      subject.ToAPI(),
		Records:     map[string][]map[string]any{},
	}
	for _, table := range PersonalTables {
		records, err := exportTable(tx, cipher, table, subject.ID)
		if err != nil {
			return api.MemberExport{}, fmt.Errorf("export %s of member %s: %w", table.Name, subject.ID, err)
		}
		export.Records[toCamelCase(table.Name)] = records
	}
	return export, nil
}

// exportTable returns the member's own rows in full, and only the ID and the referring columns of
// the rows that merely mention them, because those hold other people's or the company's data.
func exportTable(tx *gorm.DB, cipher *encryption.Cipher, table PersonalTable, memberID uuid.UUID) ([]map[string]any, error) {
	memberColumns := table.ListMemberColumns()
	query := fmt.Sprintf("SELECT to_jsonb(stored) FROM %s stored WHERE company_id = @company_id AND @member_id IN (%s) ORDER BY stored",
		table.Name, strings.Join(memberColumns, ", "))
	var rowsJSON []string
	if err := database.Raw(tx, query, database.Args{"member_id": memberID}).Scan(&rowsJSON).Error; err != nil {
		return nil, err
	}
	records := make([]map[string]any, len(rowsJSON))
	for index, rowJSON := range rowsJSON {
		row, err := decodeRow(rowJSON)
		if err != nil {
			return nil, err
		}
		isOwnRow := row[table.OwnerColumn] == memberID.String()
		maps.DeleteFunc(row, func(column string, value any) bool {
			if isOwnRow {
				return slices.Contains(internalColumns, column) || slices.Contains(table.WithheldColumns, column)
			}
			return column != "id" && (value != memberID.String() || !slices.Contains(memberColumns, column))
		})
		if records[index], err = toRecord(cipher, row); err != nil {
			return nil, err
		}
	}
	return records, nil
}

// decodeRow keeps numbers as they are written, so that decimals stay exact.
func decodeRow(rowJSON string) (row map[string]any, err error) {
	decoder := json.NewDecoder(strings.NewReader(rowJSON))
	decoder.UseNumber()
	err = decoder.Decode(&row)
	return row, err
}

// toRecord names the columns of row as the API does, and decrypts the encrypted ones.
func toRecord(cipher *encryption.Cipher, row map[string]any) (map[string]any, error) {
	record := make(map[string]any, len(row))
	for column, value := range row {
		name, isEncrypted := strings.CutPrefix(column, "encrypted_")
		if literal, isSet := value.(string); isEncrypted && isSet {
			ciphertext, err := hex.DecodeString(strings.TrimPrefix(literal, `\x`))
			if err == nil {
				value, err = cipher.Decrypt(ciphertext)
			}
			if err != nil {
				return nil, fmt.Errorf("read column %s: %w", column, err)
			}
		}
		record[toCamelCase(name)] = value
	}
	return record, nil
}

func toCamelCase(snakeCase string) string {
	words := strings.Split(snakeCase, "_")
	for index, word := range words[1:] {
		words[index+1] = strings.ToUpper(word[:1]) + word[1:]
	}
	return strings.Join(words, "")
}
