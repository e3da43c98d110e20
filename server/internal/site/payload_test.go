package site_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/internal/site"
)

const (
	siteID = "3f2b8c1e-7a4d-4e9b-b5c6-0d1e2f3a4b5c"
	// expectedHMAC comes from: printf '<siteID>:60000000' | openssl dgst -sha256 -hmac secret
	expectedHMAC = "6d2d0a7bb400bc9d789956a4aa7eb011af9864b50d0a141312359f556fd5fa2a"
	validPayload = "ecs:" + siteID + ":60000000:" + expectedHMAC
)

func TestPayloadIsSignedWithHMACSHA256OfSiteIDAndTimeslot(t *testing.T) {
	assert.Equal(t, validPayload, site.NewPayload(uuid.MustParse(siteID), "secret", 60000000).String())
}

func TestParsePayloadRefusesMalformedText(t *testing.T) {
	for name, text := range map[string]string{
		"empty":                "",
		"another prefix":       strings.Replace(validPayload, "ecs", "https", 1),
		"upper-case HMAC":      strings.Replace(validPayload, expectedHMAC, strings.ToUpper(expectedHMAC), 1),
		"short HMAC":           validPayload[:len(validPayload)-1],
		"negative timeslot":    strings.Replace(validPayload, ":6000", ":-6000", 1),
		"overflowing timeslot": strings.Replace(validPayload, ":6000", ":99999999999999999999", 1),
		"trailing line feed":   validPayload + "\n",
	} {
		t.Run(name, func(t *testing.T) {
			_, isWellFormed := site.ParsePayload(text)
			assert.False(t, isWellFormed)
		})
	}
}

func FuzzParsePayloadAcceptsOnlyCanonicalText(f *testing.F) {
	for _, seed := range []string{validPayload, "ecs:::", "ecs:" + siteID + ":0:" + expectedHMAC, "ecs:" + siteID + ":007:" + expectedHMAC, "\x00"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if payload, isWellFormed := site.ParsePayload(text); isWellFormed {
			require.Equal(t, text, payload.String())
			require.Equal(t, payload.Timeslot, site.GetTimeslot(payload.Timeslot.Start()))
		}
	})
}
