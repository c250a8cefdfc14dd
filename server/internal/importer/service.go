// Package importer adds students from a spreadsheet. The server keeps nothing between a preview and
// the import: each request carries the file and the admin's decisions. Every method of its Service
// requires an admin.
package importer

import (
	"context"
	"fmt"
	"mime/multipart"
	"strconv"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/audit"
	"classtally/server/internal/billing"
	"classtally/server/internal/clock"
	"classtally/server/internal/database"
	"classtally/server/internal/database/store"
	"classtally/server/internal/importer/roster"
	"classtally/server/internal/optional"
	"classtally/server/internal/problem"
	"classtally/server/internal/realtime"
)

// maxConcurrentFileCount bounds the memory that unpacked files take together.
const maxConcurrentFileCount = 2

// Service previews and runs imports.
type Service struct {
	db        *database.DB
	clock     clock.Clock
	fileSlots *semaphore.Weighted
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock, fileSlots: semaphore.NewWeighted(maxConcurrentFileCount)}
}

// PreviewImport returns what ImportStudents would do with the same request.
func (s *Service) PreviewImport(ctx context.Context, body *multipart.Reader) (api.ImportPreview, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.ImportPreview{}, err
	}
	file, err := s.parseUpload(ctx, body, admin.Course.Currency)
	if err != nil {
		return api.ImportPreview{}, err
	}
	plan, err := buildPlan(ctx, s.db.Queries, admin.Course.ID, file)
	if err != nil {
		return api.ImportPreview{}, err
	}
	return toPreview(file, plan), nil
}

// ImportStudents adds the file's new students, with their groups and opening balances, in one
// transaction.
func (s *Service) ImportStudents(ctx context.Context, body *multipart.Reader) (totals api.ImportTotals, err error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return totals, err
	}
	file, err := s.parseUpload(ctx, body, admin.Course.Currency)
	if err != nil {
		return totals, err
	}
	err = s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		// The plan is built under the ledger lock, so two imports of one file add its students once.
		ledger, err := billing.Begin(ctx, queries, admin, s.clock.Now())
		if err != nil {
			return err
		}
		plan, err := buildPlan(ctx, queries, admin.Course.ID, file)
		if err != nil {
			return err
		}
		totals = computeTotals(plan)
		if err := checkDecisions(file, plan, totals); err != nil {
			return err
		}
		if len(plan.Students) > 0 {
			if err := s.addStudents(ctx, queries, ledger, admin, plan.Students, file.options); err != nil {
				return err
			}
			if err := s.recordImport(ctx, queries, admin, totals, file.options); err != nil {
				return err
			}
		}
		return ledger.Finish(ctx)
	})
	return totals, err
}

func buildPlan(ctx context.Context, queries *store.Queries, courseID uuid.UUID, file parsedFile) (roster.Plan, error) {
	groups, err := queries.ListImportGroups(ctx, courseID)
	if err != nil {
		return roster.Plan{}, err
	}
	students, err := queries.ListImportIdentities(ctx, courseID)
	if err != nil {
		return roster.Plan{}, err
	}
	input := roster.PlanInput{DistinctRowNumbers: file.options.DistinctRowNumbers}
	for _, group := range groups {
		input.Groups = append(input.Groups, roster.Group(group))
	}
	for _, student := range students {
		input.ExistingStudents = append(input.ExistingStudents, roster.ExistingStudent{
			Identity:  roster.Identity{FullName: student.FullName, Phone: student.Phone, ParentPhone: student.ParentPhone},
			ImportKey: student.ImportKey,
		})
	}
	for _, choice := range file.options.GroupChoices {
		input.GroupChoices = append(input.GroupChoices, roster.GroupChoice{Name: choice.Name, GroupID: choice.GroupID})
	}
	return roster.BuildPlan(file.records, input), nil
}

// checkDecisions refuses an import while a question is open that only the admin can answer.
func checkDecisions(file parsedFile, plan roster.Plan, totals api.ImportTotals) error {
	switch {
	case !file.layout.HasName():
		return problem.Invalid("fields", "Choose the column that holds the student's name", "fields has no name column")
	case len(plan.InvalidRecords) > 0 && !file.options.SkipInvalidRows:
		first := plan.InvalidRecords[0]
		return problem.Unprocessable("import_has_errors", fmt.Sprintf("Row %d: %s", first.RowNumber, first.Errors[0]),
			fmt.Sprintf("%d rows are invalid and skipInvalidRows is not true", len(plan.InvalidRecords)))
	case totals.EnrollmentCount > 0 && file.options.BalanceIncludesCurrentMonth == nil:
		return problem.Invalid("balanceIncludesCurrentMonth", "Say whether the balances already include this month's fees",
			"balanceIncludesCurrentMonth is required when a new student has a group")
	default:
		return nil
	}
}

func (s *Service) addStudents(
	ctx context.Context, queries *store.Queries, ledger *billing.Ledger, admin access.Member, students []*roster.Student, options api.ImportOptions,
) error {
	now := s.clock.Now()
	studentRows := make([]store.CopyImportedStudentsParams, len(students))
	var ledgerRows []billing.ImportRow
	for index, student := range students {
		studentID, err := uuid.NewV7()
		if err != nil {
			return err
		}
		studentRows[index] = store.CopyImportedStudentsParams{
			ID: studentID, CourseID: admin.Course.ID, FullName: student.FullName, Phone: student.Phone,
			ParentName: student.ParentName, ParentPhone: student.ParentPhone,
			DiscountBasisPoints: student.GetDiscount(), ImportKey: student.ImportKey, CreatedAt: now,
		}
		for _, entry := range student.Entries {
			row := billing.ImportRow{StudentID: studentID, OpeningBalanceMinor: entry.OpeningBalanceMinor}
			if entry.Group != nil {
				row.GroupID = &entry.Group.ID
			}
			ledgerRows = append(ledgerRows, row)
		}
	}
	if _, err := queries.CopyImportedStudents(ctx, studentRows); err != nil {
		return err
	}
	return ledger.ImportRows(ctx, ledgerRows, includesCurrentMonth(options))
}

func includesCurrentMonth(options api.ImportOptions) bool {
	return optional.GetOrZero(options.BalanceIncludesCurrentMonth)
}

func (s *Service) recordImport(ctx context.Context, queries *store.Queries, admin access.Member, totals api.ImportTotals, options api.ImportOptions) error {
	now := s.clock.Now()
	firstBillingMonth := admin.Course.DateOf(now).Month()
	if includesCurrentMonth(options) {
		firstBillingMonth = firstBillingMonth.AddMonths(1)
	}
	if err := audit.Record(ctx, queries, audit.Entry{
		CourseID: admin.Course.ID, ActorID: &admin.ID, Time: now, Action: "student.import", Summary: "Imported students from a file",
		Changes: []audit.Change{
			{Label: "New students", After: audit.Text(strconv.Itoa(totals.StudentCount))},
			{Label: "Opening debt", After: audit.Amount(totals.OpeningDebtMinor)},
			{Label: "Opening credit", After: audit.Amount(totals.OpeningCreditMinor)},
			{Label: "First billing month", After: audit.Month(firstBillingMonth)},
		},
	}); err != nil {
		return err
	}
	return realtime.Publish(ctx, queries, realtime.Event{CourseID: admin.Course.ID, Topic: realtime.TopicRoster})
}
