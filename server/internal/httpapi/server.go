// Package httpapi serves the OpenAPI contract. A handler decodes, calls one service method and
// encodes; the services authorize.
package httpapi

import (
	"log/slog"
	"net/http"
	"net/netip"

	"classtally/server/api"
	"classtally/server/internal/accesscode"
	"classtally/server/internal/activity"
	"classtally/server/internal/auth"
	"classtally/server/internal/billing"
	"classtally/server/internal/course"
	"classtally/server/internal/dashboard"
	"classtally/server/internal/database"
	"classtally/server/internal/exam"
	"classtally/server/internal/finance"
	"classtally/server/internal/group"
	"classtally/server/internal/importer"
	"classtally/server/internal/lesson"
	"classtally/server/internal/notification"
	"classtally/server/internal/portal"
	"classtally/server/internal/progress"
	"classtally/server/internal/realtime"
	"classtally/server/internal/report"
	"classtally/server/internal/salary"
	"classtally/server/internal/statement"
	"classtally/server/internal/student"
	"classtally/server/internal/syllabus"
	"classtally/server/internal/teacher"
)

// Server implements api.StrictServerInterface.
type Server struct {
	DB     *database.DB
	Logger *slog.Logger
	// TrustedProxies are the networks whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix
	Hub            *realtime.Hub
	AccessCodes    *accesscode.Service
	Progress       *progress.Service
	Portal         *portal.Service
	Notifications  *notification.Service

	Auth       *auth.Service
	Billing    *billing.Service
	Courses    *course.Service
	Students   *student.Service
	Statements *statement.Service
	Imports    *importer.Service
	Reports    *report.Service
	Dashboard  *dashboard.Service
	Teachers   *teacher.Service
	Groups     *group.Service
	Salaries   *salary.Service
	Lessons    *lesson.Service
	Exams      *exam.Service
	Syllabus   *syllabus.Service
	Activity   *activity.Service
	Finance    *finance.Service
}

// NewHandler returns the handler of the whole API.
func (s *Server) NewHandler() (http.Handler, error) {
	contract, err := loadContract()
	if err != nil {
		return nil, err
	}
	operations := api.NewStrictHandlerWithOptions(s, []api.StrictMiddlewareFunc{validateTags}, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  s.writeDecodingError,
		ResponseErrorHandlerFunc: s.writeError,
	})
	handler := api.HandlerWithOptions(operations, api.StdHTTPServerOptions{ErrorHandlerFunc: s.writeDecodingError})

	// A request passes through these from the last to the first.
	handler = s.validateAgainstContract(contract, handler)
	handler = s.rejectInvalidText(contract, handler)
	handler = s.authenticate(contract, handler)
	handler = s.limitBody(contract, handler)
	handler = s.routeEvents(handler)
	return s.logRequests(s.recoverPanics(s.identifyClient(handler))), nil
}

// routeEvents serves the WebSocket, which is outside the contract and authenticates itself.
func (s *Server) routeEvents(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.Path == "/events" {
			s.Hub.ServeHTTP(writer, request)
			return
		}
		next.ServeHTTP(writer, request)
	})
}
