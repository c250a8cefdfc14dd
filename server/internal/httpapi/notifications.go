package httpapi

import (
	"context"

	"classtally/server/api"
)

func (s *Server) GetNotificationPreferences(ctx context.Context, _ api.GetNotificationPreferencesRequestObject) (api.GetNotificationPreferencesResponseObject, error) {
	settings, err := s.Notifications.GetSettings(ctx)
	return api.GetNotificationPreferences200JSONResponse{CurrentNotificationSettingsJSONResponse: api.CurrentNotificationSettingsJSONResponse(settings)}, err
}

func (s *Server) UpdateNotificationPreferences(ctx context.Context, request api.UpdateNotificationPreferencesRequestObject) (api.UpdateNotificationPreferencesResponseObject, error) {
	settings, err := s.Notifications.UpdatePreferences(ctx, *request.Body)
	return api.UpdateNotificationPreferences200JSONResponse{CurrentNotificationSettingsJSONResponse: api.CurrentNotificationSettingsJSONResponse(settings)}, err
}

func (s *Server) RegisterDeviceToken(ctx context.Context, request api.RegisterDeviceTokenRequestObject) (api.RegisterDeviceTokenResponseObject, error) {
	return api.RegisterDeviceToken204Response{}, s.Notifications.RegisterDeviceToken(ctx, *request.Body)
}

func (s *Server) UnregisterDeviceToken(ctx context.Context, _ api.UnregisterDeviceTokenRequestObject) (api.UnregisterDeviceTokenResponseObject, error) {
	return api.UnregisterDeviceToken204Response{}, s.Notifications.UnregisterDeviceToken(ctx)
}

func (s *Server) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	page, err := s.Notifications.ListNotifications(ctx, request.Params)
	return api.ListNotifications200JSONResponse(page), err
}

func (s *Server) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	return api.MarkNotificationsRead204Response{}, s.Notifications.MarkRead(ctx, request.Body.LastID)
}

func (s *Server) ListUpcomingReminders(ctx context.Context, _ api.ListUpcomingRemindersRequestObject) (api.ListUpcomingRemindersResponseObject, error) {
	reminders, err := s.Notifications.ListUpcomingReminders(ctx)
	return api.ListUpcomingReminders200JSONResponse{Items: reminders}, err
}
