package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strconv"
	"strings"
	"unicode/utf8"

	"classtally/server/internal/problem"
)

// rejectInvalidText refuses what the contract's validator lets through: NUL characters and invalid
// UTF-8, which PostgreSQL cannot store, and property names in the wrong letter case, which the
// validator ignores but encoding/json would decode.
func (s *Server) rejectInvalidText(contract *contract, next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		err := checkURLText(request)
		if err == nil && !contract.isUpload(request) {
			err = checkBodyText(contract, request)
		}
		if err != nil {
			s.writeError(writer, request, err)
			return
		}
		next.ServeHTTP(writer, request)
	})
}

func checkURLText(request *http.Request) error {
	if !isValidText(request.URL.Path) {
		return newInvalidTextError("path")
	}
	for name, values := range request.URL.Query() {
		if !isValidText(strings.Join(values, " ")) {
			return newInvalidTextError(name)
		}
	}
	return nil
}

// checkBodyText reads the body, and puts it back for the next handler.
func checkBodyText(contract *contract, request *http.Request) error {
	body, err := io.ReadAll(request.Body)
	if err != nil {
		return errors.Join(newMalformedError("request body is incomplete"), err)
	}
	request.Body = io.NopCloser(bytes.NewReader(body))
	if !utf8.Valid(body) {
		return newMalformedError("request body is not valid UTF-8")
	}
	if len(body) == 0 {
		return nil
	}
	var document any
	if err := json.Unmarshal(body, &document); err != nil {
		return newMalformedError("request body is not valid JSON")
	}
	return checkValueText(contract, document, nil)
}

func checkValueText(contract *contract, value any, path []string) error {
	switch value := value.(type) {
	case string:
		if !isValidText(value) {
			return newInvalidTextError(strings.Join(path, "."))
		}
	case []any:
		for index, item := range value {
			if err := checkValueText(contract, item, append(path, strconv.Itoa(index))); err != nil {
				return err
			}
		}
	case map[string]any:
		for key, item := range value {
			if contract.isMiscasedProperty(key) {
				return newMalformedError("property " + key + " is in the wrong letter case")
			}
			if err := checkValueText(contract, item, append(path, key)); err != nil {
				return err
			}
		}
	}
	return nil
}

func isValidText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

func newInvalidTextError(field string) error {
	return problem.Invalid(field, "Remove the unreadable characters", field+" holds a NUL character or invalid UTF-8")
}
