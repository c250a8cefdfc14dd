package average_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"classtally/server/internal/average"
)

func TestMeanRoundsHalfUp(t *testing.T) {
	assert.Equal(t, new(83), average.ComputeMean(165, 2))
}

func TestMeanOfNoValuesIsNil(t *testing.T) {
	assert.Nil(t, average.ComputeMean(0, 0))
}

func TestRateIsInBasisPoints(t *testing.T) {
	assert.Equal(t, new(6667), average.ComputeRate(2, 3))
}
