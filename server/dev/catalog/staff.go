package catalog

import (
	"crypto/rand"

	"github.com/google/uuid"

	"classtally/server/api"
)

var percentTerms = JSON{"mode": "percent", "rateBasisPoints": 4000, "rateMinor": 0}

func buildInvitationRequest(*Fixture) Request {
	return formatPath("/teachers").withBody(JSON{
		"displayName": generateName("Teacher"), "email": generateEmail(), "role": "teacher", "salaryTerms": percentTerms,
	})
}

// InviteTeacher adds a teacher who has no group.
func (f *Fixture) InviteTeacher() uuid.UUID {
	return post[api.TeacherInvitation](f, buildInvitationRequest(f)).Teacher.ID
}

// DeactivateTeacher ends the access of a teacher who has no group.
func (f *Fixture) DeactivateTeacher(teacherID uuid.UUID) {
	post[any](f, formatPath("/teachers/%s/deactivate", teacherID))
}

var staffOperations = []Operation{
	{"listTeachers", Admin, useFixedPath("/teachers")},
	{"inviteTeacher", Admin, buildInvitationRequest},
	{"getTeacher", Admin, func(f *Fixture) Request { return formatPath("/teachers/%s", f.TeacherID) }},
	{"updateTeacher", Admin, func(f *Fixture) Request {
		return formatPath("/teachers/%s", f.InviteTeacher()).withBody(JSON{
			"displayName": generateName("Teacher"), "email": generateEmail(), "role": "teacher", "version": 1,
			"salaryChange": JSON{"fromMonth": f.Today.Month(), "terms": JSON{"mode": "perLesson", "rateBasisPoints": 0, "rateMinor": 2500}},
		})
	}},
	{"resendTeacherInvitation", Admin, func(f *Fixture) Request { return formatPath("/teachers/%s/invitation", f.InviteTeacher()) }},
	{"deactivateTeacher", Admin, func(f *Fixture) Request { return formatPath("/teachers/%s/deactivate", f.InviteTeacher()) }},
	{"reactivateTeacher", Admin, func(f *Fixture) Request {
		teacherID := f.InviteTeacher()
		f.DeactivateTeacher(teacherID)
		return formatPath("/teachers/%s/reactivate", teacherID)
	}},
}

func (f *Fixture) buildGroupBody() JSON {
	return JSON{
		"name": generateName("Group"), "subject": "English", "monthlyFeeMinor": 100_00,
		"teachers": []any{JSON{"membershipId": f.TeacherID, "shareBasisPoints": 10000}},
		"slots":    []any{JSON{"weekday": 3, "startTime": "06:00", "durationMinutes": 60}},
	}
}

// buildGroupChangeBody changes the fee of a group from createGroup, and swaps its student.
func (f *Fixture) buildGroupChangeBody(groupID uuid.UUID) JSON {
	body := f.buildGroupBody()
	body["version"], body["monthlyFeeMinor"], body["appliesFrom"] = 1, 120_00, "thisMonth"
	body["joining"] = JSON{"studentIds": []any{f.createStudent()}, "startDate": f.Today, "pricing": customPricing}
	body["leaving"] = JSON{"studentIds": []any{f.createStudent(groupID)}, "endDate": f.Today}
	return body
}

func (f *Fixture) createGroup() uuid.UUID {
	return f.create(formatPath("/groups").withBody(f.buildGroupBody()))
}

var groupOperations = []Operation{
	{"listGroups", Admin, useFixedPath("/groups")},
	{"getGroup", Admin, func(f *Fixture) Request { return formatPath("/groups/%s", f.GroupID) }},
	{"listTeachingGroups", AnyStaff, useFixedPath("/teaching/groups")},
	{"getTeachingGroup", GroupStaff, func(f *Fixture) Request { return formatPath("/teaching/groups/%s", f.GroupID) }},
	{"createGroup", Admin, func(f *Fixture) Request {
		body := f.buildGroupBody()
		body["joining"] = JSON{"studentIds": []any{f.createStudent()}, "startDate": f.Today}
		return formatPath("/groups").withBody(body)
	}},
	{"previewGroup", Admin, func(f *Fixture) Request {
		groupID := f.createGroup()
		return formatPath("/group-previews?groupId=%s", groupID).withBody(f.buildGroupChangeBody(groupID))
	}},
	{"updateGroup", Admin, func(f *Fixture) Request {
		groupID := f.createGroup()
		return formatPath("/groups/%s", groupID).withBody(f.buildGroupChangeBody(groupID))
	}},
	{"archiveGroup", Admin, func(f *Fixture) Request { return formatPath("/groups/%s/archive", f.createGroup()) }},
	{"restoreGroup", Admin, func(f *Fixture) Request {
		groupID := f.createGroup()
		post[any](f, formatPath("/groups/%s/archive", groupID))
		return formatPath("/groups/%s/restore", groupID)
	}},
}

func (f *Fixture) buildPayoutRequest(clientID string) Request {
	return formatPath("/payouts").withBody(JSON{
		"clientId": clientID, "membershipId": f.TeacherID, "month": f.Month, "amountMinor": 10_00, "method": "cash",
		"paidOn": f.Today, "note": "Bonus", "isOverrideConfirmed": true,
	})
}

var salaryOperations = []Operation{
	{"listSalaries", Admin, func(f *Fixture) Request { return formatPath("/salaries?month=%s", f.Month) }},
	{"getSalaryBreakdown", Admin, func(f *Fixture) Request { return formatPath("/salaries/%s?month=%s", f.TeacherID, f.Month) }},
	{"listSalaryEntries", Admin, func(f *Fixture) Request { return formatPath("/salaries/%s/entries?month=%s", f.TeacherID, f.Month) }},
	{"getOwnSalary", AnyStaff, func(f *Fixture) Request { return formatPath("/teaching/salary?month=%s", f.Month) }},
	{"recordPayout", Admin, func(f *Fixture) Request { return f.buildPayoutRequest(rand.Text()) }},
	{"getPayoutByClientId", Admin, func(f *Fixture) Request {
		clientID := uuid.NewString()
		f.create(f.buildPayoutRequest(clientID))
		return formatPath("/client-ids/payouts/%s", clientID)
	}},
	{"voidPayout", Admin, func(f *Fixture) Request {
		return formatPath("/payouts/%s/void", f.create(f.buildPayoutRequest(rand.Text()))).withBody(reasonBody)
	}},
}
