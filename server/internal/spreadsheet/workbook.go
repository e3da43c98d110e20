package spreadsheet

import (
	"bytes"
	"errors"
	"math"
	"regexp"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"
)

const (
	maxWorksheetCount = 20
	// The empty cells before a value count too: a file omits them, but each takes memory once read.
	maxCellCount = 5_000_000
)

var (
	errDamagedWorkbook = newUnreadableError("This isn’t an .xlsx file, or it is damaged. Save it again as .xlsx or as “CSV UTF-8”.")
	numberPattern      = regexp.MustCompile(`^-?(0|[1-9]\d*)(\.\d+)?([eE][+-]?\d{1,3})?$`)
	// Text such as 1.250 ends in a zero that a stored number lacks; Google Sheets writes only 12.0.
	paddedDecimalsPattern = regexp.MustCompile(`\.\d+0$`)
)

func readWorkbook(content []byte, scoreHead Scorer) (Sheet, error) {
	if err := checkUnpackedSize(content); err != nil {
		return Sheet{}, err
	}
	// With equal limits, excelize writes no temporary file.
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{
		UnzipSizeLimit: maxUnpackedBytes, UnzipXMLSizeLimit: maxUnpackedBytes,
	})
	if err != nil {
		return Sheet{}, errDamagedWorkbook
	}
	defer workbook.Close()
	properties, err := workbook.GetWorkbookProps()
	if err != nil {
		return Sheet{}, errDamagedWorkbook
	}
	name, err := chooseWorksheet(workbook, scoreHead)
	if err != nil || name == "" {
		return Sheet{}, err
	}
	rows, err := readWorksheet(workbook, name, math.MaxInt)
	return Sheet{Name: name, Rows: rows, UsesDate1904: properties.Date1904 != nil && *properties.Date1904}, err
}

// chooseWorksheet returns the first visible worksheet with the best score, or "" if all are empty.
func chooseWorksheet(workbook *excelize.File, scoreHead Scorer) (string, error) {
	names := workbook.GetSheetList()
	bestName, bestScore := "", -1
	for _, name := range names[:min(len(names), maxWorksheetCount)] {
		isVisible, err := workbook.GetSheetVisible(name)
		if err != nil {
			return "", errDamagedWorkbook
		}
		if !isVisible {
			continue
		}
		head, err := readWorksheet(workbook, name, HeadRowCount)
		if err != nil {
			return "", err
		}
		if score := scoreHead(head); len(head) > 0 && score > bestScore {
			bestName, bestScore = name, score
		}
	}
	return bestName, nil
}

// readWorksheet reads each row twice: formatted, which keeps the leading zeros of a code, and raw,
// which keeps every decimal of a number.
func readWorksheet(workbook *excelize.File, name string, maxRowCount int) ([]Row, error) {
	formatted, formattedErr := workbook.Rows(name)
	raw, rawErr := workbook.Rows(name)
	if errors.Join(formattedErr, rawErr) != nil {
		return nil, errDamagedWorkbook
	}
	defer formatted.Close()
	defer raw.Close()
	var rows []Row
	cellCount := 0
	for rowNumber := 1; len(rows) < maxRowCount && formatted.Next() && raw.Next(); rowNumber++ {
		texts, formattedErr := formatted.Columns()
		values, rawErr := raw.Columns(excelize.Options{RawCellValue: true})
		if errors.Join(formattedErr, rawErr) != nil {
			return nil, errDamagedWorkbook
		}
		if cellCount += len(values); cellCount > maxCellCount {
			return nil, errUnpacksTooLarge
		}
		var err error
		if rows, err = appendRow(rows, Row{Number: rowNumber, Cells: combineCells(texts, values)}); err != nil {
			return nil, err
		}
	}
	if formatted.Error() != nil {
		return nil, errDamagedWorkbook
	}
	return rows, nil
}

// combineCells infers the cell types, which excelize's streaming reader does not report.
func combineCells(texts, values []string) []Cell {
	cells := toCells(append(texts, make([]string, max(0, len(values)-len(texts)))...))
	for index, value := range values {
		cell := &cells[index]
		isFormatted := cell.Text != value
		if !numberPattern.MatchString(value) || !isFormatted && paddedDecimalsPattern.MatchString(value) {
			continue
		}
		number, err := strconv.ParseFloat(value, 64)
		if err != nil {
			continue
		}
		cell.Number = strconv.FormatFloat(number, 'f', -1, 64)
		// A format can hide a zero, or shorten a barcode to 4.00638E+12.
		if isFormatted && (cell.Text == "" || strings.Contains(cell.Text, "E+")) {
			cell.Text = cell.Number
		}
	}
	return cells
}
