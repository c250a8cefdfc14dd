package main

import (
	"context"
	"encoding/json"
	"net/http"
	"sync"
	"time"

	"classtally/server/dev/demo"
	"classtally/server/dev/devdb"
	"classtally/server/dev/standin"
	"classtally/server/internal/app"
	"classtally/server/internal/database"
	"classtally/server/internal/job"
)

// devRoutes serves /dev/*, which is not part of the API's contract.
type devRoutes struct {
	db          *database.DB
	application *app.App
	standIns    *standin.Services
	// resetMutex keeps jobs from running during a reset, where they would charge the half-seeded
	// course at the server's time instead of the replay's.
	resetMutex sync.RWMutex
}

func (d *devRoutes) newHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", d.application.Handler)
	mux.Handle("GET /dev/accounts", respondWithJSON(d.listAccounts))
	mux.Handle("POST /dev/reset", respondWithJSON(d.resetDatabase))
	mux.Handle("PUT /dev/clock", respondWithJSON(d.setClock))
	mux.Handle("POST /dev/jobs/run", respondWithJSON(d.runJobs))
	mux.Handle("GET /dev/pushes", respondWithJSON(d.listPushes))
	mux.Handle("GET /dev/mails", respondWithJSON(d.listMails))
	return allowCrossOriginRequests(mux)
}

func (d *devRoutes) listAccounts(*http.Request) (any, error) {
	return demo.ListLogins(), nil
}

func (d *devRoutes) listMails(*http.Request) (any, error) {
	return d.standIns.Mail.ListMessages(), nil
}

func (d *devRoutes) listPushes(*http.Request) (any, error) {
	return d.standIns.Push.ListPushes(), nil
}

type clockResponse struct {
	Now time.Time `json:"now"`
}

func (d *devRoutes) resetDatabase(request *http.Request) (any, error) {
	body := struct {
		Demo bool      `json:"demo"`
		Now  time.Time `json:"now"`
	}{Now: time.Now()}
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		return nil, err
	}
	d.resetMutex.Lock()
	defer d.resetMutex.Unlock()
	if err := devdb.DeleteAllRecords(request.Context(), d.db); err != nil {
		return nil, err
	}
	if body.Demo {
		if err := demo.Seed(request.Context(), d.db, body.Now); err != nil {
			return nil, err
		}
	}
	d.standIns.Push.Clear()
	d.standIns.Mail.Clear()
	d.standIns.Clock.Set(body.Now)
	return clockResponse{Now: body.Now}, nil
}

func (d *devRoutes) setClock(request *http.Request) (any, error) {
	body := clockResponse{Now: time.Now()}
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		return nil, err
	}
	d.standIns.Clock.Set(body.Now)
	return body, nil
}

func (d *devRoutes) runJobs(request *http.Request) (any, error) {
	return clockResponse{Now: d.standIns.Clock.Now()}, job.RunOnce(request.Context(), d.listJobs())
}

// listJobs returns the application's jobs, each of which waits for a reset to end.
func (d *devRoutes) listJobs() []job.Job {
	var jobs []job.Job
	for _, original := range d.application.Jobs {
		guarded := original
		guarded.Run = func(ctx context.Context) error {
			d.resetMutex.RLock()
			defer d.resetMutex.RUnlock()
			return original.Run(ctx)
		}
		jobs = append(jobs, guarded)
	}
	return jobs
}

func (d *devRoutes) seedIfEmpty(ctx context.Context) error {
	courses, err := d.db.ListAllCourses(ctx)
	if err != nil || len(courses) > 0 {
		return err
	}
	return demo.Seed(ctx, d.db, d.standIns.Clock.Now())
}

func respondWithJSON(handle func(*http.Request) (any, error)) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		response, err := handle(request)
		if err == nil {
			writer.Header().Set("Content-Type", "application/json")
			err = json.NewEncoder(writer).Encode(response)
		}
		if err != nil {
			http.Error(writer, err.Error(), http.StatusInternalServerError)
		}
	})
}

// allowCrossOriginRequests serves the browser preview, which has another origin. A phone needs no CORS.
func allowCrossOriginRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Access-Control-Allow-Origin", "*")
		writer.Header().Set("Access-Control-Expose-Headers", "*")
		if request.Method != http.MethodOptions {
			next.ServeHTTP(writer, request)
			return
		}
		writer.Header().Set("Access-Control-Allow-Methods", "*")
		writer.Header().Set("Access-Control-Allow-Headers", "*, Authorization")
		writer.Header().Set("Access-Control-Max-Age", "600")
		writer.WriteHeader(http.StatusNoContent)
	})
}
