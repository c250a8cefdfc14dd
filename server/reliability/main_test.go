// Package reliability_test checks that no record is lost or duplicated under concurrency, faults and
// random sequences of operations. Each test is bounded, stays on loopback and its own database, and
// ends by verifying the ledger.
package reliability_test

import (
	"flag"
	"fmt"
	"os"
	"testing"
)

func TestMain(m *testing.M) {
	if databaseURL := os.Getenv(serverProcessVariable); databaseURL != "" {
		exitOnError(runServerProcess(databaseURL))
		return
	}
	// The command line overrides these, as in: go test ./reliability -rapid.checks=500 -rapid.seed=0
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "15", "rapid.steps": "40", "rapid.nofailfile": "true"} {
		exitOnError(flag.Set(name, value))
	}
	m.Run()
}

func exitOnError(err error) {
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}
