package notification

import (
	"context"
	"time"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database/store"
)

const (
	// maxPushBatchSize is the most notifications that gorush takes in one request.
	maxPushBatchSize    = 100
	maxPushAttemptCount = 10
)

// Push is one notification for one device.
type Push struct {
	DeliveryID int64                  `json:"deliveryId"`
	Platform   api.DevicePlatform     `json:"platform"`
	Token      string                 `json:"token"`
	Title      string                 `json:"title"`
	Body       string                 `json:"body"`
	Target     api.NotificationTarget `json:"target"`
}

// PushSender delivers pushes to devices.
type PushSender interface {
	// SendPushes takes at most 100 pushes, and returns the cause of each failure by DeliveryID.
	SendPushes(ctx context.Context, pushes []Push) map[int64]error
}

// SendDuePushes empties the outbox of what is due. A failed push is logged and tried again, but never
// after its lesson has started.
func (s *Service) SendDuePushes(ctx context.Context) error {
	for {
		var claimedCount int
		err := s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
			now := s.clock.Now()
			deliveries, err := queries.ClaimPushDeliveries(ctx, store.ClaimPushDeliveriesParams{Now: now, RowLimit: maxPushBatchSize})
			if claimedCount = len(deliveries); err != nil || claimedCount == 0 {
				return err
			}
			return s.sendBatch(ctx, queries, deliveries, now)
		})
		if err != nil || claimedCount < maxPushBatchSize {
			return err
		}
	}
}

// sendBatch runs while the deliveries' rows are locked, which keeps other replicas from sending them.
func (s *Service) sendBatch(ctx context.Context, queries *store.Queries, deliveries []store.ClaimPushDeliveriesRow, now time.Time) error {
	pushes, err := composePushes(deliveries, now)
	if err != nil {
		return err
	}
	var failures map[int64]error
	if s.sender != nil && len(pushes) > 0 {
		failures = s.sender.SendPushes(ctx, pushes)
	}

	var finishedIDs, postponedIDs []int64
	for _, delivery := range deliveries {
		failure, attemptCount := failures[delivery.ID], delivery.AttemptCount+1
		if failure != nil {
			s.logger.WarnContext(ctx, "push delivery failed",
				"notificationId", delivery.Notification.ID, "attemptCount", attemptCount, "error", failure)
		}
		if failure != nil && attemptCount < maxPushAttemptCount {
			postponedIDs = append(postponedIDs, delivery.ID)
		} else {
			finishedIDs = append(finishedIDs, delivery.ID)
		}
	}
	if err := queries.DeletePushDeliveries(ctx, finishedIDs); err != nil {
		return err
	}
	return queries.PostponePushDeliveries(ctx, store.PostponePushDeliveriesParams{Ids: postponedIDs, Now: now})
}

func composePushes(deliveries []store.ClaimPushDeliveriesRow, now time.Time) ([]Push, error) {
	var pushes []Push
	for _, delivery := range deliveries {
		if isOutdated(delivery, now) {
			continue
		}
		course, err := access.NewCourse(delivery.Course)
		if err != nil {
			return nil, err
		}
		content := describeNotification(delivery.Notification, course, delivery.GroupName)
		pushes = append(pushes, Push{
			DeliveryID: delivery.ID, Platform: api.DevicePlatform(delivery.Platform), Token: delivery.Token,
			Title: content.Title, Body: content.Body, Target: content.Target,
		})
	}
	return pushes, nil
}

// isOutdated reports whether the lesson has started, or has changed since the notification.
func isOutdated(delivery store.ClaimPushDeliveriesRow, now time.Time) bool {
	expectedState := "scheduled"
	if api.NotificationKind(delivery.Notification.Kind) == api.NotificationKindCancelled {
		expectedState = "cancelled"
	}
	return !now.Before(delivery.ScheduledStart) || delivery.LessonState != expectedState ||
		!delivery.ScheduledStart.Equal(delivery.Notification.LessonStart)
}
