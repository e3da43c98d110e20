package importer

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin/binding"
	"github.com/go-playground/validator/v10"
	"github.com/shopspring/decimal"

	"shiftyard/server/api"
	"shiftyard/server/internal/cellvalue"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/numeric"
	"shiftyard/server/internal/spreadsheet"
)

// storedNumberScale rounds away a binary fraction's error, as in 27.829999999999998.
const storedNumberScale = 6

// choice is one value of an enumeration, with the words that mean it.
type choice[Value any] struct {
	value Value
	label string
	words []string
}

// rowReader reads the fields of one row. It collects what was read, and the row's first problem.
type rowReader struct {
	table   *table
	numbers *convention[string]
	dates   *convention[civil.Date]
	row     spreadsheet.Row

	values  []api.ImportPreviewValue
	problem string
}

func (r *rowReader) getField(name string) field {
	return r.table.fields[slices.IndexFunc(r.table.fields, func(field field) bool { return field.name == name })]
}

// getCell returns the cell of the field, or the field's default if the cell is empty. Spreadsheets
// write a dash for nothing.
func (r *rowReader) getCell(name string) (cell spreadsheet.Cell, isDefault bool) {
	cell = r.table.getCell(r.row, name)
	if cell.Text == "" || cell.Text == "-" && cell.Number == "" {
		return spreadsheet.Cell{Text: r.getField(name).defaultValue}, true
	}
	return cell, false
}

func (r *rowReader) addPreview(name, text string, isDefault bool) {
	if text != "" {
		r.values = append(r.values, api.ImportPreviewValue{Label: r.getField(name).label, Text: text, IsDefault: isDefault})
	}
}

// reportProblem names the column of the field, its value and cause, which continues the sentence.
func (r *rowReader) reportProblem(name, cause string) {
	column, value := r.getField(name).label, "the value"
	if index, hasColumn := r.table.columnIndexes[name]; hasColumn {
		column = r.table.columns[index].Header
	}
	if text := r.table.getCell(r.row, name).Text; text != "" {
		value = quoteText(text)
	}
	r.problem = cmp.Or(r.problem, fmt.Sprintf("%s: %s %s", column, value, cause))
}

func (r *rowReader) readText(name string) string {
	cell, isDefault := r.getCell(name)
	// Google Contacts joins several values with this mark.
	firstValue, _, _ := strings.Cut(cell.Text, " ::: ")
	text, ok := cellvalue.ParseText(firstValue)
	if !ok {
		r.reportProblem(name, "is a spreadsheet error, or has a character that can’t be saved.")
	}
	r.addPreview(name, text, isDefault)
	return text
}

// readCode reads text in which every digit counts, such as a phone number or a barcode.
func (r *rowReader) readCode(name string) string {
	code := r.readText(name)
	if cellvalue.IsShortenedCode(code) {
		r.reportProblem(name, "has lost its last digits. Format the column as text, and enter it again.")
	}
	return code
}

func (r *rowReader) readNumber(name string) *numeric.Input {
	cell, isDefault := r.getCell(name)
	number, preview, ok := r.numbers.read(cell.Text)
	if cell.Number != "" {
		stored, err := strconv.ParseFloat(cell.Number, 64)
		// A number that is formatted as a date, a time or a percentage is not the amount shown.
		if ok = err == nil && !strings.ContainsAny(cell.Text, ":%") && !r.isDate(cell.Text); ok {
			number = decimal.NewFromFloat(stored).Round(storedNumberScale).String()
			preview = number
		}
	}
	switch {
	case !ok:
		r.reportProblem(name, "isn’t a number.")
	case strings.HasPrefix(number, "-"):
		r.reportProblem(name, "is below zero.")
	}
	r.addPreview(name, preview, isDefault)
	return new(numeric.Input(number))
}

func (r *rowReader) isDate(text string) bool {
	return len(r.numbers.listReadings(text)) == 0 && len(r.dates.listReadings(text)) > 0
}

func (r *rowReader) readDate(name string) *civil.Date {
	cell, _ := r.getCell(name)
	if cell.Text == "" {
		return nil
	}
	if date, ok := cellvalue.ParseDateSerial(cmp.Or(cell.Number, cell.Text), r.table.sheet.UsesDate1904); ok {
		r.addPreview(name, r.dates.describe(date), false)
		return &date
	}
	date, preview, ok := r.dates.read(cmp.Or(cell.Number, cell.Text))
	if !ok {
		r.reportProblem(name, "isn’t a date. Write it like 2027-03-31.")
		return nil
	}
	r.addPreview(name, preview, false)
	return &date
}

// readChoice returns the first of choices that has a word of the cell. A choice without words
// takes any other text, which is then previewed as a default.
func readChoice[Value any](r *rowReader, name string, choices []choice[Value]) Value {
	cell, isDefault := r.getCell(name)
	words := append(listWords(cell.Text), toKey(cell.Text))
	// "Not available" must not match "available".
	isNegated := slices.Contains(words, "not") || slices.Contains(words, "no")
	var labels []string
	for _, choice := range choices {
		isMatch := !isNegated && slices.ContainsFunc(words, func(word string) bool {
			return slices.Contains(choice.words, word) || slices.Contains(choice.words, strings.TrimSuffix(word, "s"))
		})
		if isMatch || choice.words == nil {
			r.addPreview(name, choice.label, isDefault || !isMatch && !strings.EqualFold(cell.Text, choice.label))
			return choice.value
		}
		labels = append(labels, choice.label)
	}
	r.reportProblem(name, "isn’t one of: "+strings.Join(labels, ", ")+".")
	return choices[0].value
}

// validate checks request, the body that would create the record through the API, against the
// contract. The names of its properties must be names of fields.
func (r *rowReader) validate(request any) {
	failures, _ := errors.AsType[validator.ValidationErrors](binding.Validator.ValidateStruct(request))
	for _, failure := range failures {
		r.reportProblem(failure.Field(), describeFailure(failure))
	}
}

func describeFailure(failure validator.FieldError) string {
	switch failure.Tag() {
	case "required", "notblank":
		return "is missing."
	case "max":
		return fmt.Sprintf("is longer than %s characters.", failure.Param())
	case "decimal":
		return fmt.Sprintf("must be below one billion, with at most %s decimals.", failure.Param())
	case "address":
		return "isn’t an e-mail address."
	default:
		return "isn’t valid."
	}
}

// joinTexts joins the texts that are not empty.
func joinTexts(separator string, texts ...string) string {
	return strings.Join(slices.DeleteFunc(texts, func(text string) bool { return text == "" }), separator)
}
