package attendance

import (
	"time"

	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/site"
)

const (
	// maxLiveScanAge is the age of deviceTime up to which a scan counts as made just now.
	maxLiveScanAge = 30 * time.Second
	// maxOfflineSkew is how far an offline scan's deviceTime may be from its timeslot's start.
	maxOfflineSkew = 10 * time.Minute
)

// resolveScanTime returns the time to record for a scan of timeslot, or an *apperror.Error.
func resolveScanTime(timeslot site.Timeslot, deviceTime, now time.Time) (at time.Time, isOffline bool, err error) {
	at = getEarlier(getLater(deviceTime.UTC().Truncate(time.Microsecond), timeslot.Start()), now)
	switch {
	case timeslot.IsLiveAt(now):
		return at, false, nil
	case timeslot.Start().After(now) || now.Sub(deviceTime) <= maxLiveScanAge:
		return time.Time{}, false, apperror.NewRuleViolation("expired", "This code has expired. Scan the live code on the site screen.")
	case deviceTime.Sub(timeslot.Start()).Abs() <= maxOfflineSkew:
		return at, true, nil
	default:
		return time.Time{}, false, apperror.NewConflict("scan_too_old", "Scan too old")
	}
}
