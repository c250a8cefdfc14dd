package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"classtally/server/internal/database"
)

// Violation is a figure that does not follow from the ledger's entries.
type Violation struct {
	Rule     string
	CourseID uuid.UUID
	// Record is the id of the student, charge or payment, or the key of the stored total.
	Record           string
	Expected, Actual int64
}

func (v Violation) String() string {
	return fmt.Sprintf("course %s: %s of %q: expected %d, actual %d", v.CourseID, v.Rule, v.Record, v.Expected, v.Actual)
}

// VerifyLedger checks the invariants and recomputes every stored total, in all courses.
func VerifyLedger(ctx context.Context, db *database.DB) ([]Violation, error) {
	courses, err := db.ListAllCourses(ctx)
	if err != nil {
		return nil, fmt.Errorf("list courses: %w", err)
	}
	var violations []Violation
	for _, course := range courses {
		rows, err := db.ListLedgerViolations(ctx, course.ID)
		if err != nil {
			return nil, fmt.Errorf("verify ledger of course %s: %w", course.ID, err)
		}
		for _, row := range rows {
			violations = append(violations, Violation(row))
		}
	}
	return violations, nil
}
