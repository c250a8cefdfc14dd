package httpapi

import (
	"bufio"
	"crypto/rand"
	"fmt"
	"net"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"classtally/server/internal/access"
)

const (
	requestIDHeader = "X-Request-Id"
	courseIDHeader  = "X-Course-Id"

	megabyte         = 1 << 20
	maxJSONBodyBytes = megabyte
	// maxUploadBodyBytes is a 5 MB file and the other parts of its form.
	maxUploadBodyBytes = 5*megabyte + megabyte/4
)

// logRequests logs no query string, header or body, since those hold tokens and personal data.
func (s *Server) logRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		startTime := time.Now()
		requestID := rand.Text()
		writer.Header().Set(requestIDHeader, requestID)
		writer.Header().Set("Cache-Control", "no-store")
		writer.Header().Set("X-Content-Type-Options", "nosniff")
		recorder := &statusRecorder{ResponseWriter: writer, status: http.StatusOK}
		next.ServeHTTP(recorder, request)
		s.Logger.InfoContext(request.Context(), "request",
			"requestId", requestID, "method", request.Method, "path", request.URL.Path,
			"status", recorder.status, "durationMs", time.Since(startTime).Milliseconds())
	})
}

func (s *Server) recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				s.writeError(writer, request, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(writer, request)
	})
}

func (s *Server) limitBody(contract *contract, next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		maxBytes := int64(maxJSONBodyBytes)
		if contract.isUpload(request) {
			maxBytes = maxUploadBodyBytes
		}
		if request.ContentLength > maxBytes {
			s.writeError(writer, request, &http.MaxBytesError{Limit: maxBytes})
			return
		}
		request.Body = http.MaxBytesReader(writer, request.Body, maxBytes)
		next.ServeHTTP(writer, request)
	})
}

// authenticate requires a session on every route that the contract does not mark as public.
func (s *Server) authenticate(contract *contract, next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if contract.isPublic(request) {
			next.ServeHTTP(writer, request)
			return
		}
		sessionToken := strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ")
		principal, err := s.Auth.Authenticate(request.Context(), sessionToken, request.Header.Get(courseIDHeader))
		if err != nil {
			s.writeError(writer, request, err)
			return
		}
		next.ServeHTTP(writer, request.WithContext(access.WithPrincipal(request.Context(), principal)))
	})
}

type statusRecorder struct {
	http.ResponseWriter
	status int
}

func (r *statusRecorder) WriteHeader(status int) {
	r.status = status
	r.ResponseWriter.WriteHeader(status)
}

// Hijack lets a WebSocket take over the connection.
func (r *statusRecorder) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	r.status = http.StatusSwitchingProtocols
	return http.NewResponseController(r.ResponseWriter).Hijack()
}
