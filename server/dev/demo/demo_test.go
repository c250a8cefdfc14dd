package demo_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/dev/demo"
	"classtally/server/internal/apitest"
	"classtally/server/internal/billing"
)

func TestDemoCourseKeepsLedgerInvariants(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	require.NoError(t, demo.Seed(t.Context(), server.DB, apitest.StartTime))

	violations, err := billing.VerifyLedger(t.Context(), server.DB)

	require.NoError(t, err)
	assert.Empty(t, violations)
}

func TestDemoCourseSeedsDuringLessonOfTestTeacher(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	mondayDuringLesson := time.Date(2027, time.March, 1, 10, 30, 0, 0, time.UTC)

	assert.NoError(t, demo.Seed(t.Context(), server.DB, mondayDuringLesson))
}
