// Package dashboard collects the figures of the admin's home screen from the packages that own them.
package dashboard

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/calendar"
	"classtally/server/internal/clock"
	"classtally/server/internal/database"
	"classtally/server/internal/database/store"
	"classtally/server/internal/finance"
	"classtally/server/internal/lesson"
	"classtally/server/internal/salary"
)

const (
	maxTodayLessonCount   = 5
	maxOverdueLessonCount = 3
)

// Service serves the dashboard.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// GetDashboard returns the figures of the course's current day. It requires an admin.
func (s *Service) GetDashboard(ctx context.Context) (dashboard api.Dashboard, err error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return dashboard, err
	}
	now := s.clock.Now()
	courseID, today := admin.Course.ID, admin.Course.DateOf(now)

	err = s.db.RunInSnapshot(ctx, func(queries *store.Queries) error {
		if err := queries.ReuseQueryPlans(ctx); err != nil {
			return err
		}
		setup, err := queries.GetCourseSetup(ctx, courseID)
		if err != nil {
			return err
		}
		debt, err := queries.GetDebtTotal(ctx, courseID)
		if err != nil {
			return err
		}
		cash, err := getCash(ctx, queries, courseID, today)
		if err != nil {
			return err
		}
		salaries, err := salary.GetOutstandingTotal(ctx, queries, courseID)
		if err != nil {
			return err
		}
		todayLessons, todayCount, err := lesson.ListCurrentLessons(ctx, queries, admin.Course, now, maxTodayLessonCount)
		if err != nil {
			return err
		}
		overdueLessons, overdueCount, err := lesson.ListOverdueLessons(ctx, queries, courseID, today, maxOverdueLessonCount)
		dashboard = api.Dashboard{
			Date:                  today,
			Cash:                  cash,
			Debt:                  api.DashboardDebt{AmountMinor: debt.AmountMinor, StudentCount: debt.StudentCount},
			Salaries:              salaries,
			TodayLessons:          api.DashboardLessons{Items: todayLessons, TotalCount: todayCount},
			OverdueLessons:        api.DashboardLessons{Items: overdueLessons, TotalCount: overdueCount},
			UnscheduledGroupCount: setup.UnscheduledGroupCount,
			Setup: api.DashboardSetup{
				HasGroup: setup.HasGroup, HasTeacher: setup.HasTeacher, HasStudent: setup.HasStudent, HasPayment: setup.HasPayment,
			},
		}
		return err
	})
	return dashboard, err
}

func getCash(ctx context.Context, queries *store.Queries, courseID uuid.UUID, today calendar.Date) (api.DashboardCash, error) {
	todayTotals, err := finance.GetCashTotals(ctx, queries, courseID, today, today)
	if err != nil {
		return api.DashboardCash{}, err
	}
	months, err := finance.ListTrendMonths(ctx, queries, courseID, today.Month())
	if err != nil {
		return api.DashboardCash{}, err
	}
	cash := api.DashboardCash{
		TodayMinor: todayTotals.NetMinor, TodayPaymentCount: todayTotals.PaymentCount, MonthMinor: months[len(months)-1].CollectedMinor,
	}
	for _, month := range months {
		cash.Trend = append(cash.Trend, api.DashboardCashMonth{Month: month.Month, AmountMinor: month.CollectedMinor})
	}
	return cash, nil
}
