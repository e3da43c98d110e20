package site

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"regexp"
	"strconv"
	"time"

	"github.com/google/uuid"
)

const timeslotSeconds = 30

// payloadPattern accepts only the canonical spelling of each part, because the HMAC covers the text.
var payloadPattern = regexp.MustCompile(
	`^ecs:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}):(0|[1-9][0-9]{0,9}):([0-9a-f]{64})$`)

// Timeslot numbers the 30-second periods since the Unix epoch.
type Timeslot int64

// GetTimeslot returns the timeslot that contains instant.
func GetTimeslot(instant time.Time) Timeslot { return Timeslot(instant.Unix() / timeslotSeconds) }

// Start returns the first instant of t.
func (t Timeslot) Start() time.Time { return time.Unix(int64(t)*timeslotSeconds, 0).UTC() }

// IsLiveAt reports whether t is the current or the previous timeslot at instant.
func (t Timeslot) IsLiveAt(instant time.Time) bool {
	current := GetTimeslot(instant)
	return t == current || t == current-1
}

// Payload is the content of a site's QR code.
type Payload struct {
	SiteID   uuid.UUID
	Timeslot Timeslot
	HMAC     string
}

// NewPayload returns the payload that a display with secret shows during timeslot.
func NewPayload(siteID uuid.UUID, secret string, timeslot Timeslot) Payload {
	mac := hmac.New(sha256.New, []byte(secret))
	mac.Write(fmt.Appendf(nil, "%s:%d", siteID, timeslot))
	return Payload{SiteID: siteID, Timeslot: timeslot, HMAC: hex.EncodeToString(mac.Sum(nil))}
}

// ParsePayload reads ecs:<siteId>:<timeslot>:<hmac>. It returns false for any other text.
func ParsePayload(text string) (Payload, bool) {
	parts := payloadPattern.FindStringSubmatch(text)
	if parts == nil {
		return Payload{}, false
	}
	timeslot, _ := strconv.ParseInt(parts[2], 10, 64) // The pattern allows at most 10 digits.
	return Payload{SiteID: uuid.MustParse(parts[1]), Timeslot: Timeslot(timeslot), HMAC: parts[3]}, true
}

func (p Payload) String() string { return fmt.Sprintf("ecs:%s:%d:%s", p.SiteID, p.Timeslot, p.HMAC) }

func (p Payload) isSignedWith(secret string) bool {
	return hmac.Equal([]byte(p.HMAC), []byte(NewPayload(p.SiteID, secret, p.Timeslot).HMAC))
}
