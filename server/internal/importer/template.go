package importer

import (
	"bytes"
	"context"
	"errors"
	"fmt"

	"github.com/xuri/excelize/v2"

	"classtally/server/internal/access"
	"classtally/server/internal/importer/spreadsheet"
)

const (
	studentSheetName = "Students"
	helpSheetName    = "How to fill it in"
	// The built-in number format "@", which keeps the leading zero of a phone.
	textNumberFormat = 49
)

var (
	templateHeaders = []string{"Full name", "Phone", "Parent name", "Parent phone", "Group", "Discount %", "Opening debt"}
	templateHelp    = []string{
		"How to fill it in",
		"Write one row for each student. Only the full name is required.",
		"A student in two groups has two rows, with the same name and phone.",
		"Discount: a percentage from 0 to 100, such as 10.",
		"Opening debt: what the student owes today. Write a credit with a minus sign, such as -20.",
	}
)

// BuildTemplate returns a workbook with the columns of an import and a list of the course's groups.
// It has no example row, which could be imported by mistake.
func (s *Service) BuildTemplate(ctx context.Context) (*bytes.Buffer, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	groups, err := s.db.ListImportGroups(ctx, admin.Course.ID)
	if err != nil {
		return nil, err
	}
	groupColumn := []string{"Your groups"}
	for _, group := range groups {
		groupColumn = append(groupColumn, group.Name)
	}

	file := excelize.NewFile()
	headerStyle, headerErr := file.NewStyle(&excelize.Style{
		Font: &excelize.Font{Bold: true, Color: "FFFFFF"},
		Fill: excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{"5D3EDA"}},
	})
	textStyle, textErr := file.NewStyle(&excelize.Style{NumFmt: textNumberFormat})
	_, sheetErr := file.NewSheet(helpSheetName)
	err = errors.Join(headerErr, textErr, sheetErr,
		file.SetSheetName("Sheet1", studentSheetName),
		file.SetColWidth(studentSheetName, "A", "G", 22),
		file.SetColStyle(studentSheetName, "A:E", textStyle),
		file.SetSheetRow(studentSheetName, "A1", &templateHeaders),
		file.SetCellStyle(studentSheetName, "A1", "G1", headerStyle),
		file.SetPanes(studentSheetName, &excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}),
		file.SetColWidth(helpSheetName, "A", "A", 85),
		file.SetColWidth(helpSheetName, "B", "B", 30),
		file.SetSheetCol(helpSheetName, "A1", &templateHelp),
		file.SetSheetCol(helpSheetName, "B1", &groupColumn),
		file.SetCellStyle(helpSheetName, "A1", "B1", headerStyle),
		addGroupList(file, len(groups)),
	)
	if err != nil {
		return nil, fmt.Errorf("build import template: %w", err)
	}
	return file.WriteToBuffer()
}

// addGroupList offers the course's groups as a drop-down list in the Group column.
func addGroupList(file *excelize.File, groupCount int) error {
	if groupCount == 0 {
		return nil
	}
	validation := excelize.NewDataValidation(true)
	validation.SetSqref(fmt.Sprintf("E2:E%d", spreadsheet.MaxDataRowCount+1))
	validation.SetSqrefDropList(fmt.Sprintf("'%s'!$B$2:$B$%d", helpSheetName, groupCount+1))
	return file.AddDataValidation(studentSheetName, validation)
}
