package importer_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

const firstSheet = "Sheet1"

func newWorkbook(t *testing.T, rows ...[]any) *excelize.File {
	t.Helper()
	workbook := excelize.NewFile()
	for index, row := range rows {
		require.NoError(t, workbook.SetSheetRow(firstSheet, fmt.Sprintf("A%d", index+1), &row))
	}
	return workbook
}

func setNumberFormat(t *testing.T, workbook *excelize.File, cell, format string) {
	t.Helper()
	style, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &format})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle(firstSheet, cell, cell, style))
}

func encodeWorkbook(t *testing.T, workbook *excelize.File) string {
	t.Helper()
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func TestStoredNumberIsReadWhateverItsFormat(t *testing.T) {
	company := newCompany(t)
	workbook := newWorkbook(t, []any{"Name", "Qty"}, []any{"Cement", 1250.125}, []any{"Sand", 1.255}, []any{"Lime", 0.30000000000000004})
	setNumberFormat(t, workbook, "B2", `#,##0 "kg"`)

	importFile(company, "materials", encodeWorkbook(t, workbook))

	assert.Equal(t, map[string]string{"Cement": "1250.125", "Sand": "1.255", "Lime": "0.3"}, listQuantities(company))
}

func TestNumbersStoredAsTextFollowTheirSeparator(t *testing.T) {
	company := newCompany(t)

	importFile(company, "materials", encodeWorkbook(t, newWorkbook(t, []any{"Name", "Qty"}, []any{"Cement", "1.255"}, []any{"Sand", "2,5"})))

	assert.Equal(t, map[string]string{"Cement": "1255", "Sand": "2.5"}, listQuantities(company))
}

func TestDateInAQuantityColumnIsAnError(t *testing.T) {
	company := newCompany(t)
	workbook := newWorkbook(t, []any{"Name", "Qty"}, []any{"Cement", 46509})
	setNumberFormat(t, workbook, "B2", "dd.mm.yyyy")

	sendFile(company, "materials", encodeWorkbook(t, workbook)).RequireError(http.StatusUnprocessableEntity, "invalid_rows")

	assert.Empty(t, listQuantities(company))
}

func TestNumericCodesKeepEveryDigit(t *testing.T) {
	company := newCompany(t)
	workbook := newWorkbook(t, []any{"Name", "Tag"}, []any{"Van", 42}, []any{"Mixer", 4006381333931})
	setNumberFormat(t, workbook, "B2", "00000")
	setNumberFormat(t, workbook, "B3", "0.00E+00")

	importFile(company, "assets", encodeWorkbook(t, workbook))

	assert.Equal(t, "00042", findAsset(t, company, "Van").Tag.MustGet())
	assert.Equal(t, "4006381333931", findAsset(t, company, "Mixer").Tag.MustGet())
}

func TestStoredDateIsNeverAmbiguous(t *testing.T) {
	company := newCompany(t)
	workbook := newWorkbook(t, []any{"Name", "Service due"}, []any{"Van", time.Date(2027, time.March, 4, 0, 0, 0, 0, time.UTC)})
	setNumberFormat(t, workbook, "B2", "dd/mm/yy")

	importFile(company, "assets", encodeWorkbook(t, workbook))

	assert.Equal(t, "2027-03-04", findAsset(t, company, "Van").ServiceDue.MustGet().String())
}

func TestWorksheetWithAKnownHeaderIsChosen(t *testing.T) {
	company := newCompany(t)
	workbook := newWorkbook(t, []any{"How to fill in this workbook"})
	_, err := workbook.NewSheet("Stock")
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetRow("Stock", "B3", &[]any{"Name", "Qty"}))
	require.NoError(t, workbook.SetSheetRow("Stock", "B5", &[]any{"Cement", 4}))

	result := importFile(company, "materials", encodeWorkbook(t, workbook))

	assert.Equal(t, "Stock", *result.SheetName)
	assert.Equal(t, 5, result.Preview[0].RowNumber)
}

func TestSmallArchiveWithAHugePartIsRefused(t *testing.T) {
	company := newCompany(t)
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	part, err := archive.Create("xl/worksheets/sheet1.xml")
	require.NoError(t, err)
	_, err = part.Write(make([]byte, 65<<20))
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	refusal := sendFile(company, "materials", content.String()).RequireError(http.StatusRequestEntityTooLarge, "too_large")

	assert.Contains(t, refusal.Message, "once unpacked")
}

func TestLongSharedStringInManyCellsIsRefused(t *testing.T) {
	company := newCompany(t)
	row := slices.Repeat([]any{strings.Repeat("x", 32_000)}, 100)

	refusal := sendFile(company, "materials", encodeWorkbook(t, newWorkbook(t, slices.Repeat([][]any{row}, 22)...))).
		RequireError(http.StatusRequestEntityTooLarge, "too_large")

	assert.Contains(t, refusal.Message, "once unpacked")
}

func TestWholeNumberStoredWithAPointIsNotText(t *testing.T) {
	company := newCompany(t)
	workbook := newWorkbook(t, []any{"Name", "Qty"}, []any{"Cement"}, []any{"Sand", 1.255})
	require.NoError(t, workbook.SetCellDefault(firstSheet, "B2", "12.0"))

	importFile(company, "materials", encodeWorkbook(t, workbook))

	assert.Equal(t, map[string]string{"Cement": "12", "Sand": "1.255"}, listQuantities(company))
}

func TestSparseWorksheetWithMillionsOfCellsIsRefused(t *testing.T) {
	company := newCompany(t)
	workbook := excelize.NewFile()
	writer, err := workbook.NewStreamWriter(firstSheet)
	require.NoError(t, err)
	for rowNumber := 1; rowNumber <= 20_000; rowNumber++ {
		require.NoError(t, writer.SetRow(fmt.Sprintf("IV%d", rowNumber), []any{1}))
	}
	require.NoError(t, writer.Flush())

	refusal := sendFile(company, "materials", encodeWorkbook(t, workbook)).RequireError(http.StatusRequestEntityTooLarge, "too_large")

	assert.Contains(t, refusal.Message, "once unpacked")
}
