package main

import (
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func setValidEnvironment(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres://localhost/classtally")
	t.Setenv("SESSION_KEY", strings.Repeat("s", minKeyLength))
	t.Setenv("ACCESS_CODE_KEY", strings.Repeat("c", minKeyLength))
	t.Setenv("GOOGLE_CLIENT_IDS", "ios-client,android-client")
}

func TestValidEnvironmentLoads(t *testing.T) {
	setValidEnvironment(t)

	config, err := loadServerConfig()

	require.NoError(t, err)
	assert.Equal(t, []string{"ios-client", "android-client"}, config.GoogleClientIDs)
}

func TestMissingVariableIsNamed(t *testing.T) {
	for _, name := range []string{"DATABASE_URL", "SESSION_KEY", "ACCESS_CODE_KEY", "GOOGLE_CLIENT_IDS"} {
		t.Run(name, func(t *testing.T) {
			setValidEnvironment(t)
			t.Setenv(name, "")

			_, err := loadServerConfig()

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestShortKeyIsRefused(t *testing.T) {
	setValidEnvironment(t)
	t.Setenv("SESSION_KEY", "short")

	_, err := loadServerConfig()

	assert.ErrorContains(t, err, "at least 32 characters")
}

func TestProductionServerImportsNothingFromDev(t *testing.T) {
	packages, err := exec.Command("go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	assert.Contains(t, string(packages), "classtally/server/internal/app\n")
	assert.NotContains(t, string(packages), "classtally/server/dev")
}
