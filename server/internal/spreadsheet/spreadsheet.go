// Package spreadsheet reads the rows of a CSV or xlsx file, within fixed limits.
package spreadsheet

import (
	"bytes"
	"net/http"
	"slices"
	"strings"

	"shiftyard/server/internal/apperror"
)

// HeadRowCount is the number of leading rows among which the header must be.
const HeadRowCount = 20

const (
	maxDataRowCount = 50_000
	maxColumnCount  = 256
)

var (
	zipSignature = []byte("PK\x03\x04")
	// An OLE container holds an .xls file, or an xlsx file with a password.
	oleSignature = []byte("\xD0\xCF\x11\xE0")
)

// Cell is one value of a row.
type Cell struct {
	// Text is what a spreadsheet program shows, without surrounding white space.
	Text string
	// Number is the unformatted value of a workbook's number or date, with a decimal point. It is
	// empty for other cells.
	Number string
}

// Row is a row with at least one value.
type Row struct {
	// Number is one-based, and counts empty rows too.
	Number int
	Cells  []Cell
}

// GetCell returns the cell at index, or an empty one if the row is shorter.
func (r Row) GetCell(index int) Cell {
	if index >= len(r.Cells) {
		return Cell{}
	}
	return r.Cells[index]
}

// Sheet is the table of a file.
type Sheet struct {
	// Name is the worksheet's name. It is empty for a CSV file.
	Name         string
	Rows         []Row
	UsesDate1904 bool
}

// Scorer rates the leading rows of a sheet: higher is more like the expected table, and 0 is not
// at all. It decides between the delimiters of a CSV file, and the worksheets of a workbook.
type Scorer func(head []Row) int

// Read returns the table in content. A file that cannot be read gives an *apperror.Error.
func Read(content []byte, scoreHead Scorer) (Sheet, error) {
	switch {
	case bytes.HasPrefix(content, zipSignature):
		return readWorkbook(content, scoreHead)
	case bytes.HasPrefix(content, oleSignature):
		return Sheet{}, newUnreadableError("This is an old Excel file, or it has a password. Save it as .xlsx without a password, and try again.")
	default:
		return readCSV(content, scoreHead)
	}
}

// CheckRowCount returns a 413 if dataRowCount is above the limit of one import.
func CheckRowCount(dataRowCount int) error {
	if dataRowCount > maxDataRowCount {
		return newTooLargeError("This file has more than 50,000 rows. Split it into smaller files.")
	}
	return nil
}

// appendRow adds row to rows unless it is empty.
func appendRow(rows []Row, row Row) ([]Row, error) {
	if !slices.ContainsFunc(row.Cells, hasText) {
		return rows, nil
	}
	if len(row.Cells) > maxColumnCount {
		if slices.ContainsFunc(row.Cells[maxColumnCount:], hasText) {
			return nil, newTooLargeError("This file has more than 256 columns. Delete the ones that you don’t need.")
		}
		row.Cells = slices.Clone(row.Cells[:maxColumnCount])
	}
	return append(rows, row), CheckRowCount(len(rows) - HeadRowCount)
}

func hasText(cell Cell) bool { return cell.Text != "" }

func toCells(texts []string) []Cell {
	cells := make([]Cell, len(texts))
	for index, text := range texts {
		cells[index].Text = strings.TrimSpace(text)
	}
	return cells
}

func newUnreadableError(message string) error {
	return apperror.NewRuleViolation("unreadable_file", message)
}

func newTooLargeError(message string) error {
	return apperror.New(http.StatusRequestEntityTooLarge, "too_large", message)
}
