package portal

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/finance"
	"classtally/server/internal/problem"
	"classtally/server/internal/statement"
)

// GetStatement returns the statement that admins see, without its notes and reasons.
func (s *Service) GetStatement(ctx context.Context, studentID uuid.UUID) (result api.PortalStatement, err error) {
	code, err := access.RequireCodeForStudent(ctx, studentID)
	if err != nil {
		return result, err
	}
	err = s.db.RunInSnapshot(ctx, func(queries *store.Queries) error {
		staffStatement, err := statement.Load(ctx, queries, code.Course.ID, studentID)
		if err != nil {
			return err
		}
		result = toStatement(staffStatement)
		result.UnpaidMonths, err = loadUnpaidMonths(ctx, queries, code.Course.ID, studentID)
		return err
	})
	return result, err
}

// GetReceipt returns the receipt of a linked student's payment. An opening credit has none.
func (s *Service) GetReceipt(ctx context.Context, paymentID uuid.UUID) (api.PortalReceipt, error) {
	code, err := access.RequireCode(ctx)
	if err != nil {
		return api.PortalReceipt{}, err
	}
	payment, err := finance.LoadPayment(ctx, s.db, code.Course, paymentID)
	if err != nil {
		return api.PortalReceipt{}, err
	}
	if !slices.Contains(code.StudentIDs, payment.Student.ID) || payment.ReceiptNumber == nil {
		return api.PortalReceipt{}, problem.NotFound("payment")
	}
	receipt := api.PortalReceipt{
		ReceiptNumber: *payment.ReceiptNumber,
		Student:       payment.Student,
		AmountMinor:   payment.AmountMinor,
		Method:        payment.Method,
		PaidOn:        payment.PaidOn,
		Allocations:   payment.Allocations,
		CreditMinor:   payment.CreditMinor,
		RefundedMinor: payment.RefundedMinor,
		ReceivedBy:    payment.ReceivedBy,
	}
	if payment.Void != nil {
		receipt.Void = &api.PortalVoid{Date: payment.Void.Date}
	}
	return receipt, nil
}

func loadUnpaidMonths(ctx context.Context, queries *store.Queries, courseID, studentID uuid.UUID) ([]calendar.Month, error) {
	rows, err := queries.ListStudentDebtMonths(ctx, store.ListStudentDebtMonthsParams{CourseID: courseID, StudentID: studentID})
	months := make([]calendar.Month, len(rows))
	for index, row := range rows {
		months[index] = row.Month
	}
	return months, err
}

// toStatement copies field by field, so that a field added for staff stays out of the portal.
func toStatement(source api.Statement) api.PortalStatement {
	entries := make([]api.PortalStatementEntry, len(source.Entries))
	for index, entry := range source.Entries {
		entries[index] = api.PortalStatementEntry{
			ID: entry.ID, Kind: entry.Kind, Date: entry.Date, Title: entry.Title,
			AmountMinor: entry.AmountMinor, BalanceMinor: entry.BalanceMinor, IsVoided: entry.IsVoided,
			RecordID: entry.RecordID, Month: entry.Month, ChargeKind: entry.ChargeKind, Breakdown: entry.Breakdown,
			Adjustment: entry.Adjustment, Method: entry.Method, ReceiptNumber: entry.ReceiptNumber,
		}
	}
	return api.PortalStatement{
		BalanceMinor: source.BalanceMinor, ChargedMinor: source.ChargedMinor,
		PaidMinor: source.PaidMinor, RefundedMinor: source.RefundedMinor, Entries: entries,
	}
}
