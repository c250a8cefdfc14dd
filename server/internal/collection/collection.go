// Package collection holds the slice operations that package slices lacks.
package collection

// Map converts each item. It never returns nil, which JSON and PostgreSQL would receive as null.
func Map[Item, Value any](items []Item, convert func(Item) Value) []Value {
	values := make([]Value, len(items))
	for index, item := range items {
		values[index] = convert(item)
	}
	return values
}

// MapDistinct is Map with only the first occurrence of each value.
func MapDistinct[Item any, Value comparable](items []Item, convert func(Item) Value) []Value {
	isCollected := make(map[Value]bool, len(items))
	values := make([]Value, 0, len(items))
	for _, item := range items {
		if value := convert(item); !isCollected[value] {
			isCollected[value] = true
			values = append(values, value)
		}
	}
	return values
}
