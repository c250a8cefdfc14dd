package course

import (
	"context"
	"strings"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/audit"
	"classtally/server/internal/billing"
	"classtally/server/internal/database/store"
	"classtally/server/internal/lesson"
	"classtally/server/internal/problem"
	"classtally/server/internal/realtime"
)

// UpdateCourse changes the course's name, currency and time zone. The caller must be an admin.
func (s *Service) UpdateCourse(ctx context.Context, input api.UpdateCourseJSONRequestBody) (api.CourseMembership, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.CourseMembership{}, err
	}
	now := s.clock.Now()
	var hasMoneyRecords bool
	err = s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		// The ledger's lock keeps a first payment from being recorded while the currency changes.
		ledger, err := billing.Begin(ctx, queries, admin, now)
		if err != nil {
			return err
		}
		if err := ledger.Finish(ctx); err != nil {
			return err
		}
		before, err := queries.LockCourse(ctx, admin.Course.ID)
		if err != nil {
			return problem.NotFoundIfNoRows(err, "course")
		}
		if before.Version != input.Version {
			return problem.StaleVersion("course")
		}
		if hasMoneyRecords, err = queries.CourseHasMoneyRecords(ctx, before.ID); err != nil {
			return err
		}
		if hasMoneyRecords && input.Currency != before.Currency {
			return problem.Invalid("currency", "The currency can't change once the course has charges or payments",
				"currency "+before.Currency+" is fixed")
		}
		if err := ledger.ApplyCurrencyChange(ctx, before.Currency, input.Currency); err != nil {
			return err
		}
		after, err := queries.UpdateCourse(ctx, store.UpdateCourseParams{
			ID: before.ID, Name: strings.TrimSpace(input.Name), Currency: input.Currency, TimeZone: input.TimeZone,
		})
		if err != nil {
			return err
		}
		if admin.Course, err = access.NewCourse(after); err != nil {
			return err
		}
		if after.TimeZone != before.TimeZone {
			if err := lesson.RegenerateCourseLessons(ctx, queries, after.ID, now); err != nil {
				return err
			}
		}
		err = audit.Record(ctx, queries, audit.Entry{
			CourseID: after.ID, ActorID: &admin.ID, Time: now, Action: "course.update", Summary: "Changed the course's details",
			Changes: audit.FilterChanged(
				audit.Change{Label: "Name", Before: audit.Text(before.Name), After: audit.Text(after.Name)},
				audit.Change{Label: "Currency", Before: audit.Text(before.Currency), After: audit.Text(after.Currency)},
				audit.Change{Label: "Time zone", Before: audit.Text(before.TimeZone), After: audit.Text(after.TimeZone)},
			),
		})
		if err != nil {
			return err
		}
		return realtime.Publish(ctx, queries, realtime.Event{CourseID: after.ID, Topic: realtime.TopicRoster})
	})
	return s.describeMembership(admin, hasMoneyRecords), err
}
