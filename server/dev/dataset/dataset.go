// Package dataset generates the benchmark courses: two years of charges, payments, lessons, marks,
// exams and payouts. The same size, seed and day give the same names and figures.
//
// The history is loaded in bulk, because replaying it through the services would take an hour.
// Build ends by verifying it against the ledger's invariants.
package dataset

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"classtally/server/dev/standin"
	"classtally/server/internal/billing"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database"
	"classtally/server/internal/lesson"
)

// Size describes a data set.
type Size struct {
	Name            string
	StudentCount    int
	TeacherCount    int
	EnrollmentCount int
	// MonthCount includes the current month.
	MonthCount int
}

// The sizes that docs/performance.md reports on.
var (
	Medium = Size{Name: "medium", StudentCount: 500, TeacherCount: 20, EnrollmentCount: 650, MonthCount: 24}
	Large  = Size{Name: "large", StudentCount: 5000, TeacherCount: 200, EnrollmentCount: 6500, MonthCount: 24}
)

// GroupSize is the number of students in every group but the last.
const GroupSize = 15

// Member is an admin or teacher, whose e-mail address is a test login.
type Member struct {
	ID    uuid.UUID
	Name  string
	Email string
}

// Course is a generated course, in USD and UTC.
type Course struct {
	ID         uuid.UUID
	Admin      Member
	Teachers   []Member
	GroupIDs   []uuid.UUID
	StudentIDs []uuid.UUID
	// StudentNames is in the order of StudentIDs.
	StudentNames []string
	// FirstMonth and CurrentMonth are the first and last month with charges.
	FirstMonth, CurrentMonth calendar.Month
}

// generator holds the rows that are built in memory, and what later rows refer to.
type generator struct {
	Course
	size                Size
	seed                uint64
	random              *rand.Rand
	today               calendar.Date
	groups              []group
	students            []*student
	tables              []*table
	paymentIDs          []uuid.UUID
	prepayingStudentIDs []uuid.UUID
}

// Build adds a course whose history ends at now. Give it a database that nothing else is using.
func Build(ctx context.Context, db *database.DB, size Size, seed uint64, now time.Time) (Course, error) {
	g := &generator{size: size, seed: seed, random: rand.New(rand.NewPCG(seed, seed)), today: calendar.DateOf(now, time.UTC)}
	g.ID, g.CurrentMonth, g.FirstMonth = createID(), g.today.Month(), g.today.Month().AddMonths(1-size.MonthCount)
	g.generateRoster()
	g.generateLedger()
	if err := pgx.BeginFunc(ctx, db.Pool, func(transaction pgx.Tx) error { return g.load(ctx, transaction) }); err != nil {
		return Course{}, fmt.Errorf("load %s data set: %w", size.Name, err)
	}

	clock := standin.NewStoppedClock(now)
	if err := lesson.NewService(db, clock).GenerateDueLessons(ctx); err != nil {
		return Course{}, fmt.Errorf("generate upcoming lessons: %w", err)
	}
	if err := g.makeCorrections(ctx, billing.NewService(db, clock)); err != nil {
		return Course{}, fmt.Errorf("make corrections: %w", err)
	}
	// The load updates each trigger-kept total many times in one transaction, which leaves those
	// tables far larger than years of use would.
	for _, statement := range []string{"VACUUM FULL teacher_month_lessons, teacher_payout_totals", "VACUUM (ANALYZE)"} {
		if _, err := db.Pool.Exec(ctx, statement); err != nil {
			return Course{}, fmt.Errorf("%s: %w", statement, err)
		}
	}
	violations, err := billing.VerifyLedger(ctx, db)
	if len(violations) > 0 {
		return Course{}, fmt.Errorf("%s data set has %d ledger violations, the first being %s", size.Name, len(violations), violations[0])
	}
	return g.Course, err
}

// createID returns a time-ordered id, as the server's are, so that indexes have their real shape.
func createID() uuid.UUID { return uuid.Must(uuid.NewV7()) }

func (g *generator) rollPercent(percent int) bool { return g.random.IntN(100) < percent }

func pickRandom[Value any](g *generator, values ...Value) Value {
	return values[g.random.IntN(len(values))]
}

// toInstant returns the start of date, which serves as created_at.
func toInstant(date calendar.Date) time.Time { return date.At(0, time.UTC) }
