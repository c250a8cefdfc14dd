package billing

import (
	"slices"

	"github.com/google/uuid"
)

// createID returns a time-ordered id, for rows that COPY inserts and so cannot return theirs.
func createID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

func valueOrZero[Value any](pointer *Value) Value {
	var zero Value
	return valueOr(pointer, zero)
}

func valueOr[Value any](pointer *Value, fallback Value) Value {
	if pointer == nil {
		return fallback
	}
	return *pointer
}

func equalPointees[Value comparable](a, b *Value) bool {
	return a == b || (a != nil && b != nil && *a == *b)
}

// collectIDs returns the distinct ids of items, in their order.
func collectIDs[Item any](items []Item, getID func(Item) uuid.UUID) []uuid.UUID {
	isCollected := make(map[uuid.UUID]bool, len(items))
	ids := make([]uuid.UUID, 0, len(items))
	for _, item := range items {
		if id := getID(item); !isCollected[id] {
			isCollected[id] = true
			ids = append(ids, id)
		}
	}
	return ids
}

// ordered is a calendar.Date or a calendar.Month.
type ordered[Value any] interface{ Compare(other Value) int }

func pickEarliest[Value ordered[Value]](values ...Value) Value {
	return slices.MinFunc(values, Value.Compare)
}

func pickLatest[Value ordered[Value]](values ...Value) Value {
	return slices.MaxFunc(values, Value.Compare)
}
