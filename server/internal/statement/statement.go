// Package statement explains a student's balance, entry by entry.
package statement

import (
	"context"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

// Service serves statements to admins.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// GetStatement returns the statement of a student. It requires an admin.
func (s *Service) GetStatement(ctx context.Context, studentID uuid.UUID) (api.Statement, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.Statement{}, err
	}
	return Load(ctx, s.db.Queries, admin.Course.ID, studentID)
}

// Load returns the statement of a student of the course. It does not authorize, and the Note of an
// entry is written by staff for staff.
func Load(ctx context.Context, queries *store.Queries, courseID, studentID uuid.UUID) (api.Statement, error) {
	fullName, err := queries.GetStudentName(ctx, store.GetStudentNameParams{CourseID: courseID, ID: studentID})
	if err != nil {
		return api.Statement{}, problem.NotFoundIfNoRows(err, "student")
	}
	rows, err := queries.ListStatementRows(ctx, store.ListStatementRowsParams{CourseID: courseID, StudentID: studentID})
	if err != nil {
		return api.Statement{}, err
	}

	statement := api.Statement{
		Student: api.NamedReference{ID: studentID, Name: fullName},
		Entries: make([]api.StatementEntry, len(rows)),
	}
	for index, row := range rows {
		entry := toEntry(row)
		if !entry.IsVoided {
			addToTotals(&statement, entry)
		}
		entry.BalanceMinor = statement.BalanceMinor
		statement.Entries[index] = entry
	}
	if err := addBreakdowns(statement.Entries, rows); err != nil {
		return api.Statement{}, err
	}
	slices.Reverse(statement.Entries)
	return statement, nil
}

func addToTotals(statement *api.Statement, entry api.StatementEntry) {
	statement.BalanceMinor += entry.AmountMinor
	switch entry.Kind {
	case api.StatementEntryKindPayment, api.StatementEntryKindOpeningCredit:
		statement.PaidMinor -= entry.AmountMinor
	case api.StatementEntryKindRefund:
		statement.RefundedMinor += entry.AmountMinor
	default:
		statement.ChargedMinor += entry.AmountMinor
	}
}

func toEntry(row store.ListStatementRowsRow) api.StatementEntry {
	entry := api.StatementEntry{
		ID:          strconv.FormatInt(row.SequenceNumber, 10),
		Kind:        api.StatementEntryKind(row.Kind),
		Date:        row.EntryDate,
		Title:       row.Title,
		AmountMinor: row.AmountMinor,
		IsVoided:    row.IsVoided,
		RecordID:    new(row.RecordID),
	}
	if row.Note != "" {
		entry.Note = new(row.Note)
	}
	switch entry.Kind {
	case api.StatementEntryKindAdjustment:
		entry.Adjustment = &api.StatementAdjustment{
			Kind:              api.ChargeAdjustmentKind(row.AdjustmentKind),
			AmountBeforeMinor: row.AmountBeforeMinor,
			AmountAfterMinor:  row.AmountBeforeMinor + row.AmountMinor,
		}
		fallthrough
	case api.StatementEntryKindCharge:
		entry.Month, entry.ChargeKind = new(row.MonthStart.Month()), new(api.ChargeKind(row.ChargeKind))
	case api.StatementEntryKindPayment:
		entry.Method, entry.ReceiptNumber = new(api.PaymentMethod(row.Method)), new(row.ReceiptNumber)
	case api.StatementEntryKindRefund:
		entry.Method = new(api.PaymentMethod(row.Method))
	case api.StatementEntryKindFreeze:
		entry.ID, entry.RecordID, entry.Month = row.MonthStart.Month().String(), nil, new(row.MonthStart.Month())
	case api.StatementEntryKindOpeningCredit:
	}
	return entry
}
