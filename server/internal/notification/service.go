// Package notification keeps each account's inbox, and sends lesson reminders and notices to their
// devices through an outbox.
package notification

import (
	"context"
	"errors"
	"log/slog"

	"github.com/jackc/pgx/v5"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/clock"
	"classtally/server/internal/database"
	"classtally/server/internal/database/store"
)

// defaultPreferences equals the defaults of the lesson_recipients view.
var defaultPreferences = api.NotificationPreferences{RemindersEnabled: true, ChangesEnabled: true, LeadMinutes: 30}

// Service implements the notification operations and jobs.
type Service struct {
	db     *database.DB
	clock  clock.Clock
	logger *slog.Logger
	// sender is nil without a push relay. The app then schedules reminders itself.
	sender PushSender
}

// NewService returns a Service. sender may be nil.
func NewService(db *database.DB, clock clock.Clock, sender PushSender, logger *slog.Logger) *Service {
	return &Service{db: db, clock: clock, sender: sender, logger: logger}
}

// GetSettings returns the preferences of any signed-in caller.
func (s *Service) GetSettings(ctx context.Context) (api.NotificationSettings, error) {
	principal, err := access.RequirePrincipal(ctx)
	if err != nil {
		return api.NotificationSettings{}, err
	}
	row, err := s.db.GetNotificationPreferences(ctx, principal.GetAccountID())
	if errors.Is(err, pgx.ErrNoRows) {
		return s.describeSettings(defaultPreferences), nil
	}
	return s.describeSettings(api.NotificationPreferences{
		RemindersEnabled: row.RemindersEnabled,
		ChangesEnabled:   row.ChangesEnabled,
		LeadMinutes:      api.ReminderLeadMinutes(row.LeadMinutes),
	}), err
}

// UpdatePreferences saves the preferences of any signed-in caller.
func (s *Service) UpdatePreferences(ctx context.Context, preferences api.NotificationPreferences) (api.NotificationSettings, error) {
	principal, err := access.RequirePrincipal(ctx)
	if err != nil {
		return api.NotificationSettings{}, err
	}
	params := store.UpsertNotificationPreferencesParams{
		UserID:           principal.UserID,
		RemindersEnabled: preferences.RemindersEnabled,
		ChangesEnabled:   preferences.ChangesEnabled,
		LeadMinutes:      int(preferences.LeadMinutes),
	}
	if principal.Code != nil {
		params.AccessCodeID = &principal.Code.ID
	}
	return s.describeSettings(preferences), s.db.UpsertNotificationPreferences(ctx, params)
}

// RegisterDeviceToken stores the push token of the caller's session. Whoever used the device before
// stops receiving on it.
func (s *Service) RegisterDeviceToken(ctx context.Context, device api.RegisterDeviceTokenJSONRequestBody) error {
	principal, err := access.RequirePrincipal(ctx)
	if err != nil {
		return err
	}
	return s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		err := queries.DeleteDeviceTokenOfOtherSession(ctx, store.DeleteDeviceTokenOfOtherSessionParams{
			Token: device.Token, SessionID: principal.SessionID,
		})
		if err != nil {
			return err
		}
		return queries.UpsertDeviceToken(ctx, store.UpsertDeviceTokenParams{
			SessionID: principal.SessionID, AccountID: principal.GetAccountID(),
			Platform: string(device.Platform), Token: device.Token,
		})
	})
}

// UnregisterDeviceToken removes the push token of the caller's session.
func (s *Service) UnregisterDeviceToken(ctx context.Context) error {
	principal, err := access.RequirePrincipal(ctx)
	if err != nil {
		return err
	}
	return s.db.DeleteDeviceToken(ctx, principal.SessionID)
}

func (s *Service) describeSettings(preferences api.NotificationPreferences) api.NotificationSettings {
	if s.sender == nil {
		return api.NotificationSettings{Preferences: preferences, Delivery: api.NotificationDeliveryLocal}
	}
	return api.NotificationSettings{Preferences: preferences, Delivery: api.NotificationDeliveryPush}
}
