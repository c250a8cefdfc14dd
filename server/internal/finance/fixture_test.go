package finance_test

import (
	"testing"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

// fixture is a course on 1 March 2027 in which Adam owes 90.00 for Algebra, taught at 70/30.
type fixture struct {
	*apitest.Course
	nora, omar *apitest.Member
	groupID    uuid.UUID
	studentID  uuid.UUID
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	course := apitest.CreateTestCourse(t)
	nora, omar := course.CreateTeacher("Nora"), course.CreateTeacher("Omar")
	groupID := course.CreateGroup(apitest.GroupFixture{Name: "Algebra", FeeMinor: 9000, Shares: map[uuid.UUID]int{nora.ID: 7000, omar.ID: 3000}})
	result := fixture{Course: course, nora: nora, omar: omar, groupID: groupID}
	result.studentID = result.createDebtor("Adam")
	return result
}

func (f fixture) createDebtor(name string) uuid.UUID {
	return f.CreateEnrolledStudent(name, f.groupID, "2027-03-01")
}

func (f fixture) recordPaymentAs(receiver *apitest.Member, method api.PaymentMethod, amountMinor int64) {
	receiver.Post("/payments", api.PaymentInput{
		ClientID: apitest.GenerateClientID(), StudentID: f.studentID, AmountMinor: amountMinor, Method: method,
	}).RequireSuccess()
}

func (f fixture) listPayments(query string) api.CashEntryList {
	return apitest.Decode[api.CashEntryList](f.Admin.Get("/payments?" + query))
}

func (f fixture) listDebts(query string) api.DebtList {
	return apitest.Decode[api.DebtList](f.Admin.Get("/debts?" + query))
}

func (f fixture) getPayment(paymentID uuid.UUID) api.PaymentDetail {
	return apitest.Decode[api.PaymentDetail](f.Admin.Get("/payments/" + paymentID.String()))
}
