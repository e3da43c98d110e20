package spreadsheet

import (
	"cmp"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"math"
	"strings"
	"unicode/utf8"
)

var (
	// On a tie the earlier delimiter wins, because commas are the most common inside values.
	delimiters      = []rune{'\t', ';', ','}
	lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

func readCSV(content []byte, scoreHead Scorer) (Sheet, error) {
	text := string(content)
	if !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		return Sheet{}, newUnreadableError("This file isn’t UTF-8 text. In your spreadsheet program, save it as “CSV UTF-8” or as .xlsx, and try again.")
	}
	text = lineEndReplacer.Replace(strings.TrimPrefix(text, "\uFEFF"))
	delimiter := chooseDelimiter(text, scoreHead)
	rows, err := readRecords(newCSVReader(text, delimiter, false), math.MaxInt)
	if errors.Is(err, csv.ErrBareQuote) {
		// An inch mark, as in Pipe 1/2". Lazy quotes come second because they hide an unclosed quote.
		rows, err = readRecords(newCSVReader(text, delimiter, true), math.MaxInt)
	}
	if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
		return Sheet{}, newUnreadableError(fmt.Sprintf("Line %d has a quotation mark (\") that isn’t closed properly. Correct it, and try again.", parseError.StartLine))
	}
	return Sheet{Rows: rows}, err
}

// chooseDelimiter returns the delimiter with the best score or, between equal scores, the one
// that splits the most rows.
func chooseDelimiter(text string, scoreHead Scorer) rune {
	bestDelimiter, bestScore, bestSplitCount := delimiters[0], 0, 0
	for _, delimiter := range delimiters {
		head, err := readRecords(newCSVReader(text, delimiter, true), HeadRowCount)
		if err != nil {
			return delimiter // It exceeds a limit, which the full read reports.
		}
		score, splitCount := scoreHead(head), 0
		for _, row := range head {
			if len(row.Cells) > 1 {
				splitCount++
			}
		}
		if cmp.Or(cmp.Compare(score, bestScore), cmp.Compare(splitCount, bestSplitCount)) > 0 {
			bestDelimiter, bestScore, bestSplitCount = delimiter, score, splitCount
		}
	}
	return bestDelimiter
}

func newCSVReader(text string, delimiter rune, hasLazyQuotes bool) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.LazyQuotes = hasLazyQuotes
	// With tabs, trimming would drop empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

func readRecords(reader *csv.Reader, maxRowCount int) ([]Row, error) {
	var rows []Row
	// A line break inside a cell starts a new line of the file, but not a new row.
	embeddedLineCount := 0
	for len(rows) < maxRowCount {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, err
		}
		line, _ := reader.FieldPos(0)
		if rows, err = appendRow(rows, Row{Number: line - embeddedLineCount, Cells: toCells(record)}); err != nil {
			return nil, err
		}
		for _, text := range record {
			embeddedLineCount += strings.Count(text, "\n")
		}
	}
	return rows, nil
}
