package notification

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"strings"

	"classtally/server/api"
)

const (
	relayPlatformIOS     = 1
	relayPlatformAndroid = 2
	relayFailureLogType  = "failed-push"
)

// Relay sends pushes through a gorush server.
type Relay struct {
	BaseURL string
	// IOSTopic is the app's iOS bundle identifier.
	IOSTopic   string
	HTTPClient *http.Client
}

type relayNotification struct {
	ID       string                 `json:"notif_id"`
	Tokens   []string               `json:"tokens"`
	Platform int                    `json:"platform"`
	Topic    string                 `json:"topic,omitempty"`
	Title    string                 `json:"title"`
	Message  string                 `json:"message"`
	Sound    string                 `json:"sound"`
	Priority string                 `json:"priority"`
	Data     api.NotificationTarget `json:"data"`
}

// relayLogEntry is matched to its push by ID, because gorush masks tokens in its logs.
type relayLogEntry struct {
	ID    int64  `json:"notif_id,string"`
	Type  string `json:"type"`
	Error string `json:"error"`
}

// SendPushes implements PushSender.
func (r Relay) SendPushes(ctx context.Context, pushes []Push) map[int64]error {
	failures := map[int64]error{}
	logEntries, err := r.postPushes(ctx, pushes)
	if err != nil {
		for _, push := range pushes {
			failures[push.DeliveryID] = err
		}
	}
	for _, entry := range logEntries {
		if entry.Type == relayFailureLogType {
			failures[entry.ID] = errors.New(entry.Error)
		}
	}
	return failures
}

func (r Relay) postPushes(ctx context.Context, pushes []Push) ([]relayLogEntry, error) {
	notifications := make([]relayNotification, len(pushes))
	for index, push := range pushes {
		notifications[index] = r.convertPush(push)
	}
	body, err := json.Marshal(map[string]any{"notifications": notifications})
	if err != nil {
		return nil, fmt.Errorf("encode pushes: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, strings.TrimSuffix(r.BaseURL, "/")+"/api/push", bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("create relay request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := r.HTTPClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("post to relay: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("relay answered status %d", response.StatusCode)
	}
	var result struct {
		Logs []relayLogEntry `json:"logs"`
	}
	if err := json.NewDecoder(response.Body).Decode(&result); err != nil {
		return nil, fmt.Errorf("decode relay response: %w", err)
	}
	return result.Logs, nil
}

func (r Relay) convertPush(push Push) relayNotification {
	notification := relayNotification{
		ID: strconv.FormatInt(push.DeliveryID, 10), Tokens: []string{push.Token}, Platform: relayPlatformAndroid,
		Title: push.Title, Message: push.Body, Sound: "default", Priority: "high", Data: push.Target,
	}
	// On Android, gorush would take a topic as the recipient.
	if push.Platform == api.DevicePlatformIos {
		notification.Platform, notification.Topic = relayPlatformIOS, r.IOSTopic
	}
	return notification
}
