// Package idempotency tells a repeated request from another request that reuses its client id.
package idempotency

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"fmt"

	"classtally/server/internal/problem"
)

// HashRequest returns the value to store beside a client id.
func HashRequest(request any) ([]byte, error) {
	encoded, err := json.Marshal(request)
	if err != nil {
		return nil, fmt.Errorf("encode request: %w", err)
	}
	hash := sha256.Sum256(encoded)
	return hash[:], nil
}

// CheckRepeat returns a 409 unless the request is the one that was first saved under clientID.
func CheckRepeat(clientID string, storedHash, requestHash []byte) error {
	if bytes.Equal(storedHash, requestHash) {
		return nil
	}
	return problem.Conflict("client_id_reused", "This was already saved with other details. Check the earlier record first.",
		fmt.Sprintf("clientId %s was saved with another body", clientID))
}
