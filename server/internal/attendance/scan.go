package attendance

import (
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/site"
)

const scanEntity = "scan"

func newInvalidPayloadError() error {
	return apperror.NewRuleViolation("invalid_qr_payload", "This isn’t the code of one of your company’s sites.")
}

// recordScan stores the actor's scan, and returns its event. A new scan takes five statements:
// lock, insert, audit, load the history, and write the work session. To keep it at five, a replay
// is looked for only after the scan is refused or its ID turns out to be taken.
func (h *Handler) recordScan(tx *gorm.DB, body api.ScanCreate) (api.ScanResult, error) {
	scan, scanSite, err := h.validateScan(tx, body)
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return replayScan(tx, body.ID, err)
	}
	if err != nil {
		return api.ScanResult{}, err
	}
	insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&scan)
	if insert.Error != nil {
		return api.ScanResult{}, fmt.Errorf("store scan %s: %w", scan.ID, insert.Error)
	}
	if insert.RowsAffected == 0 {
		return replayScan(tx, body.ID, fmt.Errorf("scan %s was neither inserted nor found", scan.ID))
	}
	if err := audit.Record(tx, audit.ActionCreate, scanEntity, scan.ID); err != nil {
		return api.ScanResult{}, err
	}
	return deriveScanResult(tx, scan, scanSite)
}

// validateScan returns the scan that body describes and its site, with the actor's row locked.
func (h *Handler) validateScan(tx *gorm.DB, body api.ScanCreate) (Scan, site.Site, error) {
	actor := access.FromTx(tx)
	payload, isWellFormed := site.ParsePayload(body.Payload)
	if !isWellFormed {
		return Scan{}, site.Site{}, newInvalidPayloadError()
	}
	scanSite, err := findSiteAndLockMember(tx, payload.SiteID, actor.MemberID)
	if err != nil {
		return Scan{}, site.Site{}, err
	}
	isAuthentic, err := scanSite.VerifyPayload(payload, h.cipher)
	if err != nil {
		return Scan{}, site.Site{}, err
	}
	if !isAuthentic {
		return Scan{}, site.Site{}, newInvalidPayloadError()
	}
	scan := Scan{
		Key: database.NewKey(body.ID), MemberID: actor.MemberID, SiteID: scanSite.ID, ReceivedAt: actor.Now, Status: api.ScanStatusActive,
	}
	scan.At, scan.IsOffline, err = resolveScanTime(payload.Timeslot, body.DeviceTime, actor.Now)
	return scan, scanSite, err
}

func findSiteAndLockMember(tx *gorm.DB, siteID, memberID uuid.UUID) (site.Site, error) {
	const query = `
		SELECT s.* FROM sites s, members m
		WHERE s.company_id = @company_id AND s.id = @site_id AND m.company_id = @company_id AND m.id = @member_id
		FOR NO KEY UPDATE OF m`
	var found site.Site
	result := database.Raw(tx, query, database.Args{"site_id": siteID, "member_id": memberID}).Scan(&found)
	if result.Error != nil {
		return found, fmt.Errorf("load site %s: %w", siteID, result.Error)
	}
	if result.RowsAffected == 0 {
		return found, newInvalidPayloadError()
	}
	return found, nil
}

// replayScan returns the event of the actor's stored scan with clientID, or else notFoundError.
func replayScan(tx *gorm.DB, clientID *uuid.UUID, notFoundError error) (api.ScanResult, error) {
	scan, err := edit.FindReplay[Scan](tx, clientID)
	if err != nil {
		return api.ScanResult{}, err
	}
	if scan == nil {
		return api.ScanResult{}, notFoundError
	}
	scanSite, err := findSiteAndLockMember(tx, scan.SiteID, scan.MemberID)
	if err != nil {
		return api.ScanResult{}, err
	}
	return deriveScanResult(tx, *scan, scanSite)
}

// deriveScanResult updates the work sessions from the stored scan on, and returns its event.
func deriveScanResult(tx *gorm.DB, scan Scan, scanSite site.Site) (api.ScanResult, error) {
	actor := access.FromTx(tx)
	update, err := updateSessionsAndAwards(tx, scan.MemberID, scan.At)
	if err != nil {
		return api.ScanResult{}, err
	}
	counted := findCountedScan(scan, update.history.Scans)
	if counted.SiteID != scanSite.ID {
		if scanSite, err = database.FindByID[site.Site](tx, counted.SiteID); err != nil {
			return api.ScanResult{}, fmt.Errorf("load site %s: %w", counted.SiteID, err)
		}
	}
	result := api.ScanResult{
		ID:              counted.ID,
		MemberID:        counted.MemberID,
		SiteID:          counted.SiteID,
		SiteName:        scanSite.Name,
		Type:            api.AttendanceEventTypeOut,
		At:              counted.At,
		Source:          api.AttendanceEventSourceQr,
		ReceivedAt:      counted.ReceivedAt,
		IsOfflineScan:   counted.IsOffline,
		IsDuplicateScan: true,
	}
	index := slices.IndexFunc(update.sessions, func(session WorkSession) bool { return session.HasScan(counted.ID) })
	if index < 0 {
		return result, nil
	}
	session := update.sessions[index]
	result.IsDuplicateScan = counted.ID != scan.ID
	result.WorkSession = new(session.ToAPI(actor.Company.Location))
	if isSameValue(session.ClockInScanID, &counted.ID) {
		result.Type = api.AttendanceEventTypeIn
	}
	if shift := findShift(session.StartedAt, update.history.Shifts); shift != nil && actor.HasModule(api.ModuleResources) {
		result.Shift = new(shift.toAPI())
	}
	return result, nil
}

// findCountedScan returns the scan of scans that scan repeats, or else scan itself.
func findCountedScan(scan Scan, scans []Scan) Scan {
	for _, candidate := range dropRepeats(scans) {
		isInWindow := !scan.At.Before(candidate.At) && scan.At.Sub(candidate.At) < repeatWindow
		if isInWindow && candidate.Status == api.ScanStatusActive {
			return candidate
		}
	}
	return scan
}
