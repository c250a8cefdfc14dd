package auth

import (
	"context"
	"net/http"
	"net/netip"
	"time"

	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

const (
	deviceFailureLimit  = 5
	addressFailureLimit = 100
	failureWindow       = 15 * time.Minute
	lockoutDuration     = 15 * time.Minute
	ipv6SubscriberBits  = 64
)

type codeAttempt struct {
	deviceID      string
	clientAddress string
	time          time.Time
}

// getAddressKey treats an IPv6 /64 as one address, because one subscriber owns all of it.
func getAddressKey(address netip.Addr) string {
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return address.String()
}

// checkLockout refuses an attempt from a locked device or address. It holds a lock on both until
// the transaction ends, so that parallel attempts cannot exceed a limit.
func checkLockout(ctx context.Context, queries *store.Queries, attempt codeAttempt) error {
	err := queries.LockCodeAttempts(ctx, store.LockCodeAttemptsParams{
		ClientAddress: attempt.clientAddress, DeviceID: attempt.deviceID,
	})
	if err != nil {
		return err
	}
	deviceFailures, err := queries.ListDeviceCodeFailures(ctx, store.ListDeviceCodeFailuresParams{
		DeviceID: attempt.deviceID, RowLimit: deviceFailureLimit,
	})
	if err != nil {
		return err
	}
	addressFailures, err := queries.ListAddressCodeFailures(ctx, store.ListAddressCodeFailuresParams{
		ClientAddress: attempt.clientAddress, RowLimit: addressFailureLimit,
	})
	if err != nil {
		return err
	}
	remainingLockout := max(
		computeRemainingLockout(deviceFailures, deviceFailureLimit, attempt.time),
		computeRemainingLockout(addressFailures, addressFailureLimit, attempt.time),
	)
	if remainingLockout <= 0 {
		return nil
	}
	return &problem.Error{
		Status: http.StatusTooManyRequests, Code: "code_locked", RetryAfter: remainingLockout,
		Title: "Too many wrong codes. Try again later.", Detail: "deviceId or client address is locked out",
	}
}

// computeRemainingLockout takes the times of the latest failures, newest first.
func computeRemainingLockout(failureTimes []time.Time, failureLimit int, now time.Time) time.Duration {
	if len(failureTimes) < failureLimit || failureTimes[0].Sub(failureTimes[failureLimit-1]) >= failureWindow {
		return 0
	}
	return failureTimes[0].Add(lockoutDuration).Sub(now)
}

func recordFailure(ctx context.Context, queries *store.Queries, attempt codeAttempt) error {
	return queries.InsertCodeFailure(ctx, store.InsertCodeFailureParams{
		DeviceID: attempt.deviceID, ClientAddress: attempt.clientAddress, FailedAt: attempt.time,
	})
}
