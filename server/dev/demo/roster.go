package demo

import (
	"fmt"
	"net/http"
	"strings"

	"classtally/server/api"
	"classtally/server/dev/standin"
	"classtally/server/internal/auth"
	"classtally/server/internal/calendar"
)

const (
	lateJoinDay = 16
	freezeDay   = 25
)

var parentFirstNames = []string{"Irene", "Peter", "Sara", "Michael", "Laura", "David", "Helen"}

func (s *seeder) createCourse() {
	s.admin, s.err = s.anonymous.SignInWithGoogle(s.ctx, adminAccount.Email, adminAccount.Name)
	membership := call[api.CourseMembership](s, http.MethodPost, "/courses",
		api.CourseInput{Name: "Northside School", Currency: "USD", TimeZone: "UTC"})
	s.courseID = membership.Course.ID
	s.admin.CourseID = s.courseID.String()
	for _, plan := range teacherPlans {
		s.inviteTeacher(plan)
	}
	for _, plan := range groupPlans {
		s.createGroup(plan)
	}
}

func (s *seeder) inviteTeacher(plan teacherPlan) {
	invitation := call[api.TeacherInvitation](s, http.MethodPost, "/teachers",
		api.TeacherInput{DisplayName: plan.name, Email: plan.email, Role: api.RoleTeacher, SalaryTerms: &plan.terms})
	s.teacherIDs[plan.name] = invitation.Teacher.ID
	callAs[any](s, s.anonymous, http.MethodPost, "/auth/google",
		api.SignInWithGoogleJSONRequestBody{IDToken: standin.NewIDToken(plan.email, plan.name)})
}

func (s *seeder) createGroup(plan groupPlan) {
	input := api.GroupInput{Name: plan.name, Subject: plan.subject, MonthlyFeeMinor: plan.feeMinor, Slots: []api.GroupSlot{}}
	for _, share := range plan.shares {
		input.Teachers = append(input.Teachers,
			api.GroupShare{MembershipID: s.teacherIDs[share.teacherName], ShareBasisPoints: share.percent * 100})
	}
	for _, weekday := range plan.weekdays {
		input.Slots = append(input.Slots,
			api.GroupSlot{Weekday: weekday, StartTime: plan.startTime, DurationMinutes: plan.durationMinutes})
	}
	group := call[api.GroupDetail](s, http.MethodPost, "/groups", input)
	s.groupIDs[plan.name] = group.ID
	if len(plan.topics) > 0 {
		call[any](s, http.MethodPost, fmt.Sprintf("/groups/%s/syllabus/topics", group.ID), api.SyllabusTopicsInput{Titles: plan.topics})
	}
}

func (s *seeder) enrollStudents(date calendar.Date) {
	for index, plan := range listStudentPlans() {
		startDate := s.firstDate
		if plan.joinMonthOffset != 0 {
			startDate = s.getDate(plan.joinMonthOffset, lateJoinDay)
		}
		if startDate != date {
			continue
		}
		var joins []api.StudentJoin
		for _, groupName := range plan.groupNames {
			joins = append(joins, api.StudentJoin{GroupID: s.groupIDs[groupName], StartDate: date})
		}
		_, lastName, _ := strings.Cut(plan.name, " ")
		s.studentIDs[plan.name] = call[api.StudentDetail](s, http.MethodPost, "/students", api.StudentInput{
			FullName: plan.name,
			// 555-0100 to 555-0199 are reserved for fiction.
			Phone:               new(fmt.Sprintf("+1 202 555 01%02d", index)),
			ParentName:          new(parentFirstNames[len(lastName)%len(parentFirstNames)] + " " + lastName),
			ParentPhone:         new(fmt.Sprintf("+1 301 555 01%02d", index)),
			DiscountBasisPoints: new(plan.discountPercent * 100),
			Joins:               &joins,
		}).ID
	}
}

// freezeStudents freezes each month shortly before it begins.
func (s *seeder) freezeStudents(date calendar.Date) {
	for _, plan := range notableStudents {
		for _, monthOffset := range plan.frozenMonthOffsets {
			if date == s.getDate(monthOffset-1, freezeDay) {
				call[any](s, http.MethodPost, fmt.Sprintf("/students/%s/freeze", s.studentIDs[plan.name]),
					api.FreezeInput{Month: s.getMonth(monthOffset)})
			}
		}
	}
}

func (s *seeder) createAccessCodes() {
	s.createAccessCode(studentCode, api.AccountKindStudent, "Adam Novak")
	s.createAccessCode(parentCode, api.AccountKindParent, "Adam Novak", "Mia Novak")
}

// createAccessCode uses SQL, because the API generates only random codes. It signs in once, since
// only a code in use receives notifications.
func (s *seeder) createAccessCode(code AccessCode, kind api.AccountKind, studentNames ...string) {
	if s.err != nil {
		return
	}
	_, s.err = s.db.Pool.Exec(s.ctx, `
		WITH code AS (
			INSERT INTO access_codes (course_id, kind, code_hash, code_suffix, created_at)
			VALUES ($1, $2, $3, right($4, 2), $5) RETURNING id
		)
		INSERT INTO access_code_students (course_id, access_code_id, student_id)
		SELECT $1, code.id, students.id FROM code, students WHERE students.course_id = $1 AND full_name = ANY($6)`,
		s.courseID, kind, auth.HashCode(standin.CodeKey, code.Code), code.Code, s.now, studentNames)
	callAs[any](s, s.anonymous, http.MethodPost, "/auth/code",
		api.SignInWithCodeJSONRequestBody{Code: code.Code, DeviceID: demoDeviceID})
}
