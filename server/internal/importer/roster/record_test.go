package roster_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/internal/importer/roster"
	"classtally/server/internal/importer/spreadsheet"
	"classtally/server/internal/money"
)

func parseCell(t *testing.T, header, value string) roster.Record {
	t.Helper()
	records, _ := parseRecords(t, []byte("Name\t"+header+"\nRobin Example\t"+value), usd)
	require.Len(t, records, 1)
	return records[0]
}

func parseWorkbookCell(t *testing.T, header string, value any) roster.Record {
	t.Helper()
	records, _ := parseRecords(t, createWorkbook(t, []any{"Name", header}, []any{"Robin Example", value}), usd)
	require.Len(t, records, 1)
	return records[0]
}

func TestAmountForms(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]int64{
		"90,5": 9050, "1 200": 120000, "1,200": 120000, "1,200.50": 120050, "1.200,50": 120050,
		"1'200.50": 120050, "1,20,000": 12000000, "$45.50": 4550, "45.50 usd": 4550, "USD.500": 50000,
		"-$20": -2000, "($20.00)": -2000, "−20": -2000, "20-": -2000, "45.-": 4500, "$ -": 0, "": 0,
		".5": 50, "0.125": 13, "45.499999999": 4550, "4.55E+01": 4550,
	} {
		actual := parseCell(t, "Debt", text)
		assert.Empty(t, actual.Errors, text)
		assert.Equal(t, expected, actual.OpeningBalanceMinor, text)
	}
}

func TestInvalidValuesNameTheirCause(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ header, value, expected string }{
		{"Debt", "twelve", "“twelve” is not an amount"},
		{"Debt", "n/a", "“n/a” is not an amount"},
		{"Debt", "€45", "“€45” is not an amount in USD"},
		{"Debt", "1,2,3", "“1,2,3” is not an amount"},
		{"Debt", "15.03.2027", "“15.03.2027” is not an amount"},
		{"Debt", "99999999999", "“99999999999” is too large an amount"},
		{"Discount", "120", "The discount 120 is outside 0 to 100"},
		{"Discount", "-5", "The discount -5 is outside 0 to 100"},
		{"Discount", "0.1", "The discount 0.1 can be read in two ways"},
		{"Discount", "half", "The discount “half” is not a percentage"},
		{"Phone", "9.945E+11", "has lost its digits"},
		{"Phone", "0550000101, 0550000102", "is not one phone number"},
		{"Parent", "#REF!", "is the spreadsheet error #REF!"},
		{"Parent", strings.Repeat("a", 121), "is longer than 120 characters"},
	} {
		actual := parseCell(t, testCase.header, testCase.value)
		require.Len(t, actual.Errors, 1, testCase.value)
		assert.Contains(t, actual.Errors[0], testCase.expected)
	}
}

func TestThreeDigitsAfterTheColumnsDecimalMarkAreAmbiguous(t *testing.T) {
	t.Parallel()
	records, _ := parseRecords(t, []byte("Name,Debt\nRobin,45.50\nNoor,33.333"), usd)

	assert.Equal(t, []string{"“33.333” can be read in two ways. Write 33333, or round the fraction"}, records[1].Errors)
}

func TestThreeDigitsAreAFractionInAThreeDecimalCurrency(t *testing.T) {
	t.Parallel()
	records, _ := parseRecords(t, []byte("Name,Debt\nRobin,1.250"), roster.Currency{Code: "KWD", MinorUnitDigits: 3})

	assert.Equal(t, int64(1250), records[0].OpeningBalanceMinor)
}

func TestWorkbookAmountIsTheStoredNumberNotTheDisplayedOne(t *testing.T) {
	t.Parallel()
	assert.Equal(t, int64(123457), parseWorkbookCell(t, "Debt", formattedNumber{1234.567, `#,##0`}).OpeningBalanceMinor)
}

func TestWorkbookDateIsNotAnAmount(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"“10-May” is a date, not an amount"}, parseWorkbookCell(t, "Debt", formattedNumber{46517, "d-mmm"}).Errors)
}

