// Package demo seeds a believable course. It replays six months through the API, day by day, as the
// course's staff would have, so the data obeys every rule of the product.
package demo

import (
	"context"
	"log/slog"
	"math/rand/v2"
	"net/http/httptest"
	"time"

	"github.com/google/uuid"

	"classtally/server/dev/apiclient"
	"classtally/server/dev/standin"
	"classtally/server/internal/app"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database"
	"classtally/server/internal/job"
)

const (
	pastMonthCount = 5
	openingMinute  = 7 * 60
	closingMinute  = 21 * 60
)

// seeder keeps the first error, after which its steps do nothing.
type seeder struct {
	ctx    context.Context
	db     *database.DB
	clock  *standin.Clock
	jobs   []job.Job
	random *rand.Rand
	err    error

	now       time.Time
	today     calendar.Date
	firstDate calendar.Date

	anonymous apiclient.Client
	admin     apiclient.Client
	courseID  uuid.UUID
	// The ids of records, by name.
	teacherIDs map[string]uuid.UUID
	groupIDs   map[string]uuid.UUID
	studentIDs map[string]uuid.UUID
}

// Seed creates the demo course, with a history that ends at now.
func Seed(ctx context.Context, db *database.DB, now time.Time) error {
	standIns := standin.NewServices(standin.NewStoppedClock(now))
	application, err := app.New(standIns.NewDependencies(db, slog.New(slog.DiscardHandler)))
	if err != nil {
		return err
	}
	server := httptest.NewServer(application.Handler)
	defer server.Close()

	today := calendar.DateOf(now, time.UTC)
	s := &seeder{
		ctx: ctx, db: db, clock: standIns.Clock, jobs: application.Jobs, random: rand.New(rand.NewPCG(1, 1)),
		now: now, today: today, firstDate: today.Month().AddMonths(-pastMonthCount).FirstDay(),
		anonymous:  apiclient.Client{BaseURL: server.URL, HTTPClient: server.Client()},
		teacherIDs: map[string]uuid.UUID{}, groupIDs: map[string]uuid.UUID{}, studentIDs: map[string]uuid.UUID{},
	}
	s.setTime(s.firstDate, openingMinute)
	s.createCourse()
	for date := s.firstDate; !date.After(today) && s.err == nil; date = date.AddDays(1) {
		s.replayDay(date)
	}
	s.clock.Set(now)
	s.createAccessCodes()
	s.changeUpcomingLessons()
	s.runJobs()
	return s.err
}

func (s *seeder) replayDay(date calendar.Date) {
	s.setTime(date, openingMinute)
	s.runJobs()
	s.enrollStudents(date)
	s.freezeStudents(date)
	s.takePayments(date)
	s.makeCorrections(date)
	s.setTime(date, closingMinute)
	s.teachLessons(date)
	s.holdExams(date)
	s.paySalaries(date)
}

// setTime moves the clock to minuteOfDay on date, but not past now.
func (s *seeder) setTime(date calendar.Date, minuteOfDay int) {
	instant := date.At(minuteOfDay, time.UTC)
	if instant.After(s.now) {
		instant = s.now
	}
	s.clock.Set(instant)
}

func (s *seeder) runJobs() {
	if s.err == nil {
		s.err = job.RunOnce(s.ctx, s.jobs)
	}
}

// getMonth returns the month that is monthOffset months from the current one.
func (s *seeder) getMonth(monthOffset int) calendar.Month {
	return s.today.Month().AddMonths(monthOffset)
}

// getDate returns a day of the month that is monthOffset months from the current one.
func (s *seeder) getDate(monthOffset, day int) calendar.Date {
	return s.getMonth(monthOffset).FirstDay().AddDays(day - 1)
}

// callAs makes a request as client.
func callAs[Result any](s *seeder, client apiclient.Client, method, path string, body any) (result Result) {
	if s.err == nil {
		result, s.err = apiclient.Call[Result](s.ctx, client, method, path, body)
	}
	return result
}

// call makes a request as the admin.
func call[Result any](s *seeder, method, path string, body any) Result {
	return callAs[Result](s, s.admin, method, path, body)
}
