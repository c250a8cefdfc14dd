// Package optional reads the pointers that stand for optional API fields and nullable columns.
package optional

// GetOr returns the value of pointer, or fallback when it is nil.
func GetOr[Value any](pointer *Value, fallback Value) Value {
	if pointer == nil {
		return fallback
	}
	return *pointer
}

// GetOrZero returns the value of pointer, or the zero value when it is nil.
func GetOrZero[Value any](pointer *Value) Value {
	var zero Value
	return GetOr(pointer, zero)
}

// Equal reports whether a and b are both nil or hold equal values.
func Equal[Value comparable](a, b *Value) bool {
	return a == b || (a != nil && b != nil && *a == *b)
}
