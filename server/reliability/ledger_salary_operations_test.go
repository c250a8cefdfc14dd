package reliability_test

import (
	"fmt"
	"net/http"

	"pgregory.net/rapid"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func (m *ledgerMachine) AddPayout(t *rapid.T) {
	input := api.SalaryPayoutInput{
		ClientID: apitest.GenerateClientID(), MembershipID: drawID(t, m.teacherIDs, "teacherIndex"), Month: m.drawMonth(t),
		AmountMinor: drawAmount(t), Method: api.PaymentMethodCash, PaidOn: m.getToday(),
		IsOverrideConfirmed: rapid.Bool().Draw(t, "isOverrideConfirmed"),
	}
	if _, isAccepted := m.attempt(t, http.MethodPost, "/payouts", input); isAccepted {
		m.expectedPaidOutMinor += input.AmountMinor
	}
}

func (m *ledgerMachine) VoidPayout(t *rapid.T) {
	payout := m.drawRecord(t, `SELECT id, amount_minor FROM salary_payouts WHERE voided_at IS NULL ORDER BY created_at, amount_minor`)
	call[api.SalaryPayout](t, m, http.MethodPost, fmt.Sprintf("/payouts/%s/void", payout.ID), apitest.JSON{"reason": "Wrong"})
	m.expectedPaidOutMinor -= payout.AmountMinor
}

func (m *ledgerMachine) ChangeSalaryTerms(t *rapid.T) {
	path := fmt.Sprint("/teachers/", drawID(t, m.teacherIDs, "teacherIndex"))
	teacher := call[api.TeacherDetail](t, m, http.MethodGet, path, nil).Teacher
	terms := api.SalaryTerms{Mode: api.SalaryModePercent, RateBasisPoints: rapid.SampledFrom([]int{3333, 5000, 0}).Draw(t, "rateBasisPoints")}
	call[api.TeacherDetail](t, m, http.MethodPut, path, api.TeacherUpdate{
		DisplayName: teacher.DisplayName, Email: teacher.Email, Role: teacher.Role, Version: teacher.Version,
		SalaryChange: &api.TeacherSalaryChange{FromMonth: m.drawMonth(t), Terms: terms},
	})
}
