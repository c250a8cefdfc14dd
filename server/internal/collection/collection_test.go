package collection_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"classtally/server/internal/collection"
)

func TestMapOfNilIsAnEmptySlice(t *testing.T) {
	assert.Equal(t, []string{}, collection.Map(nil, strings.ToLower))
}

func TestMapDistinctKeepsTheOrderOfFirstOccurrence(t *testing.T) {
	assert.Equal(t, []string{"b", "a"}, collection.MapDistinct([]string{"B", "a", "b"}, strings.ToLower))
}