func TestWorkbookPercentFormats(t *testing.T) {
	t.Parallel()
	for number, expected := range map[formattedNumber]int{{0.1, "0%"}: 1000, {0.125, "0%"}: 1250, {10, `0"%"`}: 1000, {10, "0.00"}: 1000} {
		assert.Equal(t, &expected, parseWorkbookCell(t, "Discount", number).DiscountBasisPoints, number)
	}
}

func TestWorkbookPhoneStoredAsANumber(t *testing.T) {
	t.Parallel()
	for value, expected := range map[any]string{
		994550000101:                              "994550000101",
		formattedNumber{550000101, "0000000000"}:  "0550000101",
		formattedNumber{994550000101, "0.00E+00"}: "994550000101",
	} {
		assert.Equal(t, expected, parseWorkbookCell(t, "Phone", value).Phone)
	}
}

func TestDebtsWrittenWithAMinusSign(t *testing.T) {
	t.Parallel()
	table := readTable(t, []byte("Name,Balance\nRobin,-40"))

	records, _, err := roster.ParseRecords(table, roster.ResolveLayout(table, roster.LayoutChoice{}),
		roster.RecordOptions{Currency: usd, IsDebtNegative: true})

	require.NoError(t, err)
	assert.Equal(t, int64(4000), records[0].OpeningBalanceMinor)
}

func TestUnquotedSeparatorInAValueIsAnError(t *testing.T) {
	t.Parallel()
	records, _ := parseRecords(t, []byte("Name,Debt\nRobin,10\nNoor,1,200.00"), usd)

	require.Len(t, records[1].Errors, 1)
	assert.Contains(t, records[1].Errors[0], "more values than the header")
}

func TestRowsThatAreNotStudentsAreSkipped(t *testing.T) {
	t.Parallel()
	for row, expected := range map[string]string{
		",Grand total,,99":       "A total, not a student",
		"Итого:,,,99":            "A total, not a student",
		",Razem,,30":             "A total, not a student",
		"No,Name,Phone,Debt":     "Repeats the header",
		"3,,,":                   "No student details",
		",Printed on 12 January": "A note, not a student",
	} {
		records, skippedRows := parseRecords(t, []byte("No,Name,Phone,Debt\n1,Robin,0550000101,10\n2,Sum Yee,0550000102,20\n"+row), usd)
		assert.Len(t, records, 2, row)
		require.Len(t, skippedRows, 1, row)
		assert.Equal(t, expected, skippedRows[0].Reason, row)
	}
}

func TestOneRowAboveTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	table := readTable(t, []byte("Name\n"+strings.Repeat("Robin\n", spreadsheet.MaxDataRowCount+1)))

	_, _, err := roster.ParseRecords(table, roster.ResolveLayout(table, roster.LayoutChoice{}), roster.RecordOptions{Currency: usd})

	assert.ErrorIs(t, err, spreadsheet.ErrTooManyRows)
}

// FuzzParseAmount checks that an accepted amount is in range, and reads the same when written back.
func FuzzParseAmount(f *testing.F) {
	for _, seed := range []string{"90,5", "1 200", "1.200,50", "($20.00)", "45.-", "4.55E+01", "1e99", "Rs.500", "--"} {
		f.Add(seed)
	}
	parseAmount := func(t *testing.T, text string) (int64, bool) {
		cells := []spreadsheet.Cell{{Text: "Robin", Raw: "Robin"}, {Text: text, Raw: text}}
		layout := roster.Layout{Columns: []roster.Column{{Field: roster.FieldFullName}, {Field: roster.FieldOpeningBalance}}}
		records, _, err := roster.ParseRecords(spreadsheet.Table{Rows: []spreadsheet.Row{{Number: 1, Cells: cells}}}, layout,
			roster.RecordOptions{Currency: usd})
		require.NoError(t, err)
		return records[0].OpeningBalanceMinor, len(records[0].Errors) == 0
	}

	f.Fuzz(func(t *testing.T, text string) {
		expected, isAccepted := parseAmount(t, text)
		if !isAccepted {
			return
		}
		require.InDelta(t, 0, expected, money.MaxAmountMinor)
		actual, _ := parseAmount(t, money.Format(expected, usd.Code))
		require.Equal(t, expected, actual)
	})
}
