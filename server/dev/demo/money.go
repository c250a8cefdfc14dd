package demo

import (
	"crypto/rand"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/calendar"
)

const (
	// Students pay on one of the month's first paymentDayCount days.
	paymentDayCount = 18
	advanceDay      = 9
	payoutDay       = 3
)

var paymentMethods = []api.PaymentMethod{
	api.PaymentMethodCash, api.PaymentMethodCard, api.PaymentMethodCash, api.PaymentMethodTransfer,
}

func (s *seeder) takePayments(date calendar.Date) {
	for index, plan := range listStudentPlans() {
		studentID, isEnrolled := s.studentIDs[plan.name]
		hasStoppedPaying := date.Month().After(s.getMonth(-plan.unpaidMonthCount))
		if !isEnrolled || hasStoppedPaying || date.Day() != index%paymentDayCount+1 {
			continue
		}
		if balanceMinor := s.getBalance(studentID); balanceMinor > 0 {
			s.setTime(date, openingMinute+index*2)
			s.recordPayment(studentID, balanceMinor, paymentMethods[index%len(paymentMethods)])
		}
	}
}

func (s *seeder) getBalance(studentID uuid.UUID) int64 {
	return call[api.StudentDetail](s, http.MethodGet, "/students/"+studentID.String(), nil).BalanceMinor
}

func (s *seeder) recordPayment(studentID uuid.UUID, amountMinor int64, method api.PaymentMethod) api.PaymentRecord {
	return call[api.PaymentRecord](s, http.MethodPost, "/payments",
		api.PaymentInput{ClientID: rand.Text(), StudentID: studentID, AmountMinor: amountMinor, Method: method})
}

// makeCorrections gives the history a one-off charge, a void, a refund and a credit.
func (s *seeder) makeCorrections(date calendar.Date) {
	switch date {
	case s.getDate(-2, 20):
		call[any](s, http.MethodPost, "/charges",
			api.ChargeInput{StudentID: s.studentIDs["Aisha Karim"], AmountMinor: 24_50, Description: "Workbook"})
	case s.getDate(-1, 18):
		payment := s.recordPayment(s.studentIDs["Dana Weiss"], 100_00, api.PaymentMethodCash)
		call[any](s, http.MethodPost, fmt.Sprintf("/payments/%s/void", payment.ID), api.LedgerCorrectionInput{Reason: new("Entered twice")})
	case s.getDate(-1, 19):
		s.recordPayment(s.studentIDs["Grace Lin"], 30_00, api.PaymentMethodCard)
	case s.getDate(-1, 22):
		call[any](s, http.MethodPost, "/refunds",
			api.RefundInput{ClientID: new(rand.Text()), StudentID: s.studentIDs["Grace Lin"], AmountMinor: new(int64(30_00)), Method: api.PaymentMethodCard})
	case s.today:
		studentID := s.studentIDs["Caleb Stone"]
		s.recordPayment(studentID, s.getBalance(studentID)+40_00, api.PaymentMethodCash)
	}
}

// paySalaries pays each month in full early in the next, and gives two teachers an advance.
func (s *seeder) paySalaries(date calendar.Date) {
	switch {
	case date.Day() == payoutDay && date.Month() != s.firstDate.Month():
		for _, salary := range s.listSalaries(date.Month().AddMonths(-1)) {
			s.recordPayout(salary, salary.RemainingMinor, date)
		}
	case date == s.getDate(0, advanceDay):
		for _, salary := range s.listSalaries(date.Month()) {
			switch salary.Teacher.Name {
			case "Nora Hale":
				s.recordPayout(salary, min(200_00, salary.RemainingMinor), date)
			case "Omar Reyes":
				s.recordPayout(salary, salary.RemainingMinor, date)
			}
		}
	}
}

func (s *seeder) listSalaries(month calendar.Month) []api.Salary {
	return call[api.SalaryList](s, http.MethodGet, "/salaries?month="+month.String(), nil).Items
}

func (s *seeder) recordPayout(salary api.Salary, amountMinor int64, date calendar.Date) {
	if amountMinor > 0 {
		call[any](s, http.MethodPost, "/payouts", api.SalaryPayoutInput{
			ClientID: rand.Text(), MembershipID: salary.Teacher.ID, Month: salary.Month,
			AmountMinor: amountMinor, Method: api.PaymentMethodTransfer, PaidOn: date,
		})
	}
}
