package finance

import (
	"context"
	"time"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

// GetPayment returns a payment with what it settles now, its split and its refunds.
func (s *Service) GetPayment(ctx context.Context, paymentID uuid.UUID) (api.PaymentDetail, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.PaymentDetail{}, err
	}
	return LoadPayment(ctx, s.db, admin.Course, paymentID)
}

// LoadPayment returns the detail of a payment of course. It does not authorize.
func LoadPayment(ctx context.Context, db *database.DB, course access.Course, paymentID uuid.UUID) (detail api.PaymentDetail, err error) {
	err = db.RunInSnapshot(ctx, func(queries *store.Queries) error {
		row, err := queries.GetPaymentDetail(ctx, store.GetPaymentDetailParams{CourseID: course.ID, ID: paymentID})
		if err != nil {
			return problem.NotFoundIfNoRows(err, "payment")
		}
		detail = toPaymentDetail(row, course)
		if detail.Allocations, err = listAllocations(ctx, queries, course.ID, paymentID); err != nil {
			return err
		}
		if detail.Refunds, err = listPaymentRefunds(ctx, queries, course.ID, paymentID); err != nil {
			return err
		}
		detail.Splits, err = listSplitLines(ctx, queries, course.ID, paymentID)
		return err
	})
	return detail, err
}

// GetRefund returns a refund with the payments that it came from and its split.
func (s *Service) GetRefund(ctx context.Context, refundID uuid.UUID) (detail api.RefundDetail, err error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return detail, err
	}
	err = s.db.RunInSnapshot(ctx, func(queries *store.Queries) error {
		row, err := queries.GetRefundDetail(ctx, store.GetRefundDetailParams{CourseID: admin.Course.ID, ID: refundID})
		if err != nil {
			return problem.NotFoundIfNoRows(err, "refund")
		}
		detail = toRefundDetail(row, admin.Course)
		if detail.Sources, err = listRefundSources(ctx, queries, admin.Course.ID, refundID); err != nil {
			return err
		}
		detail.Splits, err = listSplitLines(ctx, queries, admin.Course.ID, refundID)
		return err
	})
	return detail, err
}

func toPaymentDetail(row store.GetPaymentDetailRow, course access.Course) api.PaymentDetail {
	payment := row.Payment
	detail := api.PaymentDetail{
		ID:                  payment.ID,
		ReceiptNumber:       payment.ReceiptNumber,
		Student:             api.NamedReference{ID: payment.StudentID, Name: row.StudentName},
		StudentBalanceMinor: row.StudentBalanceMinor,
		AmountMinor:         payment.AmountMinor,
		Method:              api.PaymentMethod(payment.Method),
		PaidOn:              payment.PaidOn,
		Note:                payment.Note,
		ReceivedBy:          api.NamedReference{ID: payment.ReceivedBy, Name: row.ReceiverName},
		RefundedMinor:       payment.RefundedMinor,
		Manual:              payment.IsSplitManual,
		Void:                toCashVoid(course, payment.VoidedAt, payment.VoidReason),
	}
	if detail.Void == nil {
		detail.CreditMinor = payment.AmountMinor - payment.AllocatedMinor - payment.RefundedMinor
	}
	return detail
}

func toRefundDetail(row store.GetRefundDetailRow, course access.Course) api.RefundDetail {
	refund := row.Refund
	return api.RefundDetail{
		ID:                  refund.ID,
		Student:             api.NamedReference{ID: refund.StudentID, Name: row.StudentName},
		StudentBalanceMinor: row.StudentBalanceMinor,
		AmountMinor:         refund.AmountMinor,
		Method:              api.PaymentMethod(refund.Method),
		RefundedOn:          refund.RefundedOn,
		Note:                refund.Note,
		HandedOverBy:        api.NamedReference{ID: refund.HandedOverBy, Name: row.StaffName},
		Void:                toCashVoid(course, refund.VoidedAt, refund.VoidReason),
	}
}

func toCashVoid(course access.Course, voidedAt *time.Time, reason *string) *api.CashVoid {
	if voidedAt == nil || reason == nil {
		return nil
	}
	return &api.CashVoid{Date: course.DateOf(*voidedAt), Reason: *reason}
}

func listAllocations(ctx context.Context, queries *store.Queries, courseID, paymentID uuid.UUID) ([]api.PaymentAllocation, error) {
	rows, err := queries.ListPaymentDetailAllocations(ctx, store.ListPaymentDetailAllocationsParams{CourseID: courseID, PaymentID: paymentID})
	allocations := make([]api.PaymentAllocation, len(rows))
	for index, row := range rows {
		allocations[index] = api.PaymentAllocation{ChargeID: row.ChargeID, Month: row.Month, Title: row.Title, AmountMinor: row.AmountMinor}
	}
	return allocations, err
}

func listPaymentRefunds(ctx context.Context, queries *store.Queries, courseID, paymentID uuid.UUID) ([]api.PaymentRefund, error) {
	rows, err := queries.ListPaymentDetailRefunds(ctx, store.ListPaymentDetailRefundsParams{CourseID: courseID, PaymentID: paymentID})
	refunds := make([]api.PaymentRefund, len(rows))
	for index, row := range rows {
		refunds[index] = api.PaymentRefund{ID: row.ID, RefundedOn: row.RefundedOn, AmountMinor: row.AmountMinor, IsVoided: row.IsVoided}
	}
	return refunds, err
}

func listRefundSources(ctx context.Context, queries *store.Queries, courseID, refundID uuid.UUID) ([]api.RefundSource, error) {
	rows, err := queries.ListRefundDetailSources(ctx, store.ListRefundDetailSourcesParams{CourseID: courseID, RefundID: refundID})
	sources := make([]api.RefundSource, len(rows))
	for index, row := range rows {
		sources[index] = api.RefundSource{PaymentID: row.PaymentID, ReceiptNumber: row.ReceiptNumber, PaidOn: row.PaidOn, AmountMinor: row.AmountMinor}
	}
	return sources, err
}

// listSplitLines returns the split of the payment or refund with recordID.
func listSplitLines(ctx context.Context, queries *store.Queries, courseID, recordID uuid.UUID) ([]api.SavedSplitLine, error) {
	rows, err := queries.ListSavedSplitLines(ctx, store.ListSavedSplitLinesParams{CourseID: courseID, RecordID: recordID})
	lines := make([]api.SavedSplitLine, len(rows))
	for index, row := range rows {
		lines[index] = api.SavedSplitLine{
			Teacher: api.NewOptionalReference(row.MembershipID, row.TeacherName), AmountMinor: row.AmountMinor, GroupNames: row.GroupNames,
		}
	}
	return lines, err
}
