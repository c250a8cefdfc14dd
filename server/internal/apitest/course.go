package apitest

import (
	"cmp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/dev/standin"
	"classtally/server/internal/auth"
	"classtally/server/internal/calendar"
)

// Course is a course with its admin signed in.
type Course struct {
	*Server
	ID    uuid.UUID
	Admin *Member
}

// Member is a signed-in admin or teacher.
type Member struct {
	*Client
	// ID is the id of the membership.
	ID    uuid.UUID
	Email string
}

// CreateTestCourse starts a server with one course, in USD and UTC.
func CreateTestCourse(t testing.TB) *Course {
	t.Helper()
	return StartServer(t).CreateCourse(api.CourseInput{})
}

// CreateCourse creates a course for a new user. Empty fields of input get defaults.
func (s *Server) CreateCourse(input api.CourseInput) *Course {
	s.t.Helper()
	email := generateEmail()
	client := s.SignInWithGoogle(email, "Ada Admin")
	membership := Decode[api.CourseMembership](client.Post("/courses", api.CourseInput{
		Name: cmp.Or(input.Name, "Test Course"), Currency: cmp.Or(input.Currency, "USD"), TimeZone: cmp.Or(input.TimeZone, "UTC"),
	}))
	client.CourseID = membership.Course.ID.String()
	return &Course{Server: s, ID: membership.Course.ID, Admin: &Member{Client: client, ID: membership.MembershipID, Email: email}}
}

// SignInWithGoogle returns a client of a Google account, with no course chosen.
func (s *Server) SignInWithGoogle(email, name string) *Client {
	s.t.Helper()
	client, err := s.Anonymous.SignInWithGoogle(s.t.Context(), email, name)
	require.NoError(s.t, err)
	return &Client{Client: client, t: s.t}
}

// SignInWithCode returns a client of an access code.
func (s *Server) SignInWithCode(code string) *Client {
	s.t.Helper()
	session := Decode[api.NewSessionJSONResponse](s.Anonymous.Post("/auth/code", JSON{"code": code, "deviceId": GenerateClientID()}))
	client := *s.Anonymous
	client.SessionToken = session.Tokens.SessionToken
	return &client
}

// CreateTeacher adds a signed-in teacher without salary terms.
func (c *Course) CreateTeacher(name string) *Member {
	c.t.Helper()
	return c.createMember(name, api.RoleTeacher)
}

// CreateAdmin adds another signed-in admin.
func (c *Course) CreateAdmin(name string) *Member {
	c.t.Helper()
	return c.createMember(name, api.RoleAdmin)
}

func (c *Course) createMember(name string, role api.Role) *Member {
	c.t.Helper()
	email := generateEmail()
	id := QueryValue[uuid.UUID](c.Server,
		`INSERT INTO memberships (course_id, role, display_name, email, created_at) VALUES ($1, $2, $3, $4, $5) RETURNING id`,
		c.ID, role, name, email, c.Clock.Now())
	client := c.SignInWithGoogle(email, name)
	client.CourseID = c.ID.String()
	return &Member{Client: client, ID: id, Email: email}
}

// GroupFixture describes a group. Without Shares, the admin teaches it.
type GroupFixture struct {
	Name     string
	FeeMinor int64
	// Shares maps membership ids to basis points.
	Shares map[uuid.UUID]int
	// Weekdays each get a 60-minute slot at 10:00. RunJobs generates their lessons.
	Weekdays []int
}

// CreateGroup adds a group, and returns its id.
func (c *Course) CreateGroup(fixture GroupFixture) uuid.UUID {
	c.t.Helper()
	if fixture.Shares == nil {
		fixture.Shares = map[uuid.UUID]int{c.Admin.ID: 10000}
	}
	groupID := uuid.New()
	c.Exec(`
		WITH new_group AS (
			INSERT INTO groups (id, course_id, name, monthly_fee_minor, share_version_id, created_at)
			VALUES ($1, $2, $3, $4, $5, $6)
		), new_version AS (
			INSERT INTO group_share_versions (id, course_id, group_id, created_at) VALUES ($5, $2, $1, $6)
		), new_shares AS (
			INSERT INTO group_shares (course_id, share_version_id, membership_id, share_basis_points)
			SELECT $2, $5, key::uuid, value::int FROM jsonb_each_text($7)
		)
		INSERT INTO schedule_slots (course_id, group_id, weekday, start_minute, duration_minutes)
		SELECT $2, $1, unnest($8::int[]), 600, 60`,
		groupID, c.ID, cmp.Or(fixture.Name, "Test Group"), fixture.FeeMinor, uuid.New(), c.Clock.Now(), fixture.Shares, fixture.Weekdays)
	return groupID
}

// CreateStudent adds a student who is in no group, and returns their id.
func (c *Course) CreateStudent(fullName string) uuid.UUID {
	c.t.Helper()
	return QueryValue[uuid.UUID](c.Server,
		`INSERT INTO students (course_id, full_name, created_at) VALUES ($1, $2, $3) RETURNING id`, c.ID, fullName, c.Clock.Now())
}

// CreateAccessCode adds a code of kind student or parent, and returns its id and text.
func (c *Course) CreateAccessCode(kind api.AccountKind, studentIDs ...uuid.UUID) (id uuid.UUID, text string) {
	c.t.Helper()
	code := auth.GenerateCode(standin.CodeKey)
	id = QueryValue[uuid.UUID](c.Server,
		`INSERT INTO access_codes (course_id, kind, code_hash, code_suffix, created_at) VALUES ($1, $2, $3, $4, $5) RETURNING id`,
		c.ID, kind, code.Hash, code.Suffix, c.Clock.Now())
	c.Exec(`INSERT INTO access_code_students (course_id, access_code_id, student_id) SELECT $1, $2, unnest($3::uuid[])`, c.ID, id, studentIDs)
	return id, code.Text
}

// SignInAsParent returns a client of a new parent code for studentIDs.
func (c *Course) SignInAsParent(studentIDs ...uuid.UUID) *Client {
	c.t.Helper()
	_, code := c.CreateAccessCode(api.AccountKindParent, studentIDs...)
	return c.SignInWithCode(code)
}

// ParseDate parses a YYYY-MM-DD literal.
func ParseDate(text string) calendar.Date {
	date, err := calendar.ParseDate(text)
	if err != nil {
		panic(err)
	}
	return date
}

// ParseMonth parses a YYYY-MM literal.
func ParseMonth(text string) calendar.Month { return ParseDate(text + "-01").Month() }

func generateEmail() string { return strings.ToLower(GenerateClientID()) + "@example.com" }
