package importer

import (
	"fmt"
	"slices"

	"shiftyard/server/api"
	"shiftyard/server/internal/cellvalue"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/spreadsheet"
)

// convention chooses between the two ways in which a file can write its numbers, or its dates.
// A value that can be read in only one way is read so, and settles the others. If the file has no
// such value, or has both kinds, the user is asked.
type convention[Value comparable] struct {
	parameter string
	choices   [2]string
	parse     func(text, choice string) (Value, bool)
	describe  func(Value) string
	// choice applies to ambiguous values. It is "" until it is settled or answered.
	choice string
	// question is set if the file does not settle an ambiguous value.
	question *api.ImportQuestion
}

func newNumberConvention(t *table, answer *api.ImportDecimalSeparator) *convention[string] {
	numbers := &convention[string]{
		parameter: "decimalSeparator",
		choices:   [2]string{string(api.ImportDecimalSeparatorPoint), string(api.ImportDecimalSeparatorComma)},
		parse: func(text, choice string) (string, bool) {
			number, ok := cellvalue.ParseNumber(text, api.ImportDecimalSeparator(choice))
			return number.String(), ok
		},
		describe: func(number string) string { return number },
	}
	clearTextNumbers(t, numbers)
	numbers.settle(t, numberValue, (*string)(answer))
	return numbers
}

func newDateConvention(t *table, answer *api.ImportDateOrder) *convention[civil.Date] {
	dates := &convention[civil.Date]{
		parameter: "dateOrder",
		choices:   [2]string{string(api.ImportDateOrderDayFirst), string(api.ImportDateOrderMonthFirst)},
		parse: func(text, choice string) (civil.Date, bool) {
			return cellvalue.ParseDate(text, api.ImportDateOrder(choice))
		},
		describe: func(date civil.Date) string { return date.Format("2 Jan 2006") },
	}
	dates.settle(t, dateValue, (*string)(answer))
	return dates
}

// clearTextNumbers handles a worksheet column that holds its numbers as text. There, the text
// 1.255 cannot be told from the stored number, so it is treated as ambiguous text.
func clearTextNumbers(t *table, numbers *convention[string]) {
	for _, field := range t.fields {
		if field.valueType != numberValue || !slices.ContainsFunc(t.rows, func(row spreadsheet.Row) bool {
			cell := t.getCell(row, field.name)
			return cell.Number == "" && len(numbers.listReadings(cell.Text)) > 0
		}) {
			continue
		}
		for _, row := range t.rows {
			if cell := t.getCell(row, field.name); cell.Number == cell.Text && len(numbers.listReadings(cell.Text)) > 1 {
				row.Cells[t.columnIndexes[field.name]].Number = ""
			}
		}
	}
}

// listReadings returns the distinct values that text can mean, in the order of choices.
func (c *convention[Value]) listReadings(text string) []Value {
	var readings []Value
	for _, choice := range c.choices {
		if value, ok := c.parse(text, choice); ok {
			readings = append(readings, value)
		}
	}
	return slices.Compact(readings)
}

func (c *convention[Value]) settle(t *table, valueType valueType, answer *string) {
	var provenChoices []string
	for _, row := range t.rows {
		for _, field := range t.fields {
			cell := t.getCell(row, field.name)
			if field.valueType != valueType || cell.Text == "" || cell.Number != "" {
				continue
			}
			first, fitsFirst := c.parse(cell.Text, c.choices[0])
			second, fitsSecond := c.parse(cell.Text, c.choices[1])
			switch {
			case fitsFirst && !fitsSecond:
				provenChoices = append(provenChoices, c.choices[0])
			case fitsSecond && !fitsFirst:
				provenChoices = append(provenChoices, c.choices[1])
			case fitsFirst && first != second && c.question == nil:
				c.question = &api.ImportQuestion{
					Parameter: c.parameter,
					Message:   fmt.Sprintf("Row %d has %s under %s. What does it mean?", row.Number, quoteText(cell.Text), field.label),
					Options:   []api.ImportOption{{Value: c.choices[0], Label: c.describe(first)}, {Value: c.choices[1], Label: c.describe(second)}},
					Answer:    answer,
				}
			}
		}
	}
	if answer != nil {
		c.choice = *answer
	} else if provenChoices = slices.Compact(provenChoices); len(provenChoices) == 1 {
		c.choice, c.question = provenChoices[0], nil
	}
}

// read returns the value of text, and the text to preview. While its question is open, which
// blocks the import, an ambiguous value is previewed as it is written.
func (c *convention[Value]) read(text string) (value Value, preview string, ok bool) {
	readings := c.listReadings(text)
	if len(readings) == 0 {
		return value, "", false
	}
	if len(readings) > 1 && c.choice == "" {
		return readings[0], text + " (?)", true
	}
	value = readings[0]
	if c.choice == c.choices[1] {
		value = readings[len(readings)-1]
	}
	return value, c.describe(value), true
}
