package apitest

import (
	"context"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/billing"
)

// Enroll adds a student to a group from startDate, which is YYYY-MM-DD, with the default billing.
// It returns the enrollment's id.
func (c *Course) Enroll(studentID, groupID uuid.UUID, startDate string) uuid.UUID {
	c.t.Helper()
	c.Admin.Post("/enrollments", api.EnrollmentInput{StudentID: studentID, GroupID: groupID, StartDate: ParseDate(startDate)}).RequireSuccess()
	return QueryValue[uuid.UUID](c.Server,
		`SELECT id FROM enrollments WHERE student_id = $1 AND group_id = $2 ORDER BY id DESC LIMIT 1`, studentID, groupID)
}

// CreateEnrolledStudent adds a student and enrolls them as Enroll does. It returns the student's id.
func (c *Course) CreateEnrolledStudent(name string, groupID uuid.UUID, startDate string) uuid.UUID {
	c.t.Helper()
	studentID := c.CreateStudent(name)
	c.Enroll(studentID, groupID, startDate)
	return studentID
}

// BuildPayment returns a cash payment of today, with a new client id and the default split.
func BuildPayment(studentID uuid.UUID, amountMinor int64) api.PaymentInput {
	return api.PaymentInput{ClientID: GenerateClientID(), StudentID: studentID, AmountMinor: amountMinor, Method: api.PaymentMethodCash}
}

// RecordPayment takes a cash payment today, with the default split.
func (c *Course) RecordPayment(studentID uuid.UUID, amountMinor int64) api.PaymentRecord {
	c.t.Helper()
	return Decode[api.PaymentRecord](c.Admin.Post("/payments", BuildPayment(studentID, amountMinor)))
}

// RecordRefund returns a student's credit in cash today.
func (c *Course) RecordRefund(studentID uuid.UUID, amountMinor int64) api.RefundRecord {
	c.t.Helper()
	return *Decode[api.RefundResult](c.Admin.Post("/refunds", api.RefundInput{
		ClientID: new(GenerateClientID()), StudentID: studentID, AmountMinor: &amountMinor, Method: api.PaymentMethodCash,
	})).Refund
}

// VoidPayment voids a payment with the reason "Entered by mistake".
func (c *Course) VoidPayment(paymentID uuid.UUID) api.LedgerEffect {
	c.t.Helper()
	return Decode[api.LedgerEffect](c.Admin.Post("/payments/"+paymentID.String()+"/void", JSON{"reason": "Entered by mistake"}))
}

// FreezeMonth freezes month, which is YYYY-MM, for all of a student's groups.
func (c *Course) FreezeMonth(studentID uuid.UUID, month string) api.LedgerEffect {
	c.t.Helper()
	return Decode[api.LedgerEffect](c.Admin.Post("/students/"+studentID.String()+"/freeze", api.FreezeInput{Month: ParseMonth(month)}))
}

// RequireConsistentLedger fails the test when a ledger invariant or a stored total is wrong.
func (s *Server) RequireConsistentLedger() {
	s.t.Helper()
	// The test's own context is already cancelled when a cleanup function calls this.
	violations, err := billing.VerifyLedger(context.WithoutCancel(s.t.Context()), s.DB)
	require.NoError(s.t, err)
	require.Empty(s.t, violations)
}
