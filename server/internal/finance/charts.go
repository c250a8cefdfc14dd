package finance

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
)

const trendMonthCount = 6

// GetCharts returns charged against collected for the six months up to month, and for its groups.
func (s *Service) GetCharts(ctx context.Context, month calendar.Month) (charts api.FinanceCharts, err error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return charts, err
	}
	err = s.db.RunInSnapshot(ctx, func(queries *store.Queries) error {
		if charts.Months, err = ListTrendMonths(ctx, queries, admin.Course.ID, month); err != nil {
			return err
		}
		charts.Groups, err = listGroupTotals(ctx, queries, admin.Course.ID, charts.Months[len(charts.Months)-1])
		return err
	})
	return charts, err
}

// ListTrendMonths returns the totals of the six months up to lastMonth, oldest first. It does not
// authorize.
func ListTrendMonths(ctx context.Context, queries *store.Queries, courseID uuid.UUID, lastMonth calendar.Month) ([]api.FinanceMonth, error) {
	rows, err := queries.ListFinanceMonths(ctx, store.ListFinanceMonthsParams{
		CourseID: courseID, FirstDate: lastMonth.AddMonths(1 - trendMonthCount).FirstDay(), LastDate: lastMonth.FirstDay(),
	})
	months := make([]api.FinanceMonth, len(rows))
	for index, row := range rows {
		months[index] = api.FinanceMonth{Month: row.Month.Month(), ChargedMinor: row.ChargedMinor, CollectedMinor: row.CollectedMinor}
	}
	return months, err
}

func listGroupTotals(ctx context.Context, queries *store.Queries, courseID uuid.UUID, total api.FinanceMonth) ([]api.FinanceGroup, error) {
	rows, err := queries.ListFinanceGroups(ctx, store.ListFinanceGroupsParams{CourseID: courseID, Month: total.Month})
	groups := make([]api.FinanceGroup, len(rows))
	// The stored row without a group includes opening credits, which are not money received. The
	// remainder of the month's total does not.
	remainder := api.FinanceGroup{ChargedMinor: total.ChargedMinor, CollectedMinor: total.CollectedMinor}
	for index, row := range rows {
		groups[index] = api.FinanceGroup{
			Group: &api.NamedReference{ID: row.ID, Name: row.Name}, ChargedMinor: row.ChargedMinor, CollectedMinor: row.CollectedMinor,
		}
		remainder.ChargedMinor -= row.ChargedMinor
		remainder.CollectedMinor -= row.CollectedMinor
	}
	if remainder != (api.FinanceGroup{}) {
		groups = append(groups, remainder)
	}
	return groups, err
}
