package teacher_test

import (
	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

var (
	fortyPercent = api.SalaryTerms{Mode: api.SalaryModePercent, RateBasisPoints: 4000}
	perLesson25  = api.SalaryTerms{Mode: api.SalaryModePerLesson, RateMinor: 2500}

	noraInput = api.TeacherInput{DisplayName: "Nora Hale", Email: "Nora@Example.com", Role: api.RoleTeacher, SalaryTerms: &fortyPercent}
)

func inviteTeacher(course *apitest.Course, input api.TeacherInput) api.TeacherInvitation {
	return apitest.Decode[api.TeacherInvitation](course.Admin.Post("/teachers", input))
}

func getTeacher(course *apitest.Course, id uuid.UUID) api.TeacherDetail {
	return apitest.Decode[api.TeacherDetail](course.Admin.Get("/teachers/" + id.String()))
}

// updateTeacher saves the teacher as loaded now, with the changes that edit makes.
func updateTeacher(course *apitest.Course, id uuid.UUID, edit func(*api.TeacherUpdate)) *apitest.Response {
	teacher := getTeacher(course, id).Teacher
	update := api.TeacherUpdate{DisplayName: teacher.DisplayName, Email: teacher.Email, Role: teacher.Role, Version: teacher.Version}
	edit(&update)
	return course.Admin.Put("/teachers/"+id.String(), update)
}

func changeTerms(course *apitest.Course, id uuid.UUID, fromMonth string, terms api.SalaryTerms) api.TeacherDetail {
	return apitest.Decode[api.TeacherDetail](updateTeacher(course, id, func(update *api.TeacherUpdate) {
		update.SalaryChange = &api.TeacherSalaryChange{FromMonth: apitest.ParseMonth(fromMonth), Terms: terms}
	}))
}

func deactivateTeacher(caller *apitest.Member, id uuid.UUID) *apitest.Response {
	return caller.Post("/teachers/"+id.String()+"/deactivate", nil)
}
