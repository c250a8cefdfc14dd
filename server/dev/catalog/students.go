package catalog

import (
	"bytes"
	"errors"
	"fmt"
	"mime/multipart"
	"net/url"

	"github.com/google/uuid"

	"classtally/server/dev/apiclient"
)

var customPricing = JSON{"mode": "custom", "amountMinor": 40_00}

// createStudent adds a student who joins groupIDs on the first of the month.
func (f *Fixture) createStudent(groupIDs ...uuid.UUID) uuid.UUID {
	joins := []any{}
	for _, groupID := range groupIDs {
		joins = append(joins, JSON{"groupId": groupID, "startDate": f.Today.Month().FirstDay()})
	}
	return f.create(formatPath("/students").withBody(JSON{"fullName": generateName("Student"), "joins": joins}))
}

func (f *Fixture) createEnrollment() uuid.UUID {
	return f.findEnrollment(f.createStudent(f.createGroup()))
}

func (f *Fixture) findEnrollment(studentID uuid.UUID) uuid.UUID {
	return queryValue[uuid.UUID](f, `SELECT id FROM enrollments WHERE student_id = $1`, studentID)
}

// buildStudentChanges moves a student from createStudent to another group, and freezes next month.
func (f *Fixture) buildStudentChanges(studentID uuid.UUID) JSON {
	groupID := f.createGroup()
	return JSON{
		"discountBasisPoints": 1000, "discountTiming": "thisMonth",
		"leaves":  []any{JSON{"enrollmentId": f.findEnrollment(studentID), "endDate": f.Today}},
		"joins":   []any{JSON{"groupId": groupID, "startDate": f.Today, "firstBillingMonth": f.Today.Month(), "pricing": customPricing}},
		"freezes": []any{JSON{"month": f.Today.Month().AddMonths(1), "groupIds": []any{groupID}}},
	}
}

// BuildImportRequest returns an upload of rowCount new students, each with an opening debt.
func (f *Fixture) BuildImportRequest(path string, rowCount int) Request {
	groupName := queryValue[string](f, `SELECT name FROM groups WHERE id = $1`, f.createGroup())
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", "students.csv")
	if err == nil {
		fmt.Fprintln(file, "Full name,Phone,Group,Discount,Opening debt")
		for range rowCount {
			fmt.Fprintf(file, "%s,05%08d,%s,10,45.50\n", generateName("Imported"), f.random.IntN(100_000_000), groupName)
		}
	}
	f.err = errors.Join(f.err, err, form.WriteField("options", `{"balanceIncludesCurrentMonth": false}`), form.Close())
	return Request{Path: path, Body: apiclient.RawBody{ContentType: form.FormDataContentType(), Content: body.Bytes()}}
}

var studentOperations = []Operation{
	{"searchStudents", Admin, func(f *Fixture) Request {
		name := []rune(f.StudentName)
		return formatPath("/students?query=%s", url.QueryEscape(string(name[:min(len(name), 2+f.random.IntN(7))])))
	}},
	{"getStudent", Admin, func(f *Fixture) Request { return formatPath("/students/%s", f.StudentID) }},
	{"getStatement", Admin, func(f *Fixture) Request { return formatPath("/students/%s/statement", f.StudentID) }},
	{"getStudentProgress", GroupStaff, func(f *Fixture) Request {
		return formatPath("/students/%s/progress?groupId=%s&month=%s", f.StudentID, f.GroupID, f.Month)
	}},
	{"createStudent", Admin, func(f *Fixture) Request {
		return formatPath("/students").withBody(JSON{
			"fullName": generateName("Student"), "phone": "0500000001", "parentName": "Parent", "parentPhone": "0500000002",
			"discountBasisPoints": 1000, "joins": []any{JSON{"groupId": f.createGroup(), "startDate": f.Today}},
		})
	}},
	{"previewStudent", Admin, func(f *Fixture) Request {
		studentID := f.createStudent(f.createGroup())
		return formatPath("/students/preview").withBody(JSON{"studentId": studentID, "changes": f.buildStudentChanges(studentID)})
	}},
	{"updateStudent", Admin, func(f *Fixture) Request {
		studentID := f.createStudent(f.createGroup())
		body := f.buildStudentChanges(studentID)
		body["fullName"], body["version"] = generateName("Student"), 1
		return formatPath("/students/%s", studentID).withBody(body)
	}},
	{"archiveStudent", Admin, func(f *Fixture) Request {
		return formatPath("/students/%s/archive", f.createStudent(f.createGroup())).withBody(JSON{"dryRun": false})
	}},
	{"restoreStudent", Admin, func(f *Fixture) Request {
		studentID := f.createStudent(f.createGroup())
		post[any](f, formatPath("/students/%s/archive", studentID).withBody(JSON{}))
		return formatPath("/students/%s/restore", studentID).withBody(JSON{"dryRun": false})
	}},
	{"getImportTemplate", Admin, useFixedPath("/imports/template")},
	{"previewImport", Admin, func(f *Fixture) Request { return f.BuildImportRequest("/imports/preview", 15) }},
	{"importStudents", Admin, func(f *Fixture) Request { return f.BuildImportRequest("/imports", 15) }},
}

func (f *Fixture) buildFreezeBody(studentID uuid.UUID) JSON {
	return JSON{"month": f.Today.Month(), "enrollmentIds": []any{f.findEnrollment(studentID)}}
}

var enrollmentOperations = []Operation{
	{"quoteEnrollment", Admin, func(f *Fixture) Request {
		return formatPath("/enrollments/quote").withBody(JSON{
			"groupId": f.GroupID, "startDate": f.Today, "endDate": f.Today.AddDays(40),
			"firstBillingMonth": f.Today.Month(), "discountBasisPoints": 1000,
		})
	}},
	{"createEnrollment", Admin, func(f *Fixture) Request {
		return formatPath("/enrollments").withBody(JSON{
			"studentId": f.createStudent(), "groupId": f.createGroup(), "startDate": f.Today,
			"firstBillingMonth": f.Today.Month(), "pricing": customPricing,
		})
	}},
	{"endEnrollment", Admin, func(f *Fixture) Request {
		return formatPath("/enrollments/%s/end", f.createEnrollment()).withBody(JSON{"endDate": f.Today, "pricing": customPricing})
	}},
	{"transferEnrollment", Admin, func(f *Fixture) Request {
		return formatPath("/enrollments/%s/transfer", f.createEnrollment()).withBody(JSON{"groupId": f.createGroup(), "startDate": f.Today})
	}},
	{"updateEnrollmentDates", Admin, func(f *Fixture) Request {
		return formatPath("/enrollments/%s/dates", f.createEnrollment()).withBody(JSON{"startDate": f.Today, "endDate": f.Today.AddDays(40)})
	}},
	{"freezeMonth", Admin, func(f *Fixture) Request {
		studentID := f.createStudent(f.createGroup())
		return formatPath("/students/%s/freeze", studentID).withBody(f.buildFreezeBody(studentID))
	}},
	{"unfreezeMonth", Admin, func(f *Fixture) Request {
		studentID := f.createStudent(f.createGroup())
		post[any](f, formatPath("/students/%s/freeze", studentID).withBody(f.buildFreezeBody(studentID)))
		return formatPath("/students/%s/unfreeze", studentID).withBody(f.buildFreezeBody(studentID))
	}},
}
