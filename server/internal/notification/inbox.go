package notification

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database/store"
	"classtally/server/internal/paging"
)

// inboxRetention is how long after its lesson a notification stays in the inbox.
const inboxRetention = 30 * 24 * time.Hour

// ListNotifications returns a page of the caller's inbox in their current course.
func (s *Service) ListNotifications(ctx context.Context, params api.ListNotificationsParams) (api.NotificationPage, error) {
	accountID, course, err := requireInbox(ctx)
	if err != nil {
		return api.NotificationPage{}, err
	}
	beforeID, err := paging.DecodeCursor[int64](params.Cursor, math.MaxInt64)
	if err != nil {
		return api.NotificationPage{}, err
	}
	limit := paging.GetLimit(params.Limit)
	rows, err := s.db.ListNotifications(ctx, store.ListNotificationsParams{
		AccountID: accountID, CourseID: course.ID, BeforeID: beforeID, RowLimit: limit + 1,
	})
	if err != nil {
		return api.NotificationPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(rows, limit, func(row store.ListNotificationsRow) int64 { return row.Notification.ID })
	if err != nil {
		return api.NotificationPage{}, err
	}
	page := api.NotificationPage{Items: make([]api.InboxNotification, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		page.Items[index] = describeNotification(row.Notification, course, row.GroupName)
	}
	page.UnreadCount, err = s.db.CountUnreadNotifications(ctx, store.CountUnreadNotificationsParams{
		AccountID: accountID, CourseID: course.ID,
	})
	return page, err
}

// MarkRead marks the caller's notifications in their current course as read, up to lastID.
func (s *Service) MarkRead(ctx context.Context, lastID int64) error {
	accountID, course, err := requireInbox(ctx)
	if err != nil {
		return err
	}
	return s.db.MarkNotificationsRead(ctx, store.MarkNotificationsReadParams{
		AccountID: accountID, CourseID: course.ID, LastID: lastID,
	})
}

// DeleteOldNotifications removes the notifications that are past inboxRetention.
func (s *Service) DeleteOldNotifications(ctx context.Context) error {
	return s.db.DeleteNotificationsBefore(ctx, s.clock.Now().Add(-inboxRetention))
}

func requireInbox(ctx context.Context) (accountID uuid.UUID, course access.Course, err error) {
	principal, err := access.RequirePrincipal(ctx)
	if err != nil {
		return uuid.Nil, access.Course{}, err
	}
	course, err = principal.RequireCourse()
	return principal.GetAccountID(), course, err
}
