// Package paging implements keyset pagination with opaque cursors.
package paging

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"classtally/server/internal/optional"
	"classtally/server/internal/problem"
)

const defaultLimit = 50

// GetLimit returns the page size for the optional limit parameter.
func GetLimit(limit *int) int {
	return optional.GetOr(limit, defaultLimit)
}

// DecodeCursor returns the sort key in cursor, or firstPageKey when cursor is absent.
func DecodeCursor[Key any](cursor *string, firstPageKey Key) (Key, error) {
	if cursor == nil || *cursor == "" {
		return firstPageKey, nil
	}
	var key Key
	encoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err == nil {
		err = json.Unmarshal(encoded, &key)
	}
	if err != nil {
		return key, problem.Invalid("cursor", "Refresh the list and try again", "cursor is not the nextCursor of this list")
	}
	return key, nil
}

// CutPage takes the rows of a query that asked for limit+1, and returns the page and the cursor of
// the next one. The cursor is nil on the last page.
func CutPage[Row, Key any](rows []Row, limit int, getKey func(Row) Key) ([]Row, *string, error) {
	if len(rows) <= limit {
		return rows, nil, nil
	}
	encoded, err := json.Marshal(getKey(rows[limit-1]))
	if err != nil {
		return nil, nil, fmt.Errorf("encode cursor: %w", err)
	}
	return rows[:limit], new(base64.RawURLEncoding.EncodeToString(encoded)), nil
}
