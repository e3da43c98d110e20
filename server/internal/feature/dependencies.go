// Package feature declares what the application hands to each feature package.
package feature

import (
	"log/slog"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/accesstoken"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/encryption"
	"shiftyard/server/internal/jobs"
	"shiftyard/server/internal/live"
	"shiftyard/server/internal/mail"
	"shiftyard/server/internal/push"
)

// Dependencies is the argument of every feature's NewHandler, which keeps the fields that it uses.
type Dependencies struct {
	Store *database.Store
	// Clock is for jobs and public operations. Other code uses the Now of its access.Actor.
	Clock       access.Clock
	Cipher      *encryption.Cipher
	Authority   *accesstoken.Authority
	Jobs        *jobs.Runner
	Outbox      *mail.Outbox
	Hub         *live.Hub
	PushGateway push.Gateway
	Logger      *slog.Logger
}
