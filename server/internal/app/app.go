// Package app wires the services together. The production entry, the dev entry and the tests differ
// only in the Dependencies that they pass.
package app

import (
	"log/slog"
	"net/http"
	"net/netip"
	"time"

	"classtally/server/internal/accesscode"
	"classtally/server/internal/activity"
	"classtally/server/internal/auth"
	"classtally/server/internal/billing"
	"classtally/server/internal/clock"
	"classtally/server/internal/course"
	"classtally/server/internal/dashboard"
	"classtally/server/internal/database"
	"classtally/server/internal/exam"
	"classtally/server/internal/finance"
	"classtally/server/internal/group"
	"classtally/server/internal/httpapi"
	"classtally/server/internal/importer"
	"classtally/server/internal/job"
	"classtally/server/internal/lesson"
	"classtally/server/internal/mail"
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

// Dependencies are the outside services and settings of the server.
type Dependencies struct {
	DB             *database.DB
	Clock          clock.Clock
	Logger         *slog.Logger
	Google         auth.GoogleVerifier
	Auth           auth.Config
	TrustedProxies []netip.Prefix
	// Push is nil without a push relay.
	Push notification.PushSender
	// Mail is nil without an SMTP server.
	Mail mail.Sender
}

// App is the wired server.
type App struct {
	Services *httpapi.Server
	Handler  http.Handler
	Jobs     []job.Job
}

// New wires the services, the HTTP handler and the jobs.
func New(dependencies Dependencies) (*App, error) {
	db, clock := dependencies.DB, dependencies.Clock
	authService := auth.NewService(db, clock, dependencies.Google, dependencies.Auth)
	services := &httpapi.Server{
		DB:             db,
		Logger:         dependencies.Logger,
		TrustedProxies: dependencies.TrustedProxies,
		Hub:            realtime.NewHub(db, clock, authService.Authenticate, dependencies.Logger),
		AccessCodes:    accesscode.NewService(db, clock, dependencies.Auth.CodeKey),
		Progress:       progress.NewService(db, clock),
		Portal:         portal.NewService(db, clock),
		Notifications:  notification.NewService(db, clock, dependencies.Push, dependencies.Logger),

		Auth:       authService,
		Billing:    billing.NewService(db, clock),
		Courses:    course.NewService(db, clock),
		Students:   student.NewService(db, clock),
		Statements: statement.NewService(db),
		Imports:    importer.NewService(db, clock),
		Reports:    report.NewService(db, clock),
		Dashboard:  dashboard.NewService(db, clock),
		Teachers:   teacher.NewService(db, clock, dependencies.Mail, dependencies.Logger),
		Groups:     group.NewService(db, clock),
		Salaries:   salary.NewService(db, clock),
		Lessons:    lesson.NewService(db, clock),
		Exams:      exam.NewService(db, clock),
		Syllabus:   syllabus.NewService(db),
		Activity:   activity.NewService(db),
		Finance:    finance.NewService(db, clock),
	}
	handler, err := services.NewHandler()
	if err != nil {
		return nil, err
	}
	jobs := []job.Job{
		{Name: "postMonthlyCharges", Interval: 20 * time.Second, Run: services.Billing.PostDueCharges},
		{Name: "generateLessons", Interval: time.Minute, Run: services.Lessons.GenerateDueLessons},
		{Name: "enqueueDueReminders", Interval: 20 * time.Second, Run: services.Notifications.EnqueueDueReminders},
		{Name: "sendDuePushes", Interval: 5 * time.Second, Run: services.Notifications.SendDuePushes},
		{Name: "deleteOldNotifications", Interval: time.Hour, Run: services.Notifications.DeleteOldNotifications},
		{Name: "deleteExpiredSessions", Interval: time.Hour, Run: services.Auth.DeleteExpiredRecords},
	}
	return &App{Services: services, Handler: handler, Jobs: jobs}, nil
}
