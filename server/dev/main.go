// Command dev is the development server: plain HTTP, recorded e-mail and alerts, and a demo company.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"shiftyard/server/dev/demo"
	"shiftyard/server/dev/standin"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/application"
	"shiftyard/server/internal/httpserver"
)

const maxConnections = 10

func main() {
	accountsPath := flag.String("accounts", "../dev/demo-accounts.json", "path of the demo company's accounts")
	shouldReset := flag.Bool("reset", false, "drop the database first")
	var startTime time.Time
	flag.TextVar(&startTime, "start-time", time.Time{}, "RFC 3339 time at which the clock starts, instead of the system time")
	flag.Parse()
	clock := standin.ReadClock
	if !startTime.IsZero() {
		clock = standin.NewShiftedClock(startTime)
	}
	if err := runServer(*accountsPath, *shouldReset, clock); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(accountsPath string, shouldReset bool, clock access.Clock) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if err := errors.Join(prepareDatabase(ctx, shouldReset), checkRedis(ctx)); err != nil {
		return err
	}
	mailbox := &standin.Mailbox{Logger: slog.Default()}
	pushRecorder := &standin.PushRecorder{}
	server, err := application.New(ctx, application.Options{
		DatabaseURL:            standin.GetDatabaseURL(),
		DatabaseMaxConnections: maxConnections,
		RedisURL:               standin.GetRedisURL(),
		JWTSecret:              standin.JWTSecret,
		DataEncryptionKey:      []byte(standin.DataEncryptionKey),
		Middleware:             newMiddleware(mailbox, pushRecorder),
		Clock:                  clock,
		MailSender:             mailbox,
		NewPushGateway:         pushRecorder.NewGateway,
		Logger:                 slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
	})
	if err != nil {
		return err
	}
	defer server.Close()
	if err := demo.Seed(ctx, server, accountsPath); err != nil {
		return err
	}
	address := cmp.Or(os.Getenv("LISTEN_ADDRESS"), ":8080")
	fmt.Printf("The API listens on %s. Demo logins are in dev/demo-accounts.json.\n", address)
	return server.Run(ctx, httpserver.Endpoint{Address: address})
}
