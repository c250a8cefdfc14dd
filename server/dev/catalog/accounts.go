package catalog

import (
	"crypto/rand"
	"net/http"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/dev/standin"
)

var newCourseBody = JSON{"name": "New Course", "currency": "USD", "timeZone": "UTC"}

var accountOperations = []Operation{
	{"getLiveness", Public, useFixedPath("/health/live")},
	{"getReadiness", Public, useFixedPath("/health/ready")},
	{"signInWithGoogle", Public, func(*Fixture) Request {
		return formatPath("/auth/google").withBody(JSON{"idToken": standin.NewIDToken(generateEmail(), "New User")})
	}},
	{"signInWithCode", Public, func(f *Fixture) Request {
		code := f.CreateCode(api.AccessCodeKindParent, f.StudentID).Code
		return formatPath("/auth/code").withBody(JSON{"code": code, "deviceId": rand.Text()})
	}},
	{"refreshSession", Public, func(f *Fixture) Request {
		return formatPath("/auth/refresh").withBody(JSON{"refreshToken": f.startSession(generateEmail()).RefreshToken})
	}},
	{"signOut", AnyAccount, func(f *Fixture) Request { return Request{Path: "/auth/sign-out", Caller: f.signInAsNewUser()} }},
	{"getAccount", AnyAccount, useFixedPath("/account")},
	{"deleteAccount", AnyUser, func(f *Fixture) Request { return Request{Path: "/account", Caller: f.signInAsNewUser()} }},
	{"listCurrencies", AnyUser, useFixedPath("/currencies")},
	{"listCourses", AnyUser, useFixedPath("/courses")},
	{"createCourse", AnyUser, func(f *Fixture) Request {
		return Request{Path: "/courses", Body: newCourseBody, Caller: f.signInAsNewUser()}
	}},
	{"getCourse", AnyStaff, useFixedPath("/course")},
	{"updateCourse", Admin, func(f *Fixture) Request {
		version := queryValue[int](f, `SELECT version FROM courses WHERE id = $1`, f.Course.ID)
		return formatPath("/course").withBody(JSON{"name": generateName("Course"), "currency": "USD", "timeZone": "UTC", "version": version})
	}},
	{"deleteCourse", Admin, func(f *Fixture) Request {
		owner := f.signInAsNewUser()
		owner.CourseID = call[api.CourseMembership](f, *owner, http.MethodPost, "/courses", newCourseBody).Course.ID.String()
		return Request{Path: "/course/delete", Body: JSON{"name": newCourseBody["name"]}, Caller: owner}
	}},
}

var notificationOperations = []Operation{
	{"getNotificationPreferences", AnyAccount, useFixedPath("/notification-preferences")},
	{"updateNotificationPreferences", AnyAccount, func(*Fixture) Request {
		return formatPath("/notification-preferences").withBody(JSON{"remindersEnabled": true, "changesEnabled": true, "leadMinutes": 15})
	}},
	{"registerDeviceToken", AnyAccount, func(*Fixture) Request {
		return formatPath("/device-token").withBody(JSON{"platform": "ios", "token": rand.Text()})
	}},
	{"unregisterDeviceToken", AnyAccount, useFixedPath("/device-token")},
	{"listUpcomingReminders", AnyAccount, useFixedPath("/reminders")},
	{"listNotifications", AnyCourseAccount, useFixedPath("/notifications")},
	{"markNotificationsRead", AnyCourseAccount, func(*Fixture) Request {
		return formatPath("/notifications/read").withBody(JSON{"lastId": 1_000_000})
	}},
}

func buildCodeRequest(kind api.AccessCodeKind, studentID uuid.UUID) Request {
	return formatPath("/codes").withBody(JSON{"kind": kind, "studentIds": []any{studentID}})
}

// CreateCode generates an access code for a student.
func (f *Fixture) CreateCode(kind api.AccessCodeKind, studentID uuid.UUID) api.IssuedAccessCode {
	return post[api.IssuedAccessCode](f, buildCodeRequest(kind, studentID))
}

// RevokeCode revokes an access code.
func (f *Fixture) RevokeCode(codeID uuid.UUID) { post[any](f, formatPath("/codes/%s/revoke", codeID)) }

var codeOperations = []Operation{
	{"listAccessCodes", Admin, func(f *Fixture) Request { return formatPath("/codes?studentId=%s", f.StudentID) }},
	{"createAccessCode", Admin, func(f *Fixture) Request { return buildCodeRequest(api.AccessCodeKindParent, f.StudentID) }},
	{"revokeAccessCode", Admin, func(f *Fixture) Request {
		return formatPath("/codes/%s/revoke", f.CreateCode(api.AccessCodeKindParent, f.StudentID).ID)
	}},
	{"replaceAccessCode", Admin, func(f *Fixture) Request {
		return formatPath("/codes/%s/replace", f.CreateCode(api.AccessCodeKindParent, f.StudentID).ID)
	}},
	{"getGroupAccessCodes", Admin, func(f *Fixture) Request { return formatPath("/groups/%s/codes", f.GroupID) }},
	{"createGroupAccessCodes", Admin, func(f *Fixture) Request {
		return formatPath("/groups/%s/codes", f.GroupID).withBody(JSON{"kind": "student", "replacesExisting": true})
	}},
}

var portalOperations = []Operation{
	{"getPortalHome", LinkedCode, func(f *Fixture) Request { return formatPath("/portal/students/%s/home", f.StudentID) }},
	{"getPortalSchedule", LinkedCode, func(f *Fixture) Request {
		return formatPath("/portal/students/%s/schedule?weekStart=%s", f.StudentID, f.Today.WeekStart())
	}},
	{"getPortalProgress", LinkedCode, func(f *Fixture) Request {
		return formatPath("/portal/students/%s/progress?groupId=%s&month=%s", f.StudentID, f.GroupID, f.Month)
	}},
	{"getPortalStatement", LinkedCode, func(f *Fixture) Request { return formatPath("/portal/students/%s/statement", f.StudentID) }},
	{"getPortalLesson", LinkedCode, func(f *Fixture) Request { return formatPath("/portal/lessons/%s", f.findDoneLesson()) }},
	{"getPortalReceipt", LinkedCode, func(f *Fixture) Request { return formatPath("/portal/receipts/%s", f.createPayment()) }},
}
