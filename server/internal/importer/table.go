package importer

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"

	"shiftyard/server/api"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/optional"
	"shiftyard/server/internal/spreadsheet"
)

const maxQuotedLength = 40

var totalsKeys = []string{"total", "totals", "grandtotal", "subtotal", "sum", "summe", "gesamt"}

// table is a sheet that is divided into its header and its data, with a column for each field.
type table struct {
	sheet  spreadsheet.Sheet
	fields []field
	// header has no cells if the file starts with data.
	header  spreadsheet.Row
	rows    []spreadsheet.Row
	columns []api.ImportColumn
	// columnIndexes has an entry for each field that has a column.
	columnIndexes map[string]int
	// headerQuestion is set if no row has a known header.
	headerQuestion *api.ImportQuestion
}

func readTable(content []byte, fields []field, options options) (*table, error) {
	sheet, err := spreadsheet.Read(content, func(head []spreadsheet.Row) int {
		_, matchCount := findHeader(head, fields)
		return matchCount
	})
	if err != nil {
		return nil, err
	}
	if len(sheet.Rows) == 0 {
		return nil, apperror.NewRuleViolation("empty_file", "This file is empty.")
	}
	t := &table{sheet: sheet, fields: fields, columnIndexes: map[string]int{}}
	t.separateHeader(options.FirstRow)
	if len(t.rows) == 0 {
		return nil, apperror.NewRuleViolation("empty_file", "This file has headings, but no rows below them.")
	}
	if err := spreadsheet.CheckRowCount(len(t.rows)); err != nil {
		return nil, err
	}
	t.describeColumns()
	return t, t.assignColumns(options.ColumnMapping)
}

func (t *table) separateHeader(firstRow *api.ImportFirstRow) {
	rows := t.sheet.Rows
	head := rows[:min(len(rows), spreadsheet.HeadRowCount)]
	headerIndex, matchCount := findHeader(head, t.fields)
	if matchCount == 0 {
		// A title above the table has only one value.
		headerIndex = max(0, slices.IndexFunc(head, func(row spreadsheet.Row) bool { return len(listTexts(row)) > 1 }))
		t.headerQuestion = newHeaderQuestion(rows[headerIndex], firstRow)
		if optional.GetOrDefault(firstRow, api.ImportFirstRowData) == api.ImportFirstRowData {
			t.rows = rows
			return
		}
	}
	t.header = rows[headerIndex]
	// Paged exports repeat the header.
	t.rows = slices.DeleteFunc(slices.Clone(rows[headerIndex:]), func(row spreadsheet.Row) bool {
		return slices.Equal(row.Cells, t.header.Cells)
	})
}

func newHeaderQuestion(row spreadsheet.Row, answer *api.ImportFirstRow) *api.ImportQuestion {
	return &api.ImportQuestion{
		Parameter: "firstRow",
		Message:   fmt.Sprintf("Row %d reads %s. Are these the column headings?", row.Number, quoteText(strings.Join(listTexts(row), ", "))),
		Options: []api.ImportOption{
			{Value: string(api.ImportFirstRowHeader), Label: "Yes, headings"},
			{Value: string(api.ImportFirstRowData), Label: "No, import it too"},
		},
		Answer: (*string)(answer),
	}
}

func (t *table) describeColumns() {
	samples := make([]string, len(t.header.Cells))
	for _, row := range t.rows {
		for index, cell := range row.Cells {
			if index == len(samples) {
				samples = append(samples, "")
			}
			if samples[index] == "" {
				samples[index] = cell.Text
			}
		}
	}
	for index, sample := range samples {
		header := t.header.GetCell(index).Text
		if header == "" {
			letters, _ := excelize.ColumnNumberToName(index + 1) // A row has at most 256 cells.
			header = "Column " + letters
		}
		t.columns = append(t.columns, api.ImportColumn{Index: index, Header: truncateText(header), Sample: truncateText(sample)})
	}
}

// assignColumns applies mappingJSON, and gives every other field its best free column. A column
// with values is better than an empty one, because exports write every column that they know.
func (t *table) assignColumns(mappingJSON *string) error {
	invalidMapping := apperror.NewInvalidField("columnMapping", "The chosen columns don’t fit this file. Choose the file again.")
	var mapping map[string]*int
	if json.Unmarshal([]byte(optional.GetOrDefault(mappingJSON, "{}")), &mapping) != nil {
		return invalidMapping
	}
	for name, index := range mapping {
		isField := slices.ContainsFunc(t.fields, func(field field) bool { return field.name == name })
		if !isField || index != nil && (*index < 0 || *index >= len(t.columns)) {
			return invalidMapping
		}
		if index != nil {
			t.columnIndexes[name] = *index
		}
	}
	headerKeys := listHeaderKeys(t.header)
	for _, field := range t.fields {
		usedIndexes := slices.Collect(maps.Values(t.columnIndexes))
		candidates := slices.DeleteFunc(field.listMatchingColumns(headerKeys), func(index int) bool { return slices.Contains(usedIndexes, index) })
		if _, isMapped := mapping[field.name]; isMapped || len(candidates) == 0 {
			continue
		}
		firstWithValues := slices.IndexFunc(candidates, func(index int) bool { return t.columns[index].Sample != "" })
		t.columnIndexes[field.name] = candidates[max(firstWithValues, 0)]
	}
	return nil
}

// getCell returns the cell of fieldName in row, which is empty if the field has no column.
func (t *table) getCell(row spreadsheet.Row, fieldName string) spreadsheet.Cell {
	index, hasColumn := t.columnIndexes[fieldName]
	if !hasColumn {
		return spreadsheet.Cell{}
	}
	return row.GetCell(index)
}

func (t *table) hasNameColumn() bool {
	return slices.ContainsFunc(t.fields, func(field field) bool {
		_, hasColumn := t.columnIndexes[field.name]
		return field.providesName && hasColumn
	})
}

// isTotalsRow reports whether row is the last one, starts with a word such as "Total", and has no
// other value in a text field.
func (t *table) isTotalsRow(row spreadsheet.Row) bool {
	if row.Number != t.rows[len(t.rows)-1].Number {
		return false
	}
	label := listTexts(row)[0]
	return slices.Contains(totalsKeys, toKey(label)) && !slices.ContainsFunc(t.fields, func(field field) bool {
		text := t.getCell(row, field.name).Text
		return text != label && field.valueType == textValue && strings.ContainsFunc(text, isWordCharacter)
	})
}

// hasExcessCells reports whether a CSV row has values beyond the header, which means that a
// delimiter inside a value has shifted the columns.
func (t *table) hasExcessCells(row spreadsheet.Row) bool {
	columnCount := len(t.header.Cells)
	if t.sheet.Name != "" || columnCount == 0 || len(row.Cells) <= columnCount {
		return false
	}
	return len(listTexts(spreadsheet.Row{Cells: row.Cells[columnCount:]})) > 0
}

// listTexts returns the texts of the cells that are not empty.
func listTexts(row spreadsheet.Row) []string {
	var texts []string
	for _, cell := range row.Cells {
		if cell.Text != "" {
			texts = append(texts, cell.Text)
		}
	}
	return texts
}

func truncateText(text string) string {
	characterCount := 0
	for offset := range text {
		if characterCount++; characterCount > maxQuotedLength {
			return text[:offset] + "…"
		}
	}
	return text
}

func quoteText(text string) string { return "“" + truncateText(text) + "”" }
