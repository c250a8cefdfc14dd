package lesson

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database/store"
	"classtally/server/internal/notification"
	"classtally/server/internal/problem"
	"classtally/server/internal/realtime"
)

// ListClosedRanges returns every closed range, latest first. The caller must be an admin.
func (s *Service) ListClosedRanges(ctx context.Context) (api.ClosedRangeList, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.ClosedRangeList{}, err
	}
	rows, err := s.db.ListClosedRanges(ctx, admin.Course.ID)
	ranges := make([]api.ClosedRange, len(rows))
	for index, row := range rows {
		ranges[index] = api.ClosedRange{
			ID: row.ID, Title: row.Title, FirstDate: row.FirstDate, LastDate: row.LastDate, CancelledLessonCount: row.CancelledLessonCount,
		}
	}
	return api.ClosedRangeList{Items: ranges}, err
}

// CreateClosedRange cancels the scheduled lessons of a range of dates, and those that are generated
// for it later. The caller must be an admin.
func (s *Service) CreateClosedRange(ctx context.Context, input api.ClosedRangeInput) (api.ClosedRange, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.ClosedRange{}, err
	}
	if err := checkDateRange(input.FirstDate, input.LastDate, "lastDate"); err != nil {
		return api.ClosedRange{}, err
	}
	courseID := admin.Course.ID
	closedRange := api.ClosedRange{Title: strings.TrimSpace(input.Title), FirstDate: input.FirstDate, LastDate: input.LastDate}
	err = s.changeClosedRanges(ctx, courseID, func(queries *store.Queries) error {
		if err := checkDatesAreOpen(ctx, queries, courseID, input); err != nil {
			return err
		}
		closedRange.ID, err = queries.InsertClosedRange(ctx, store.InsertClosedRangeParams{
			CourseID: courseID, FirstDate: input.FirstDate, LastDate: input.LastDate, Title: closedRange.Title,
		})
		if err != nil {
			return err
		}
		lessonIDs, err := queries.CancelLessonsInClosedRange(ctx, store.CancelLessonsInClosedRangeParams{
			CourseID: courseID, ClosedRangeID: closedRange.ID, FirstDate: input.FirstDate, LastDate: input.LastDate,
		})
		if err != nil {
			return err
		}
		closedRange.CancelledLessonCount = len(lessonIDs)
		return notification.EnqueueLessonNotices(ctx, queries, courseID, lessonIDs, api.NotificationKindCancelled, s.clock.Now())
	})
	return closedRange, err
}

// DeleteClosedRange reopens the dates and restores the lessons that closing them cancelled. The
// caller must be an admin.
func (s *Service) DeleteClosedRange(ctx context.Context, closedRangeID uuid.UUID) error {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return err
	}
	courseID := admin.Course.ID
	return s.changeClosedRanges(ctx, courseID, func(queries *store.Queries) error {
		lessonIDs, err := queries.RestoreLessonsOfClosedRange(ctx, store.RestoreLessonsOfClosedRangeParams{CourseID: courseID, ClosedRangeID: closedRangeID})
		if err != nil {
			return err
		}
		deletedCount, err := queries.DeleteClosedRange(ctx, store.DeleteClosedRangeParams{CourseID: courseID, ID: closedRangeID})
		if err != nil {
			return err
		}
		if deletedCount == 0 {
			return problem.NotFound("closed period")
		}
		return notification.EnqueueLessonNotices(ctx, queries, courseID, lessonIDs, api.NotificationKindRestored, s.clock.Now())
	})
}

// changeClosedRanges runs change while no lessons of the course are being generated.
func (s *Service) changeClosedRanges(ctx context.Context, courseID uuid.UUID, change func(queries *store.Queries) error) error {
	return s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		if err := queries.LockLessonHorizon(ctx, courseID); err != nil {
			return err
		}
		if err := change(queries); err != nil {
			return err
		}
		return realtime.Publish(ctx, queries, realtime.Event{CourseID: courseID, Topic: realtime.TopicLessons})
	})
}

func checkDatesAreOpen(ctx context.Context, queries *store.Queries, courseID uuid.UUID, input api.ClosedRangeInput) error {
	overlapping, err := queries.ListOverlappingClosedRanges(ctx, store.ListOverlappingClosedRangesParams{
		CourseID: courseID, FromDate: input.FirstDate, ToDate: input.LastDate,
	})
	if err != nil || len(overlapping) == 0 {
		return err
	}
	return problem.Invalid("firstDate", "Some of these days are already closed for "+overlapping[0].Title,
		"the range overlaps closed range "+overlapping[0].ID.String())
}
