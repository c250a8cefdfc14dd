package catalog_test

import (
	"bytes"
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/dev/apiclient"
	"classtally/server/dev/catalog"
)

var (
	datePattern  = regexp.MustCompile(`^\d{4}-\d{2}-\d{2}$`)
	monthPattern = regexp.MustCompile(`^\d{4}-\d{2}$`)
	timePattern  = regexp.MustCompile(`^\d{2}:\d{2}$`)
)

// listInvalidValues returns replacements for value that no operation may accept.
func listInvalidValues(value any) []any {
	switch value.(type) {
	case string:
		return []any{nil, 7, "a\x00b", strings.Repeat("x", 10_000)}
	case json.Number:
		return []any{nil, "7", -1, 0.5, json.Number("9223372036854775807"), json.Number("1e400")}
	default:
		return []any{nil, "text"}
	}
}

// listBoundaryValues returns replacements for value that an operation may accept or refuse.
func listBoundaryValues(value any) []any {
	switch value := value.(type) {
	case json.Number:
		return []any{0, 1, 10_000, 2147483647, 1_000_000_000_000}
	case bool:
		return []any{!value}
	case []any:
		return []any{[]any{}, slices.Concat(value, value)}
	case map[string]any:
		return []any{map[string]any{}}
	case string:
		return listBoundaryTexts(value)
	default:
		return nil
	}
}

func listBoundaryTexts(text string) []any {
	switch {
	case datePattern.MatchString(text):
		return []any{"2000-01-01", "2099-12-31", "2027-02-30"}
	case monthPattern.MatchString(text):
		return []any{"2000-01", "2099-12"}
	case timePattern.MatchString(text):
		return []any{"00:00", "23:59"}
	case strings.HasSuffix(text, ":00Z"):
		return []any{"0001-01-01T00:00:00Z", "9999-12-31T23:59:59Z"}
	case uuidPattern.MatchString(text):
		return []any{"00000000-0000-0000-0000-000000000000", "not-a-uuid"}
	default:
		return []any{"", " ", "\u00a0", `'; -- <b> %_\ =2+3 😀 مرحبا`}
	}
}

// listVariants returns copies of value with one nested value replaced. Of an array it varies only
// the first item.
func listVariants(value any, listReplacements func(any) []any) []any {
	var variants []any
	switch value := value.(type) {
	case map[string]any:
		for _, key := range slices.Sorted(maps.Keys(value)) {
			for _, replacement := range slices.Concat(listReplacements(value[key]), listVariants(value[key], listReplacements)) {
				variant := maps.Clone(value)
				variant[key] = replacement
				variants = append(variants, variant)
			}
		}
	case []any:
		for _, item := range value[:min(1, len(value))] {
			for _, replacement := range slices.Concat(listReplacements(item), listVariants(item, listReplacements)) {
				variants = append(variants, slices.Concat([]any{replacement}, value[1:]))
			}
		}
	}
	return variants
}

func listBodyVariants(t *testing.T, request catalog.Request, listReplacements func(any) []any) []catalog.Request {
	body := encodeBody(t, request)
	if body == "" {
		return nil
	}
	decoder := json.NewDecoder(strings.NewReader(body))
	decoder.UseNumber()
	var document any
	require.NoError(t, decoder.Decode(&document))
	var requests []catalog.Request
	for _, variant := range listVariants(document, listReplacements) {
		request.Body = variant
		requests = append(requests, request)
	}
	return requests
}

func listQueryVariants(t *testing.T, operation catalog.Operation, request catalog.Request, values []string) []catalog.Request {
	path, rawQuery, _ := strings.Cut(request.Path, "?")
	var requests []catalog.Request
	for _, name := range operation.GetRoute().QueryParameterNames {
		for _, value := range values {
			query, err := url.ParseQuery(rawQuery)
			require.NoError(t, err)
			query.Set(name, value)
			request.Path = path + "?" + query.Encode()
			requests = append(requests, request)
		}
	}
	return requests
}

func listMalformedRequests(t *testing.T, request catalog.Request) []catalog.Request {
	var requests []catalog.Request
	if path, _, _ := strings.Cut(request.Path, "?"); uuidPattern.MatchString(path) {
		for _, id := range []string{"x", "%00", "%ff"} {
			requests = append(requests, replaceID(t, request, 0, id))
		}
	}
	if upload, isUpload := request.Body.(apiclient.RawBody); isUpload {
		for _, content := range [][]byte{nil, upload.Content[:len(upload.Content)/2], bytes.Repeat([]byte("x"), 6<<20)} {
			requests = append(requests, catalog.Request{Path: request.Path, Body: apiclient.RawBody{ContentType: upload.ContentType, Content: content}})
		}
		return append(requests, withRawBody(request, "{}"))
	}
	body := encodeBody(t, request)
	if body == "" {
		return requests
	}
	for _, malformed := range []string{
		"", "null", "[]", body[:len(body)-1], body + "x", strings.Replace(body, `"`, "\"\xff", 1),
		strings.Repeat("[", 100_000), body + strings.Repeat(" ", 1<<20), body[:len(body)-1] + "," + strings.ToUpper(body[1:]),
	} {
		requests = append(requests, withRawBody(request, malformed))
	}
	return requests
}

func TestInvalidInputToEveryOperationGivesProblemDocument(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	fixture := createFixture(t, server, "invalid")

	for _, operation := range catalog.ListOperations() {
		request := buildRequest(t, fixture, operation)
		caller := fixture.GetCaller(operation.Audience, request)
		for _, invalid := range slices.Concat(
			listMalformedRequests(t, request),
			listBodyVariants(t, request, listInvalidValues),
			listQueryVariants(t, operation, request, []string{"a\x00b", "\xff", strings.Repeat("x", 3000)}),
		) {
			response := sendRequest(server, caller, operation, invalid)

			isProblem := response.Status/100 == 4 && response.Header.Get("Content-Type") == "application/problem+json"
			assert.True(t, isProblem, "%s %.200s %.300s: status %d", operation.ID, invalid.Path, encodeBody(t, invalid), response.Status)
		}
	}
	assertLedgerInvariants(t, server)
}

// boundaryQueryValues includes cursors that decode to null, {}, [] and a string with a NUL.
var boundaryQueryValues = []string{
	"", "0", "200", "%_\\'", "2000-01-01", "2099-12-31", "2000-01", "2099-12", "bnVsbA", "e30", "W10", "Ilx1MDAwMCI",
}

func TestBoundaryInputToEveryOperationNeverGivesServerError(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	fixture := createFixture(t, server, "boundary")

	for _, operation := range catalog.ListOperations() {
		listRequests := func() []catalog.Request {
			request := buildRequest(t, fixture, operation)
			return slices.Concat(listBodyVariants(t, request, listBoundaryValues), listQueryVariants(t, operation, request, boundaryQueryValues))
		}
		requests := listRequests()
		for index := range len(requests) {
			request := requests[index]

			caller := fixture.GetCaller(operation.Audience, request)
			response, err := caller.Send(t.Context(), operation.GetRoute().Method, request.Path, request.Body)

			require.NoError(t, err)
			assert.Less(t, response.Status, http.StatusInternalServerError, "%s %.200s %.500s", operation.ID, request.Path, encodeBody(t, request))
			// A write that succeeded has used up its records.
			if response.Status < http.StatusMultipleChoices && operation.GetRoute().Method != http.MethodGet {
				requests = listRequests()
			}
		}
	}
	assertLedgerInvariants(t, server)
}
