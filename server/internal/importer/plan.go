package importer

import (
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/optional"
)

const (
	maxListedMessageCount = 100
	previewRowCount       = 20
)

// plan is a file whose rows have been read, but not yet compared with the stored records.
type plan[Input any] struct {
	target target[Input]
	// result has everything that does not depend on the stored records.
	result api.ImportResult
	rows   []validRow[Input]
}

type validRow[Input any] struct {
	number   int
	input    Input
	identity identity
	values   []api.ImportPreviewValue
}

func newPlan[Input any](t *table, target target[Input], options options) *plan[Input] {
	numbers, dates := newNumberConvention(t, options.DecimalSeparator), newDateConvention(t, options.DateOrder)
	p := &plan[Input]{target: target, result: newResult(t, t.headerQuestion, numbers.question, dates.question)}
	if !t.hasNameColumn() {
		p.addError(max(t.header.Number, 1), "No column is matched to Name. Choose the column that has the names.")
		return p
	}
	for _, row := range t.rows {
		if t.isTotalsRow(row) {
			addSkip(&p.result, row.Number, "This is a totals row.")
			continue
		}
		reader := rowReader{table: t, numbers: numbers, dates: dates, row: row}
		if t.hasExcessCells(row) {
			reader.problem = "This row has more values than there are headings. Put a value with a comma in quotation marks, or save the file as .xlsx."
		}
		input, identity := target.readRow(&reader)
		if !strings.ContainsFunc(identity.Name, isWordCharacter) {
			reader.reportProblem("name", "isn’t a name.")
		}
		if reader.problem != "" {
			p.addError(row.Number, reader.problem)
			continue
		}
		p.rows = append(p.rows, validRow[Input]{number: row.Number, input: input, identity: identity, values: reader.values})
	}
	return p
}

func newResult(t *table, questions ...*api.ImportQuestion) api.ImportResult {
	result := api.ImportResult{
		Columns: t.columns, Errors: []api.ImportRowMessage{}, Skips: []api.ImportRowMessage{},
		Questions: []api.ImportQuestion{}, Preview: []api.ImportPreviewRow{},
	}
	if t.sheet.Name != "" {
		result.SheetName = &t.sheet.Name
	}
	for _, question := range questions {
		if question != nil {
			result.Questions = append(result.Questions, *question)
		}
	}
	for _, field := range t.fields {
		description := api.ImportField{Name: field.name, Label: field.label, ColumnIndex: optional.ToNullable[int](nil)}
		if index, hasColumn := t.columnIndexes[field.name]; hasColumn {
			description.ColumnIndex.Set(index)
		}
		if field.defaultValue != "" {
			description.DefaultValue = &field.defaultValue
		}
		result.Fields = append(result.Fields, description)
	}
	return result
}

func (p *plan[Input]) addError(rowNumber int, message string) {
	if p.result.ErrorCount++; p.result.ErrorCount <= maxListedMessageCount {
		p.result.Errors = append(p.result.Errors, api.ImportRowMessage{RowNumber: rowNumber, Message: message})
	}
}

func addSkip(result *api.ImportResult, rowNumber int, message string) {
	if result.SkippedCount++; result.SkippedCount <= maxListedMessageCount {
		result.Skips = append(result.Skips, api.ImportRowMessage{RowNumber: rowNumber, Message: message})
	}
}

// getRefusal returns nil if the file has neither an open question nor an error.
func (p *plan[Input]) getRefusal() *api.ImportRefusal {
	refusal := &api.ImportRefusal{Errors: &p.result.Errors, Questions: &p.result.Questions}
	for _, question := range p.result.Questions {
		if question.Answer == nil {
			refusal.Code, refusal.Message = "ambiguous_file", "Nothing was imported. "+question.Message
			return refusal
		}
	}
	if p.result.ErrorCount == 0 {
		return nil
	}
	first := p.result.Errors[0]
	refusal.Code, refusal.Message = "invalid_rows", fmt.Sprintf("Nothing was imported. Row %d – %s", first.RowNumber, first.Message)
	return refusal
}

// resolve skips the rows that repeat a stored record or an earlier row, and returns the others.
func (p *plan[Input]) resolve(tx *gorm.DB) (api.ImportResult, []Input, error) {
	known, err := loadIdentities(tx, p.target.tableName, p.target.codeColumn)
	if err != nil {
		return api.ImportResult{}, nil, err
	}
	result := p.result
	result.Skips = slices.Clone(result.Skips)
	var inputs []Input
	for _, row := range p.rows {
		if reason := known.describeDuplicate(row.identity); reason != "" {
			addSkip(&result, row.number, reason)
			continue
		}
		known.add(row.identity, row.number)
		inputs = append(inputs, row.input)
		if len(result.Preview) < previewRowCount {
			result.Preview = append(result.Preview, row.toPreview())
		}
	}
	result.CreatedCount = len(inputs)
	slices.SortFunc(result.Skips, func(first, second api.ImportRowMessage) int { return first.RowNumber - second.RowNumber })
	return result, inputs, nil
}

func (r validRow[Input]) toPreview() api.ImportPreviewRow {
	values := slices.DeleteFunc(slices.Clone(r.values), func(value api.ImportPreviewValue) bool { return value.Text == r.identity.Name })
	return api.ImportPreviewRow{RowNumber: r.number, Name: r.identity.Name, Values: values}
}
