package reliability_test

import (
	"fmt"
	"net/http"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/apitest"
	"classtally/server/internal/billing"
	"classtally/server/internal/database/store"
)

// maxElapsedTime keeps a sequence within the lifetime of the admin's token.
const maxElapsedTime = 300 * 24 * time.Hour

// AdvanceClock sometimes skips the job, which leaves the due charges to the next write.
func (m *ledgerMachine) AdvanceClock(t *rapid.T) {
	if m.course.Clock.Now().Sub(apitest.StartTime) > maxElapsedTime {
		t.Skip("the clock is at its limit")
	}
	m.course.Clock.Advance(time.Duration(rapid.SampledFrom([]int{31, 9, 70}).Draw(t, "dayCount")) * 24 * time.Hour)
	if rapid.Bool().Draw(t, "runsJob") {
		require.NoError(t, m.course.App.Services.Billing.PostDueCharges(t.Context()))
	}
}

func (m *ledgerMachine) AddPayment(t *rapid.T) {
	m.recordPayment(t, apitest.BuildPayment(drawID(t, m.studentIDs, "studentIndex"), drawAmount(t)))
}

func (m *ledgerMachine) AddManualPayment(t *rapid.T) {
	input := apitest.BuildPayment(drawID(t, m.studentIDs, "studentIndex"), drawAmount(t))
	input.Splits = new(m.drawSplit(t, input.AmountMinor))
	m.recordPayment(t, input)
}

func (m *ledgerMachine) AddPaymentForCharge(t *rapid.T) {
	charge := m.drawCharge(t)
	input := apitest.BuildPayment(charge.StudentID, drawAmount(t))
	input.FirstChargeID = &charge.ID
	m.recordPayment(t, input)
}

func (m *ledgerMachine) recordPayment(t *rapid.T, input api.PaymentInput) {
	input.PaidOn = new(m.getToday().AddDays(-rapid.IntRange(0, 20).Draw(t, "daysAgo")))
	input.Method = rapid.SampledFrom([]api.PaymentMethod{api.PaymentMethodCash, api.PaymentMethodCard}).Draw(t, "method")
	call[api.PaymentRecord](t, m, http.MethodPost, "/payments", input)
	m.expectedNetCashMinor += input.AmountMinor
}

func (m *ledgerMachine) VoidPayment(t *rapid.T) {
	payment := m.drawPayment(t)
	if m.correct(t, http.MethodPost, fmt.Sprintf("/payments/%s/void", payment.ID), apitest.JSON{"reason": "Wrong"}) && payment.IsCash {
		m.expectedNetCashMinor -= payment.AmountMinor
	}
}

func (m *ledgerMachine) EditSplit(t *rapid.T) {
	payment := m.drawPayment(t)
	m.correct(t, http.MethodPut, fmt.Sprintf("/payments/%s/split", payment.ID), apitest.JSON{"splits": m.drawSplit(t, payment.AmountMinor)})
}

func (m *ledgerMachine) AddRefund(t *rapid.T) {
	credit := m.drawRecord(t, `SELECT student_id, -balance_minor AS amount_minor FROM student_balances WHERE balance_minor < 0 ORDER BY balance_minor`)
	m.recordRefund(t, api.RefundInput{StudentID: credit.StudentID, AmountMinor: new(min(credit.AmountMinor, drawAmount(t)))})
}

func (m *ledgerMachine) AddRefundOfCharge(t *rapid.T) {
	charge := m.drawCharge(t)
	m.recordRefund(t, api.RefundInput{
		StudentID: charge.StudentID, AmountMinor: new(charge.AmountMinor/3 + 1),
		Adjustment: &api.RefundAdjustmentInput{ChargeID: charge.ID, AmountMinor: charge.AmountMinor / 2, Reason: new("Missed")},
	})
}

func (m *ledgerMachine) recordRefund(t *rapid.T, input api.RefundInput) {
	input.ClientID, input.Method = new(apitest.GenerateClientID()), api.PaymentMethodCash
	input.RefundedOn = new(m.getToday().AddDays(-rapid.SampledFrom([]int{0, 0, 5, 35}).Draw(t, "daysAgo")))
	if _, isAccepted := m.attempt(t, http.MethodPost, "/refunds", input); isAccepted {
		m.expectedNetCashMinor -= *input.AmountMinor
	}
}

func (m *ledgerMachine) VoidRefund(t *rapid.T) {
	refund := m.drawRecord(t, `SELECT id, amount_minor FROM refunds WHERE voided_at IS NULL ORDER BY sequence_number`)
	require.True(t, m.correct(t, http.MethodPost, fmt.Sprintf("/refunds/%s/void", refund.ID), apitest.JSON{"reason": "Wrong"}))
	m.expectedNetCashMinor += refund.AmountMinor
}

func (m *ledgerMachine) CreateCharge(t *rapid.T) {
	body := apitest.JSON{"studentId": drawID(t, m.studentIDs, "studentIndex"), "description": "Books", "amountMinor": drawAmount(t), "month": m.drawMonth(t)}
	if rapid.Bool().Draw(t, "creditsGroup") {
		body["groupId"] = drawID(t, m.groupIDs, "groupIndex")
	}
	m.correct(t, http.MethodPost, "/charges", body)
}

func (m *ledgerMachine) AdjustCharge(t *rapid.T) {
	m.correct(t, http.MethodPost, fmt.Sprintf("/charges/%s/adjust", m.drawCharge(t).ID), apitest.JSON{"amountMinor": drawAmount(t) - 1, "reason": "Agreed"})
}

func (m *ledgerMachine) WriteOffCharge(t *rapid.T) {
	m.correct(t, http.MethodPost, fmt.Sprintf("/charges/%s/write-off", m.drawCharge(t).ID), apitest.JSON{"reason": "Lost"})
}

