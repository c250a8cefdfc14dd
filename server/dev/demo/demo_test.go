package demo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/dev/demo"
	"classtally/server/internal/apitest"
	"classtally/server/internal/billing"
)

func TestDemoCourseKeepsLedgerInvariants(t *testing.T) {
	server := apitest.StartServer(t)
	require.NoError(t, demo.Seed(t.Context(), server.DB, apitest.StartTime))

	violations, err := billing.VerifyLedger(t.Context(), server.DB)

	require.NoError(t, err)
	assert.Empty(t, violations)
}
