package catalog

import (
	"crypto/rand"

	"github.com/google/uuid"

	"classtally/server/api"
)

const paymentMinor = 50_00

var reasonBody = JSON{"reason": "Entered by mistake"}

func (f *Fixture) buildPaymentRequest(clientID string, studentID uuid.UUID) Request {
	return formatPath("/payments").withBody(JSON{
		"clientId": clientID, "studentId": studentID, "amountMinor": paymentMinor, "method": "cash", "paidOn": f.Today, "note": "Fee",
	})
}

func (f *Fixture) createPayment() uuid.UUID {
	return f.create(f.buildPaymentRequest(rand.Text(), f.StudentID))
}

// buildRefundRequest lowers a paid charge of a new student, and returns the difference to them.
func (f *Fixture) buildRefundRequest(clientID string) Request {
	studentID := f.createStudent()
	chargeID := f.createCharge(studentID)
	f.create(f.buildPaymentRequest(rand.Text(), studentID))
	return formatPath("/refunds").withBody(JSON{
		"clientId": clientID, "studentId": studentID, "amountMinor": 10_00, "method": "cash", "refundedOn": f.Today, "note": "Missed week",
		"adjustment": JSON{"chargeId": chargeID, "amountMinor": paymentMinor - 10_00, "reason": "Missed week"},
	})
}

func (f *Fixture) createRefund(clientID string) uuid.UUID {
	if refund := post[api.RefundResult](f, f.buildRefundRequest(clientID)).Refund; refund != nil {
		return refund.ID
	}
	return uuid.Nil
}

func (f *Fixture) buildChargeRequest(studentID uuid.UUID) Request {
	return formatPath("/charges").withBody(JSON{
		"studentId": studentID, "description": "Books", "amountMinor": paymentMinor, "groupId": f.GroupID, "month": f.Today.Month(),
	})
}

func (f *Fixture) createCharge(studentID uuid.UUID) uuid.UUID {
	post[any](f, f.buildChargeRequest(studentID))
	return queryValue[uuid.UUID](f, `SELECT id FROM charges WHERE student_id = $1 ORDER BY sequence_number DESC LIMIT 1`, studentID)
}

// createUnpaidCharge charges the selected student more than any credit that they may have.
func (f *Fixture) createUnpaidCharge() uuid.UUID {
	creditMinor := queryValue[int64](f, `SELECT greatest(-balance_minor, 0) FROM student_balances WHERE student_id = $1`, f.StudentID)
	if creditMinor > 0 {
		post[any](f, formatPath("/charges").withBody(JSON{"studentId": f.StudentID, "description": "Trip", "amountMinor": creditMinor}))
	}
	return f.createCharge(f.StudentID)
}

var paymentOperations = []Operation{
	{"previewPayment", Admin, func(f *Fixture) Request {
		return formatPath("/payments/preview").withBody(JSON{
			"studentId": f.StudentID, "amountMinor": paymentMinor, "firstChargeId": f.createUnpaidCharge(),
		})
	}},
	{"recordPayment", Admin, func(f *Fixture) Request {
		f.createUnpaidCharge()
		return f.buildPaymentRequest(rand.Text(), f.StudentID)
	}},
	{"getPayment", Admin, func(f *Fixture) Request { return formatPath("/payments/%s", f.createPayment()) }},
	{"findPayment", Admin, func(f *Fixture) Request {
		clientID := uuid.NewString()
		f.create(f.buildPaymentRequest(clientID, f.StudentID))
		return formatPath("/client-ids/payments/%s", clientID)
	}},
	{"voidPayment", Admin, func(f *Fixture) Request {
		return formatPath("/payments/%s/void", f.createPayment()).withBody(reasonBody)
	}},
	{"updatePaymentSplit", Admin, func(f *Fixture) Request {
		return formatPath("/payments/%s/split", f.createPayment()).withBody(JSON{"splits": []any{
			JSON{"membershipId": f.TeacherID, "amountMinor": paymentMinor - 10_00}, JSON{"amountMinor": 10_00},
		}})
	}},
	{"recordRefund", Admin, func(f *Fixture) Request { return f.buildRefundRequest(rand.Text()) }},
	{"getRefund", Admin, func(f *Fixture) Request { return formatPath("/refunds/%s", f.createRefund(rand.Text())) }},
	{"findRefund", Admin, func(f *Fixture) Request {
		clientID := uuid.NewString()
		f.createRefund(clientID)
		return formatPath("/client-ids/refunds/%s", clientID)
	}},
	{"voidRefund", Admin, func(f *Fixture) Request {
		return formatPath("/refunds/%s/void", f.createRefund(rand.Text())).withBody(reasonBody)
	}},
}

