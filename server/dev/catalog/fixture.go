package catalog

import (
	"context"
	"crypto/rand"
	"fmt"
	mathrand "math/rand/v2"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/dev/apiclient"
	"classtally/server/dev/dataset"
	"classtally/server/dev/standin"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database"
)

// Fixture is a generated course on a running server whose clock reads Now, with one of its students
// selected. It keeps the first error, after which its methods do nothing.
type Fixture struct {
	Course dataset.Course
	Now    time.Time
	Today  calendar.Date

	// The selected student, one of their groups, its main teacher, and a month of the history.
	StudentID    uuid.UUID
	StudentName  string
	EnrollmentID uuid.UUID
	GroupID      uuid.UUID
	TeacherID    uuid.UUID
	Month        calendar.Month

	Anonymous apiclient.Client
	Admin     apiclient.Client

	ctx    context.Context
	db     *database.DB
	random *mathrand.Rand
	err    error
}

// NewFixture signs the admin of course in through anonymous, and selects a student.
func NewFixture(ctx context.Context, db *database.DB, anonymous apiclient.Client, course dataset.Course, now time.Time, seed uint64) *Fixture {
	f := &Fixture{
		Course: course, Now: now, Today: calendar.DateOf(now, time.UTC), Anonymous: anonymous,
		ctx: ctx, db: db, random: mathrand.New(mathrand.NewPCG(seed, seed)),
	}
	f.Admin = f.SignInAsStaff(course.Admin.ID)
	f.SelectStudent()
	return f
}

// Err returns the first error.
func (f *Fixture) Err() error { return f.err }

// SelectStudent selects a random student who has attended a group throughout the last month and is
// not frozen, and a random month before the current one.
func (f *Fixture) SelectStudent() {
	f.Month = f.Course.CurrentMonth.AddMonths(-1)
	for f.Month.After(f.Course.FirstMonth) && f.random.IntN(8) > 0 {
		f.Month = f.Month.AddMonths(-1)
	}
	f.scanRow(`
		SELECT students.id, full_name, enrollments.id, group_id,
			(SELECT membership_id FROM group_teachers WHERE group_id = enrollments.group_id ORDER BY share_basis_points DESC LIMIT 1)
		FROM enrollments JOIN students ON students.id = student_id
		WHERE student_id = ANY($1) AND end_date IS NULL AND start_date <= $2
			AND NOT EXISTS (SELECT FROM frozen_months WHERE enrollment_id = enrollments.id AND month >= $2)
		ORDER BY array_position($1, student_id) LIMIT 1`,
		[]any{f.drawStudentIDs(), f.Course.CurrentMonth.AddMonths(-1)},
		&f.StudentID, &f.StudentName, &f.EnrollmentID, &f.GroupID, &f.TeacherID)
}

func (f *Fixture) drawStudentIDs() []uuid.UUID {
	candidateIDs := make([]uuid.UUID, 30)
	for index := range candidateIDs {
		candidateIDs[index] = f.Course.StudentIDs[f.random.IntN(len(f.Course.StudentIDs))]
	}
	return candidateIDs
}

// GetCaller returns the client that sends request, of an operation for audience.
func (f *Fixture) GetCaller(audience Audience, request Request) apiclient.Client {
	switch {
	case request.Caller != nil:
		return *request.Caller
	case audience == Public:
		return f.Anonymous
	case audience == Admin || audience == AnyUser:
		return f.Admin
	case audience == LinkedCode:
		return f.SignInWithCode(f.CreateCode(api.AccessCodeKindParent, f.StudentID).Code)
	default:
		return f.SignInAsStaff(f.TeacherID)
	}
}

// SignInAsStaff returns a client of an admin or teacher of the course.
func (f *Fixture) SignInAsStaff(membershipID uuid.UUID) apiclient.Client {
	client := f.Anonymous
	client.SessionToken = f.startSession(queryValue[string](f, `SELECT email FROM memberships WHERE id = $1`, membershipID)).SessionToken
	client.CourseID = f.Course.ID.String()
	return client
}

// SignInWithCode returns a client of an access code.
func (f *Fixture) SignInWithCode(code string) apiclient.Client {
	client := f.Anonymous
	session := call[api.NewSessionJSONResponse](f, client, http.MethodPost, "/auth/code", JSON{"code": code, "deviceId": rand.Text()})
	client.SessionToken = session.Tokens.SessionToken
	return client
}

func (f *Fixture) signInAsNewUser() *apiclient.Client {
	client := f.Anonymous
	client.SessionToken = f.startSession(generateEmail()).SessionToken
	return &client
}

func (f *Fixture) startSession(email string) api.SessionTokens {
	body := JSON{"idToken": standin.NewIDToken(email, "Test User")}
	return call[api.NewSessionJSONResponse](f, f.Anonymous, http.MethodPost, "/auth/google", body).Tokens
}

func (f *Fixture) scanRow(query string, arguments []any, destinations ...any) {
	if f.err != nil {
		return
	}
	if err := f.db.Pool.QueryRow(f.ctx, query, arguments...).Scan(destinations...); err != nil {
		f.err = fmt.Errorf("%s: %w", query, err)
	}
}

func queryValue[Value any](f *Fixture, query string, arguments ...any) (value Value) {
	f.scanRow(query, arguments, &value)
	return value
}

func call[Result any](f *Fixture, client apiclient.Client, method, path string, body any) (result Result) {
	if f.err == nil {
		result, f.err = apiclient.Call[Result](f.ctx, client, method, path, body)
	}
	return result
}

// post sends request as the admin.
func post[Result any](f *Fixture, request Request) Result {
	return call[Result](f, f.Admin, http.MethodPost, request.Path, request.Body)
}

// create sends request as the admin, and returns the id in its response.
func (f *Fixture) create(request Request) uuid.UUID { return post[api.NamedReference](f, request).ID }

func generateEmail() string { return strings.ToLower(rand.Text()) + "@example.com" }

func generateName(prefix string) string { return prefix + " " + rand.Text()[:10] }

func formatPath(format string, arguments ...any) Request {
	return Request{Path: fmt.Sprintf(format, arguments...)}
}

func (r Request) withBody(body any) Request {
	r.Body = body
	return r
}
