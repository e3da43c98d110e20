package civil_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"shiftyard/server/internal/civil"
)

func TestStartIsTheFirstInstantOfTheDate(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		zone := rapid.SampledFrom([]string{"Europe/Berlin", "America/Toronto", "America/Santiago", "Pacific/Auckland"}).Draw(t, "zone")
		location, err := civil.LoadLocation(zone)
		require.NoError(t, err)
		date := civil.NewDate(2027, time.January, rapid.IntRange(1, 730).Draw(t, "day"))

		assert.Equal(t, date, civil.DateOf(date.Start(location), location))
		assert.Equal(t, date.AddDays(-1), civil.DateOf(date.Start(location).Add(-time.Second), location))
	})
}

func TestDateWithoutAMidnightStartsAtOne(t *testing.T) {
	location, err := civil.LoadLocation("America/Santiago")
	require.NoError(t, err)

	start := civil.NewDate(2027, time.September, 5).Start(location)

	assert.Equal(t, "2027-09-05 01:00:00", start.In(location).Format(time.DateTime))
}

func TestParseDateRefusesInvalidText(t *testing.T) {
	for _, text := range []string{"", "2027-02-30", "01.03.2027", "0001-01-01", "9999-12-31"} {
		_, err := civil.ParseDate(text)
		assert.Error(t, err, text)
	}
}
