package report

import (
	"context"
	"errors"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
)

// getPath returns the path of the output that writeFile passes to its callback.
func getPath(t *testing.T, output io.Writer) string {
	t.Helper()
	file, isTemporaryFile := output.(temporaryFile)
	require.True(t, isTemporaryFile)
	return file.Name()
}

func TestClosingAFileDeletesIt(t *testing.T) {
	t.Parallel()
	var path string
	file, err := writeFile("report.pdf", "application/pdf", func(output io.Writer) error {
		path = getPath(t, output)
		return nil
	})
	require.NoError(t, err)

	require.NoError(t, file.Content.Close())

	assert.NoFileExists(t, path)
}

func TestAFailedExportLeavesNoFile(t *testing.T) {
	t.Parallel()
	var path string

	_, err := writeFile("report.pdf", "application/pdf", func(output io.Writer) error {
		path = getPath(t, output)
		return errors.ErrUnsupported
	})

	require.ErrorIs(t, err, errors.ErrUnsupported)
	assert.NoFileExists(t, path)
}

func TestBuildFileNameCutsALongNameBetweenCharacters(t *testing.T) {
	t.Parallel()
	assert.Equal(t, strings.Repeat("明", 66)+".pdf", buildFileName(strings.Repeat("明", 120), "pdf"))
}

func TestAnExportLoadsNothingWhileEverySlotIsTaken(t *testing.T) {
	t.Parallel()
	// The service has no database, so an export that did not wait would panic.
	service := NewService(nil, nil)
	for range maxConcurrentExportCount {
		service.exportSlots <- struct{}{}
	}
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := service.exportDocument(ctx, api.DocumentInput{Format: api.DocumentFormatPdf}, nil)

	assert.ErrorIs(t, err, context.Canceled)
}
