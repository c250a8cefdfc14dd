package spreadsheet

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"io"
	"regexp"
	"strings"
)

const (
	maxPartCount = 1000
	// excelize decodes every part but the sheets and shared strings into structures many times its
	// size.
	maxDecodedPartBytes = 4 << 20
	// Reading takes time by the XML tag, also for cells that are formatted but empty. A cell takes
	// four tags, so this allows the row limit at 40 columns.
	maxTagCount = 2_000_000
)

var (
	// A formula followed by no value, or by an empty one.
	emptyFormulaResultPattern = regexp.MustCompile(`</f>(<v ?/>|<v></v>)?</c>`)
	cellReferencePattern      = regexp.MustCompile(`^<c [^>]*?\br="([A-Z]+[0-9]+)"`)
)

// inspectArchive refuses a workbook that is too large, or that excelize would misread. archive/zip
// fails a read past a part's declared size, so the declared sizes can be trusted.
func inspectArchive(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return newUnreadableWorkbookError(err)
	}
	if len(archive.File) > maxPartCount {
		return ErrWorkbookTooLarge
	}
	remainingBytes := uint64(MaxUnzippedBytes)
	for _, part := range archive.File {
		if part.UncompressedSize64 > remainingBytes || (isDecodedPart(part) && part.UncompressedSize64 > maxDecodedPartBytes) {
			return ErrWorkbookTooLarge
		}
		remainingBytes -= part.UncompressedSize64
	}
	return inspectCellParts(archive.File)
}

func inspectCellParts(parts []*zip.File) error {
	tagCount := 0
	for _, part := range parts {
		if !isSheetPart(part) && !isSharedStringsPart(part) {
			continue
		}
		partXML, err := readPart(part)
		if err != nil {
			return newUnreadableWorkbookError(err)
		}
		if tagCount += bytes.Count(partXML, []byte("<")); tagCount > maxTagCount {
			return ErrWorkbookTooLarge
		}
		if err := checkFormulaResults(part.Name, partXML); err != nil {
			return err
		}
	}
	return nil
}

func readPart(part *zip.File) ([]byte, error) {
	reader, err := part.Open()
	if err != nil {
		return nil, err
	}
	content := make([]byte, part.UncompressedSize64)
	_, err = io.ReadFull(reader, content)
	return content, errors.Join(err, reader.Close())
}

func isSharedStringsPart(part *zip.File) bool {
	return strings.EqualFold(part.Name, "xl/sharedStrings.xml")
}

func isSheetPart(part *zip.File) bool {
	return strings.HasPrefix(strings.ToLower(part.Name), "xl/worksheets/sheet")
}

func isDecodedPart(part *zip.File) bool {
	return !isSheetPart(part) && !isSharedStringsPart(part) && !strings.HasPrefix(strings.ToLower(part.Name), "xl/media/")
}

// checkFormulaResults refuses a formula that was saved without its result, as programs other than
// spreadsheet editors do. excelize reads such a cell as empty, which would drop a debt in silence.
func checkFormulaResults(partName string, sheetXML []byte) error {
	for {
		match := emptyFormulaResultPattern.FindSubmatchIndex(sheetXML)
		if match == nil {
			return nil
		}
		cellXML := sheetXML[max(bytes.LastIndex(sheetXML[:match[0]], []byte("<c ")), 0):match[0]]
		hasValueElement := match[2] >= 0
		isEmptyTextResult := hasValueElement && bytes.Contains(cellXML, []byte(`t="str"`))
		if reference := cellReferencePattern.FindSubmatch(cellXML); reference != nil && !isEmptyTextResult {
			return NewFileError(
				fmt.Sprintf("The formula in cell %s was saved without its result. Open the file in Excel, save it, and choose it again.", reference[1]),
				"formula %s in %s has no cached value", reference[1], partName)
		}
		sheetXML = sheetXML[match[1]:]
	}
}
