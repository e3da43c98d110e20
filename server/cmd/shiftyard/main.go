// Command shiftyard is the production server. docs/deployment.md lists its configuration.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"shiftyard/server/internal/application"
	"shiftyard/server/internal/config"
	"shiftyard/server/internal/httpserver"
	"shiftyard/server/internal/mail"
	"shiftyard/server/internal/push"
)

// defaultGCPercent applies unless GOGC is set. The live heap is small, so at Go's default of 100 a
// busy server collects many times a second.
const defaultGCPercent = 400

func main() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	options, err := buildOptions(settings, logger)
	if err != nil {
		return err
	}
	server, err := application.New(ctx, options)
	if err != nil {
		return err
	}
	logger.Info("server starting", "address", settings.ListenAddress)
	endpoint := httpserver.Endpoint{Address: settings.ListenAddress, TLSCertFile: settings.TLSCertFile, TLSKeyFile: settings.TLSKeyFile}
	return errors.Join(server.Run(ctx, endpoint), server.Close())
}

func buildOptions(settings config.Config, logger *slog.Logger) (application.Options, error) {
	options := application.Options{
		DatabaseURL:            settings.DatabaseURL,
		DatabaseMaxConnections: settings.DatabaseMaxConnections,
		RedisURL:               settings.RedisURL,
		JWTSecret:              settings.JWTSecret,
		DataEncryptionKey:      settings.DataEncryptionKey,
		TrustedProxies:         settings.TrustedProxies,
		Clock:                  func(context.Context) time.Time { return time.Now() },
		NewPushGateway:         push.NewGateway,
		Logger:                 logger,
	}
	if settings.TLSCertFile == "" {
		requireHTTPS, err := httpserver.RequireForwardedHTTPS(settings.TrustedProxies)
		if err != nil {
			return options, err
		}
		options.Middleware = append(options.Middleware, requireHTTPS)
	}
	if settings.SMTPURL != "" {
		sender, err := mail.NewSMTPSender(settings.SMTPURL, settings.MailFrom)
		if err != nil {
			return options, err
		}
		options.MailSender = sender
	}
	return options, nil
}
