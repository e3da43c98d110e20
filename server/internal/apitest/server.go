// Package apitest runs the real server, on its own PostgreSQL database, inside a test.
package apitest

import (
	"context"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"shiftyard/server/dev/standin"
	"shiftyard/server/internal/application"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
)

// TimeZone is the zone of every test company.
const TimeZone = "Europe/Berlin"

const maxConnections = 6

// Server is an application whose clock stands still until the test moves it. The clock starts on
// Monday 2027-03-01 at 08:00 in TimeZone. Jobs run only through RunJob.
type Server struct {
	*application.Application
	DatabaseURL  string
	Mailbox      *standin.Mailbox
	PushRecorder *standin.PushRecorder

	t   testing.TB
	now *atomic.Int64
}

// NewServer starts a Server. Each of configure may change the application's options first.
func NewServer(t testing.TB, configure ...func(*application.Options)) *Server {
	t.Helper()
	server := &Server{
		DatabaseURL: CreateDatabase(t), Mailbox: &standin.Mailbox{}, PushRecorder: &standin.PushRecorder{}, t: t, now: &atomic.Int64{},
	}
	server.SetTime(ParseTime("2027-03-01 08:00"))
	server.start(configure)
	return server
}

// NewReplica starts a second Server with the same database, clock, mailbox and push recorder.
func (s *Server) NewReplica() *Server {
	replica := *s
	replica.start(nil)
	return &replica
}

func (s *Server) start(configure []func(*application.Options)) {
	options := application.Options{
		DatabaseURL:            s.DatabaseURL,
		DatabaseMaxConnections: maxConnections,
		RedisURL:               standin.GetRedisURL(),
		JWTSecret:              standin.JWTSecret,
		DataEncryptionKey:      []byte(standin.DataEncryptionKey),
		Clock:                  func(ctx context.Context) time.Time { return s.Now().Add(standin.GetClockOffset(ctx)) },
		MailSender:             s.Mailbox,
		NewPushGateway:         s.PushRecorder.NewGateway,
		Logger:                 slog.New(slog.NewTextHandler(s.t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
	}
	for _, apply := range configure {
		apply(&options)
	}
	started, err := application.New(s.t.Context(), options)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { require.NoError(s.t, started.Close()) })
	s.Application = started
}

// Now returns the server's clock.
func (s *Server) Now() time.Time { return time.UnixMicro(s.now.Load()).UTC() }

// SetTime sets the server's clock.
func (s *Server) SetTime(now time.Time) { s.now.Store(now.UnixMicro()) }

// AdvanceTime moves the server's clock forward.
func (s *Server) AdvanceTime(duration time.Duration) { s.now.Add(duration.Microseconds()) }

// RunJob runs the job named name once, and fails the test if it fails.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	require.NoError(s.t, s.Jobs.Execute(s.t.Context(), name))
}

// Exec runs SQL with ? parameters, outside any company scope.
func (s *Server) Exec(sql string, args ...any) {
	s.t.Helper()
	require.NoError(s.t, s.Store.Read(database.AcrossCompanies(s.t.Context())).Exec(sql, args...).Error)
}

// CountRows returns the result of "SELECT count(*) FROM " + from, outside any company scope.
func (s *Server) CountRows(from string, args ...any) int {
	s.t.Helper()
	var rowCount int
	tx := s.Store.Read(database.AcrossCompanies(s.t.Context()))
	require.NoError(s.t, tx.Raw("SELECT count(*) FROM "+from, args...).Scan(&rowCount).Error)
	return rowCount
}

// ParseTime reads "2027-03-01 08:00", with optional seconds and fractions, in TimeZone.
func ParseTime(text string) time.Time {
	location, err := civil.LoadLocation(TimeZone)
	if err != nil {
		panic(err)
	}
	if len(text) == len("2006-01-02 15:04") {
		text += ":00"
	}
	parsed, err := time.ParseInLocation(time.DateTime, text, location)
	if err != nil {
		panic(err)
	}
	return parsed.UTC()
}

// ParseDate reads "2027-03-01".
func ParseDate(text string) civil.Date {
	date, err := civil.ParseDate(text)
	if err != nil {
		panic(err)
	}
	return date
}
