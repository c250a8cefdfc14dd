// Command dev is the development server: the production services with stand-ins for the outside
// ones, test logins, demo data and a clock that can be set.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"classtally/server/dev/devdb"
	"classtally/server/dev/standin"
	"classtally/server/internal/app"
)

type config struct {
	DatabaseURL   string     `env:"DATABASE_URL"   envDefault:"postgres://localhost:5432/classtally_dev"`
	ListenAddress string     `env:"LISTEN_ADDRESS" envDefault:":8080"`
	LogLevel      slog.Level `env:"LOG_LEVEL"      envDefault:"INFO"`
}

var (
	shouldSeedDemo     = flag.Bool("demo", true, "seed the demo course into a database that has no course")
	shouldDropDatabase = flag.Bool("drop", false, "drop the database on exit")
	shouldRunJobs      = flag.Bool("jobs", true, "run jobs periodically, besides on POST /dev/jobs/run")
)

func main() {
	flag.Parse()
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func run() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	config, err := env.ParseAs[config]()
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: config.LogLevel}))

	db, err := devdb.Open(ctx, config.DatabaseURL)
	if err != nil {
		return err
	}
	if *shouldDropDatabase {
		defer func() { err = errors.Join(err, devdb.Drop(context.Background(), config.DatabaseURL)) }()
	}
	defer db.Close()

	standIns := standin.NewServices(standin.NewRunningClock())
	application, err := app.New(standIns.NewDependencies(db, logger))
	if err != nil {
		return err
	}
	routes := &devRoutes{db: db, application: application, standIns: standIns}
	if *shouldSeedDemo {
		if err := routes.seedIfEmpty(ctx); err != nil {
			return err
		}
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", config.ListenAddress)
	if err != nil {
		return err
	}

	served := *application
	served.Handler, served.Jobs = routes.newHandler(), routes.listJobs()
	if !*shouldRunJobs {
		served.Jobs = nil
	}
	return served.Run(ctx, listener)
}
