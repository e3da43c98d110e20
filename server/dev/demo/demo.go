// Package demo seeds Northgate Construction, a fictional firm, with dates relative to today.
//
// Apart from the accounts, everything is written through the API, at the time when it is meant to
// have happened, so the data obeys every rule.
package demo

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"time"

	"github.com/google/uuid"

	"shiftyard/server/dev/standin"
	"shiftyard/server/internal/application"
	"shiftyard/server/internal/civil"
)

const timeZone = "Europe/London"

// CompanyID is the ID of the demo company.
var CompanyID = NewID("company", "northgate")

// NewID returns the fixed ID of a demo record, such as NewID("member", "marcus").
func NewID(entity, key string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceOID, []byte(entity+"/"+key))
}

type object = map[string]any

// seeder keeps the first error and skips every later request, so the seed steps read as plain data.
type seeder struct {
	ctx            context.Context
	server         *application.Application
	location       *time.Location
	now            time.Time
	today          civil.Date
	authSessionIDs map[string]uuid.UUID
	err            error
}

// Seed creates the demo company with the accounts in the file at accountsPath, unless it exists.
func Seed(ctx context.Context, server *application.Application, accountsPath string) error {
	location, err := civil.LoadLocation(timeZone)
	if err != nil {
		return err
	}
	now := server.Clock.Now(ctx)
	s := &seeder{
		ctx:            ctx,
		server:         server,
		location:       location,
		now:            now,
		today:          civil.DateOf(now, location),
		authSessionIDs: map[string]uuid.UUID{},
	}
	isCreated, err := s.createCompany(accountsPath)
	if err != nil || !isCreated {
		return err
	}
	s.seedCustomers()
	s.seedProjects()
	s.seedAssets()
	s.seedLeave()
	s.seedSchedule()
	s.seedAttendance()
	s.seedInventory()
	s.seedReports()
	s.markOldNotificationsRead()
	if s.err != nil {
		return fmt.Errorf("seed demo company (start with -reset to try again): %w", s.err)
	}
	return nil
}

// getTime returns hour:minute in the company's zone, dayOffset days from today.
func (s *seeder) getTime(dayOffset, hour, minute int) time.Time {
	return s.today.AddDays(dayOffset).At(hour, minute, s.location)
}

// send makes a request as the member with the first name memberKey ("marcus"), with the server's
// clock at sentAt, or at the present if sentAt is later. It returns the decoded response.
func (s *seeder) send(memberKey string, sentAt time.Time, method, path string, body any) (response object) {
	if s.err != nil {
		return nil
	}
	if sentAt.After(s.now) {
		sentAt = s.now
	}
	bodyJSON, err := json.Marshal(body)
	if err != nil {
		s.err = fmt.Errorf("encode body of %s %s: %w", method, path, err)
		return nil
	}
	token, err := s.server.Authority.Issue(CompanyID, s.authSessionIDs[memberKey], sentAt)
	if err != nil {
		s.err = err
		return nil
	}
	request := httptest.NewRequestWithContext(standin.WithClockOffset(s.ctx, sentAt.Sub(s.server.Clock.Now(s.ctx))), method, path, bytes.NewReader(bodyJSON))
	request.Header.Set("Authorization", "Bearer "+token)
	request.Header.Set("Content-Type", "application/json")
	recorder := httptest.NewRecorder()
	s.server.Handler.ServeHTTP(recorder, request)
	if recorder.Code >= http.StatusBadRequest {
		s.err = fmt.Errorf("%s %s as %s with %s: status %d: %s", method, path, memberKey, bodyJSON, recorder.Code, recorder.Body)
	} else if recorder.Body.Len() > 0 {
		s.err = json.Unmarshal(recorder.Body.Bytes(), &response)
	}
	return response
}
