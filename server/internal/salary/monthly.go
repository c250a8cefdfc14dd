package salary

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
)

// MonthlySalary is what one teacher earned and was paid for one month.
type MonthlySalary struct {
	MembershipID   uuid.UUID
	DisplayName    string
	Month          calendar.Month
	Terms          api.SalaryTerms
	LessonCount    int
	CollectedMinor int64
	EarnedMinor    int64
	PaidMinor      int64
}

// RemainingMinor returns what is left to pay. It is negative when the month is overpaid.
func (m MonthlySalary) RemainingMinor() int64 { return m.EarnedMinor - m.PaidMinor }

func (m MonthlySalary) toSalary(isActive bool, runningTotalMinor int64) api.Salary {
	return api.Salary{
		Teacher:              api.NamedReference{ID: m.MembershipID, Name: m.DisplayName},
		IsActive:             isActive,
		Month:                m.Month,
		Terms:                m.Terms,
		LessonCount:          m.LessonCount,
		CollectedMinor:       &m.CollectedMinor,
		EarnedMinor:          m.EarnedMinor,
		PaidMinor:            m.PaidMinor,
		RemainingMinor:       m.RemainingMinor(),
		RunningTotalMinor:    runningTotalMinor,
		SuggestedPayoutMinor: max(0, min(m.RemainingMinor(), runningTotalMinor)),
	}
}

// ListMonthlySalaries returns a row for each teacher and month from first to last that has a split
// entry, a done lesson or a payout, by month and then by name. It does not authorize.
func ListMonthlySalaries(
	ctx context.Context, queries *store.Queries, courseID uuid.UUID, first, last calendar.Month,
) ([]MonthlySalary, error) {
	histories, err := ListTermsByMember(ctx, queries, courseID, nil)
	if err != nil {
		return nil, err
	}
	rows, err := queries.ListSalaryMonths(ctx, store.ListSalaryMonthsParams{
		CourseID: courseID, FirstDate: first.FirstDay(), LastDate: last.LastDay(),
	})
	return toMonthlySalaries(rows, histories), err
}

// ListTermsByMember returns the salary terms of one member, or of all when membershipID is nil,
// oldest first.
func ListTermsByMember(
	ctx context.Context, queries *store.Queries, courseID uuid.UUID, membershipID *uuid.UUID,
) (map[uuid.UUID][]store.SalaryTerm, error) {
	rows, err := queries.ListSalaryTerms(ctx, store.ListSalaryTermsParams{CourseID: courseID, MembershipID: membershipID})
	histories := make(map[uuid.UUID][]store.SalaryTerm)
	for _, row := range rows {
		histories[row.MembershipID] = append(histories[row.MembershipID], row)
	}
	return histories, err
}

func toMonthlySalaries(rows []store.ListSalaryMonthsRow, histories map[uuid.UUID][]store.SalaryTerm) []MonthlySalary {
	salaries := make([]MonthlySalary, len(rows))
	for index, row := range rows {
		terms := FindTerms(histories[row.MembershipID], row.Month)
		salaries[index] = MonthlySalary{
			MembershipID:   row.MembershipID,
			DisplayName:    row.DisplayName,
			Month:          row.Month,
			Terms:          terms,
			LessonCount:    row.LessonCount,
			CollectedMinor: row.CollectedMinor,
			EarnedMinor:    ComputeEarnedMinor(terms, row.CollectedMinor, row.LessonCount),
			PaidMinor:      row.PaidMinor,
		}
	}
	return salaries
}
