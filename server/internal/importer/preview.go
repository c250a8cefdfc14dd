package importer

import (
	"slices"

	"classtally/server/api"
	"classtally/server/internal/collection"
	"classtally/server/internal/importer/roster"
	"classtally/server/internal/importer/spreadsheet"
	"classtally/server/internal/money"
)

func toPreview(file parsedFile, plan roster.Plan) api.ImportPreview {
	skippedRows := slices.Concat(file.skippedRows, plan.SkippedRows)
	slices.SortFunc(skippedRows, func(a, b roster.SkippedRow) int { return a.RowNumber - b.RowNumber })
	head := file.table.Rows[:min(len(file.table.Rows), spreadsheet.HeadRowCount)]

	return api.ImportPreview{
		SheetNames:      append([]string{}, file.table.SheetNames...),
		SheetName:       file.table.SheetName,
		HeaderRowNumber: file.layout.HeaderRowNumber,
		HasNameColumn:   file.layout.HasName(),
		HeadRows: collection.Map(head, func(row spreadsheet.Row) api.ImportHeadRow {
			return api.ImportHeadRow{RowNumber: row.Number, Text: roster.DescribeRow(row)}
		}),
		Columns: collection.Map(file.layout.Columns, func(column roster.Column) api.ImportColumn {
			return api.ImportColumn{Header: column.Header, Samples: column.Samples, Field: api.ImportField(column.Field)}
		}),
		GroupMatches: collection.Map(plan.GroupMatches, toGroupMatch),
		Students:     collection.Map(plan.Students, toStudent),
		Duplicates: collection.Map(plan.Duplicates, func(duplicate roster.Duplicate) api.ImportDuplicate {
			return api.ImportDuplicate{
				RowNumber: duplicate.RowNumber, FullName: duplicate.FullName, Reason: duplicate.Reason,
				IsInFile: duplicate.IsInFile, IsDistinct: duplicate.IsDistinct,
			}
		}),
		InvalidRows: collection.Map(plan.InvalidRecords, func(record roster.Record) api.ImportInvalidRow {
			return api.ImportInvalidRow{RowNumber: record.RowNumber, FullName: record.FullName, Messages: record.Errors}
		}),
		SkippedRows: collection.Map(skippedRows, func(row roster.SkippedRow) api.ImportSkippedRow {
			return api.ImportSkippedRow{RowNumber: row.RowNumber, Text: row.Text, Reason: row.Reason}
		}),
		Totals: computeTotals(plan),
	}
}

func toGroupMatch(match *roster.GroupMatch) api.ImportGroupMatch {
	return api.ImportGroupMatch{
		Name: match.Name, RowCount: match.RowCount, IsResolved: match.IsResolved,
		Groups: collection.Map(match.Groups, func(group roster.Group) api.NamedReference {
			return api.NamedReference{ID: group.ID, Name: group.Name}
		}),
	}
}

func toStudent(student *roster.Student) api.ImportStudent {
	return api.ImportStudent{
		RowNumbers: student.ListRowNumbers(), FullName: student.FullName, Phone: student.Phone, ParentPhone: student.ParentPhone,
		GroupNames:          collection.Map(student.ListGroups(), func(group roster.Group) string { return group.Name }),
		DiscountBasisPoints: student.GetDiscount(), OpeningBalanceMinor: student.SumOpeningBalance(),
	}
}

func computeTotals(plan roster.Plan) api.ImportTotals {
	totals := api.ImportTotals{StudentCount: len(plan.Students)}
	for _, student := range plan.Students {
		balanceMinor := student.SumOpeningBalance()
		totals.OpeningDebtMinor += max(balanceMinor, 0)
		totals.OpeningCreditMinor += max(-balanceMinor, 0)
		for _, group := range student.ListGroups() {
			totals.EnrollmentCount++
			totals.MonthlyFeesMinor += money.ComputeCharge(group.MonthlyFeeMinor, student.GetDiscount(), 1, 1)
		}
	}
	return totals
}
