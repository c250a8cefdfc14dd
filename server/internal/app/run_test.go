package app_test

import (
	"context"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/dev/apiclient"
	"classtally/server/internal/apitest"
)

func TestShutdownLetsRequestInProgressFinish(t *testing.T) {
	t.Parallel()
	ctx, shutDown := context.WithCancel(t.Context())
	defer shutDown()
	application := *apitest.StartServer(t).App
	application.Handler = http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		shutDown()
		time.Sleep(100 * time.Millisecond)
		writer.WriteHeader(http.StatusNoContent)
	})
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	runResult := make(chan error)
	go func() { runResult <- application.Run(ctx, listener) }()

	client := apiclient.Client{BaseURL: "http://" + listener.Addr().String(), HTTPClient: &http.Client{}}
	response, err := client.Send(t.Context(), http.MethodGet, "/", nil)

	require.NoError(t, err)
	assert.Equal(t, http.StatusNoContent, response.Status)
	assert.NoError(t, <-runResult)
}