var chargeOperations = []Operation{
	{"listStudentCharges", Admin, func(f *Fixture) Request { return formatPath("/students/%s/charges", f.StudentID) }},
	{"createCharge", Admin, func(f *Fixture) Request { return f.buildChargeRequest(f.StudentID) }},
	{"getCharge", Admin, func(f *Fixture) Request { return formatPath("/charges/%s", f.createCharge(f.StudentID)) }},
	{"adjustCharge", Admin, func(f *Fixture) Request {
		return formatPath("/charges/%s/adjust", f.createCharge(f.StudentID)).withBody(JSON{"amountMinor": 20_00, "reason": "Used copy"})
	}},
	{"writeOffCharge", Admin, func(f *Fixture) Request {
		return formatPath("/charges/%s/write-off", f.createUnpaidCharge()).withBody(reasonBody)
	}},
}

var financeOperations = []Operation{
	{"getDashboard", Admin, useFixedPath("/dashboard")},
	{"listDebts", Admin, useFixedPath("/debts")},
	{"listCarriedDebts", Admin, useFixedPath("/debts/carried")},
	{"listPayments", Admin, func(f *Fixture) Request {
		return formatPath("/payments?from=%s&to=%s", f.Month.FirstDay(), f.Month.LastDay())
	}},
	{"getFinanceCharts", Admin, func(f *Fixture) Request { return formatPath("/finance/charts?month=%s", f.Month) }},
	{"listAuditLogs", Admin, func(f *Fixture) Request {
		return formatPath("/audit-logs?studentId=%s&membershipId=%s", f.StudentID, f.Course.Admin.ID)
	}},
	{"getDebtReminder", Admin, func(f *Fixture) Request { return formatPath("/students/%s/debt-reminder", f.StudentID) }},
	{"recordDebtReminder", Admin, func(f *Fixture) Request { return formatPath("/students/%s/debt-reminder", f.StudentID) }},
}

var pdfBody = JSON{"format": "pdf", "locale": "en-US"}

var documentOperations = []Operation{
	{"previewReport", GroupStaff, func(f *Fixture) Request {
		return formatPath("/reports/attendance/preview?from=%s&to=%s&groupId=%s", f.Month.FirstDay(), f.Month.LastDay(), f.GroupID)
	}},
	{"exportReport", GroupStaff, func(f *Fixture) Request {
		month := f.Course.CurrentMonth.AddMonths(-1)
		return formatPath("/reports/grades").withBody(JSON{
			"format": "pdf", "locale": "en-US", "from": month.FirstDay(), "to": month.LastDay(), "groupId": f.GroupID,
		})
	}},
	{"exportStatement", Admin, func(f *Fixture) Request {
		return formatPath("/students/%s/statement/export", f.StudentID).withBody(pdfBody)
	}},
	{"exportPortalStatement", LinkedCode, func(f *Fixture) Request {
		return formatPath("/portal/students/%s/statement/export", f.StudentID).withBody(pdfBody)
	}},
	{"exportPayslip", GroupStaff, func(f *Fixture) Request {
		return formatPath("/salaries/%s/payslip", f.TeacherID).withBody(JSON{"format": "pdf", "month": f.Month})
	}},
}
