package report

import (
	"errors"
	"fmt"
	"io"
	"os"
	"strings"
	"unicode"
)

// File is a rendered document. It is kept on disk, so that a slow download holds no memory.
type File struct {
	Name        string
	ContentType string
	SizeBytes   int64
	// Content must be closed, which deletes it.
	Content io.ReadCloser
}

// temporaryFile is deleted when it is closed.
type temporaryFile struct{ *os.File }

func (f temporaryFile) Close() error { return errors.Join(f.File.Close(), os.Remove(f.Name())) }

func writeFile(name, contentType string, write func(output io.Writer) error) (_ File, err error) {
	created, err := os.CreateTemp("", "classtally-export-")
	if err != nil {
		return File{}, fmt.Errorf("create temporary file: %w", err)
	}
	content := temporaryFile{created}
	defer func() {
		if err != nil {
			err = errors.Join(err, content.Close())
		}
	}()

	if err := write(content); err != nil {
		return File{}, err
	}
	info, err := content.Stat()
	if err != nil {
		return File{}, fmt.Errorf("read size of temporary file: %w", err)
	}
	if _, err := content.Seek(0, io.SeekStart); err != nil {
		return File{}, fmt.Errorf("rewind temporary file: %w", err)
	}
	return File{Name: name, ContentType: contentType, SizeBytes: info.Size(), Content: content}, nil
}

// buildFileName returns a name that phones, Windows and mail clients all accept.
func buildFileName(name, extension string) string {
	// File systems allow 255 bytes.
	const maxNameSizeBytes = 200
	safeName := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Letter, unicode.Number, unicode.Mn, unicode.Mc) || strings.ContainsRune("-_()", character) {
			return character
		}
		return ' '
	}, name)
	safeName = strings.Join(strings.Fields(safeName), " ")
	safeName = strings.ToValidUTF8(safeName[:min(len(safeName), maxNameSizeBytes)], "")
	return strings.TrimRight(safeName, " -") + "." + extension
}
