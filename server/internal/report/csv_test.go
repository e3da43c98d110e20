package report_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/internal/apitest"
)

const stockCSVPath = "/reports/stock?format=csv&from=2027-04-01&to=2027-04-30"

func (f fixture) addMaterialsNamed(names ...string) {
	for _, name := range names {
		f.create("/materials", apitest.JSON{"name": name, "unit": "pcs", "quantity": "2.5", "unitCost": "27.83"})
	}
}

func TestCSVIsUTF8WithAByteOrderMarkAndQuotedText(t *testing.T) {
	f := newFixture(t)
	f.addMaterialsNamed(`Pipe 1/2" & elbow, Köln`)

	response := f.Manager.Get(stockCSVPath)

	assert.Equal(t, "text/csv", response.Header.Get("Content-Type"))
	assert.Equal(t, "\uFEFFMaterial,Unit,Quantity,Unit cost,Value,Currency,In,Out,Used\r\n"+
		`"Pipe 1/2"" & elbow, Köln",pcs,2.5,27.83,69.575,EUR,2.5,0,0`+"\r\n", string(response.Body))
}

func TestCSVMarksTextThatASpreadsheetWouldConvert(t *testing.T) {
	f := newFixture(t)
	names := []string{"=1+1", "+49 30", "-2", "@SUM(A1)", "007", "1/2", "3-4", "1E5", "10:30", "50%", "MAR 1", "2 Sept", "TRUE"}
	f.addMaterialsNamed(names...)

	cells := getColumn(f.getCSV(stockCSVPath), "Material")

	for _, name := range names {
		assert.Contains(t, cells, "'"+name)
	}
}

func TestCSVLeavesOrdinaryTextAlone(t *testing.T) {
	f := newFixture(t)
	names := []string{"Cement 25 kg", "2x4 timber", "M12", "May Chen", "A=B", "Marble 20", "Decking 28"}
	f.addMaterialsNamed(names...)

	assert.ElementsMatch(t, names, getColumn(f.getCSV(stockCSVPath), "Material"))
}

func TestCSVWithDecimalCommasSeparatesCellsWithSemicolons(t *testing.T) {
	f := newFixture(t)
	f.addMaterialsNamed("Sand")

	lines := strings.Split(string(f.Manager.Get(stockCSVPath+"&decimalSeparator=comma").Body), "\r\n")

	assert.Equal(t, "Sand;pcs;2,5;27,83;69,575;EUR;2,5;0;0", lines[1])
}
