package billing

import (
	"slices"

	"github.com/google/uuid"
)

// createID returns a time-ordered id, for rows that COPY inserts and so cannot return theirs.
func createID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// ordered is a calendar.Date or a calendar.Month.
type ordered[Value any] interface{ Compare(other Value) int }

func pickEarliest[Value ordered[Value]](values ...Value) Value {
	return slices.MinFunc(values, Value.Compare)
}

func pickLatest[Value ordered[Value]](values ...Value) Value {
	return slices.MaxFunc(values, Value.Compare)
}
