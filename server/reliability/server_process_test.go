package reliability_test

import (
	"context"
	"io"
	"log/slog"
	"net"
	"os"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"

	"classtally/server/dev/standin"
	"classtally/server/internal/apitest"
	"classtally/server/internal/app"
	"classtally/server/internal/database"
)

const (
	// serverProcessVariable holds a database URL, and makes the test binary a server on it.
	serverProcessVariable = "RELIABILITY_SERVER_DATABASE_URL"
	// serverApplicationName marks that server's connections in pg_stat_activity.
	serverApplicationName = "reliability-server"
	// listenerDescriptor is the first of a child's ExtraFiles.
	listenerDescriptor   = 3
	serverMaxConnections = 8
)

// serverProcess is a server in a child process. The test owns the listening socket, so the address
// stays the same over restarts.
type serverProcess struct {
	URL          string
	t            *testing.T
	databaseURL  string
	listenerFile *os.File
	command      *exec.Cmd
}

func startServerProcess(t *testing.T, databaseURL string) *serverProcess {
	t.Helper()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	defer listener.Close()
	listenerFile, err := listener.File()
	require.NoError(t, err)

	process := &serverProcess{URL: "http://" + listener.Addr().String(), t: t, databaseURL: databaseURL, listenerFile: listenerFile}
	process.start()
	t.Cleanup(func() {
		process.kill()
		require.NoError(t, listenerFile.Close())
	})
	return process
}

func (p *serverProcess) start() {
	p.t.Helper()
	executable, err := os.Executable()
	require.NoError(p.t, err)
	p.command = exec.Command(executable)
	p.command.Env = append(os.Environ(), serverProcessVariable+"="+p.databaseURL, "PGAPPNAME="+serverApplicationName)
	p.command.ExtraFiles = []*os.File{p.listenerFile}
	p.command.Stderr = p.t.Output()
	// The pipe stays open until Wait, or until the test binary dies.
	_, err = p.command.StdinPipe()
	require.NoError(p.t, err)
	require.NoError(p.t, p.command.Start())
}

// kill sends SIGKILL, so the server finishes nothing.
func (p *serverProcess) kill() {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Kill())
	require.ErrorContains(p.t, p.command.Wait(), "killed")
}

// runServerProcess is the child's side. It ends when its standard input closes, so it cannot
// outlive the test.
func runServerProcess(databaseURL string) error {
	ctx, cancel := context.WithCancel(context.Background())
	defer cancel()
	go func() {
		defer cancel()
		_, _ = io.Copy(io.Discard, os.Stdin)
	}()
	db, err := database.Open(ctx, databaseURL, serverMaxConnections)
	if err != nil {
		return err
	}
	defer db.Close()
	standIns := standin.NewServices(standin.NewStoppedClock(apitest.StartTime))
	application, err := app.New(standIns.NewDependencies(db, slog.New(slog.DiscardHandler)))
	if err != nil {
		return err
	}
	listener, err := net.FileListener(os.NewFile(listenerDescriptor, "listener"))
	if err != nil {
		return err
	}
	return application.Run(ctx, listener)
}