func (m *ledgerMachine) CreateEnrollment(t *rapid.T) {
	startDate := m.drawDate(t)
	body := apitest.JSON{
		"studentId": drawID(t, m.studentIDs, "studentIndex"), "groupId": drawID(t, m.groupIDs, "groupIndex"),
		"startDate": startDate, "pricing": drawPricing(t),
	}
	if rapid.Bool().Draw(t, "billsFromStart") {
		body["firstBillingMonth"] = startDate.Month()
	}
	m.correct(t, http.MethodPost, "/enrollments", body)
}

func (m *ledgerMachine) EndEnrollment(t *rapid.T) {
	m.correct(t, http.MethodPost, fmt.Sprintf("/enrollments/%s/end", m.drawEnrollment(t).ID), apitest.JSON{"endDate": m.drawDate(t), "pricing": drawPricing(t)})
}

func (m *ledgerMachine) TransferEnrollment(t *rapid.T) {
	m.correct(t, http.MethodPost, fmt.Sprintf("/enrollments/%s/transfer", m.drawEnrollment(t).ID), apitest.JSON{
		"groupId": drawID(t, m.groupIDs, "groupIndex"), "startDate": m.drawDate(t), "endPricing": drawPricing(t), "startPricing": drawPricing(t),
	})
}

func (m *ledgerMachine) CorrectEnrollmentDates(t *rapid.T) {
	body := apitest.JSON{"startDate": m.drawDate(t)}
	if rapid.Bool().Draw(t, "hasEnd") {
		body["endDate"] = m.drawDate(t)
	}
	m.correct(t, http.MethodPut, fmt.Sprintf("/enrollments/%s/dates", m.drawEnrollment(t).ID), body)
}

func (m *ledgerMachine) FreezeMonth(t *rapid.T) {
	enrollment := m.drawEnrollment(t)
	body := apitest.JSON{"month": m.drawMonth(t)}
	if rapid.Bool().Draw(t, "isForOneGroup") {
		body["enrollmentIds"] = []any{enrollment.ID}
	}
	m.correct(t, http.MethodPost, fmt.Sprintf("/students/%s/freeze", enrollment.StudentID), body)
}

func (m *ledgerMachine) UnfreezeMonth(t *rapid.T) {
	m.correct(t, http.MethodPost, fmt.Sprintf("/students/%s/unfreeze", drawID(t, m.studentIDs, "studentIndex")), apitest.JSON{"month": m.drawMonth(t)})
}

func (m *ledgerMachine) ChangeGroup(t *rapid.T) {
	path := fmt.Sprint("/groups/", drawID(t, m.groupIDs, "groupIndex"))
	group := call[api.GroupDetail](t, m, http.MethodGet, path, nil)
	body := m.drawGroup(t, group.Name)
	body["version"], body["appliesFrom"] = group.Version, drawTiming(t)
	m.attempt(t, http.MethodPut, path, body)
}

func (m *ledgerMachine) ChangeDiscount(t *rapid.T) {
	path := fmt.Sprint("/students/", drawID(t, m.studentIDs, "studentIndex"))
	student := call[api.StudentDetail](t, m, http.MethodGet, path, nil)
	m.attempt(t, http.MethodPut, path, apitest.JSON{
		"fullName": student.FullName, "version": student.Version, "discountTiming": drawTiming(t),
		"discountBasisPoints": rapid.SampledFrom([]int{1500, 0, 3333, wholeBasisPoints}).Draw(t, "discountBasisPoints"),
	})
}

func (m *ledgerMachine) ToggleStudentArchive(t *rapid.T) {
	path := fmt.Sprint("/students/", drawID(t, m.studentIDs, "studentIndex"))
	m.correct(t, http.MethodPost, path+getArchiveAction(call[api.StudentDetail](t, m, http.MethodGet, path, nil).IsActive), apitest.JSON{})
}

func (m *ledgerMachine) ToggleGroupArchive(t *rapid.T) {
	path := fmt.Sprint("/groups/", drawID(t, m.groupIDs, "groupIndex"))
	m.attempt(t, http.MethodPost, path+getArchiveAction(call[api.GroupDetail](t, m, http.MethodGet, path, nil).IsActive), nil)
}

func getArchiveAction(isActive bool) string {
	if isActive {
		return "/archive"
	}
	return "/restore"
}

// ImportStudent enters below the importer, whose file parsing has no bearing on the ledger.
func (m *ledgerMachine) ImportStudent(t *rapid.T) {
	if len(m.studentIDs) > studentCount {
		t.Skip("one imported student is enough")
	}
	group := m.drawRecord(t, `SELECT id FROM groups WHERE active ORDER BY name`)
	row := billing.ImportRow{GroupID: &group.ID, OpeningBalanceMinor: drawAmount(t) * rapid.SampledFrom([]int64{-1, 1}).Draw(t, "sign")}
	includesCurrentMonth := rapid.Bool().Draw(t, "includesCurrentMonth")
	row.StudentID = m.course.CreateStudent("Imported Student")
	m.studentIDs = append(m.studentIDs, row.StudentID)

	admin := access.Member{ID: m.course.Admin.ID, Course: access.Course{ID: m.course.ID, Location: time.UTC}}
	require.NoError(t, m.course.DB.RunInTransaction(t.Context(), func(queries *store.Queries) error {
		ledger, err := billing.Begin(t.Context(), queries, admin, m.course.Clock.Now())
		if err != nil {
			return err
		}
		if err := ledger.ImportRows(t.Context(), []billing.ImportRow{row}, includesCurrentMonth); err != nil {
			return err
		}
		return ledger.Finish(t.Context())
	}))
}
