package site_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/attendance/attendancetest"
)

func setActive(fixture *attendancetest.Fixture, isActive bool) {
	fixture.Admin.Patch("/sites/"+fixture.Site.ID.String(), apitest.JSON{"active": isActive}).RequireStatus(http.StatusOK)
}

func replaceSecret(fixture *attendancetest.Fixture) api.Site {
	return apitest.Decode[api.Site](fixture.Admin.Post("/sites/"+fixture.Site.ID.String()+"/replace-secret", nil))
}

func TestOnlyAdminsReceiveTheSecret(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)

	assert.Equal(t, fixture.Site.QrSecret, apitest.Decode[api.SiteList](fixture.Admin.Get("/sites")).Items[0].QrSecret)
	assert.Nil(t, apitest.Decode[api.SiteList](fixture.Manager.Get("/sites")).Items[0].QrSecret)
	assert.Nil(t, apitest.Decode[api.SiteList](fixture.Employee.Get("/sites")).Items[0].QrSecret)
}

func TestSecretIsStoredEncrypted(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)

	assert.Zero(t, fixture.Server.CountRows("sites WHERE position(convert_to(?, 'UTF8') IN encrypted_qr_secret) > 0", *fixture.Site.QrSecret))
}

func TestReplayedCreateReturnsTheSameSite(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()
	body := apitest.JSON{"id": uuid.New(), "name": "Main yard"}

	first := apitest.Decode[api.Site](company.Admin.Post("/sites", body))

	assert.Equal(t, first, apitest.Decode[api.Site](company.Admin.Post("/sites", body)))
}

func TestDeactivatedSiteRefusesLaterCodes(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	setActive(fixture, false)
	fixture.SetTime("2027-03-01 08:01")

	fixture.UploadScan("2027-03-01 08:01").RequireError(http.StatusUnprocessableEntity, "invalid_qr_payload")
}

func TestDeactivatedSiteAcceptsAnEarlierOfflineScan(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	setActive(fixture, false)

	fixture.UploadScan("2027-03-01 07:00").RequireStatus(http.StatusOK)
}

func TestReactivatedSiteAcceptsCodes(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	setActive(fixture, false)
	setActive(fixture, true)

	assert.Equal(t, api.AttendanceEventTypeIn, fixture.ScanAt("2027-03-01 08:01").Type)
}

func TestReplacedSecretRefusesLiveCodesAtOnce(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	replaceSecret(fixture)

	fixture.UploadScan("2027-03-01 08:00").RequireError(http.StatusUnprocessableEntity, "invalid_qr_payload")
}

func TestReplacedSecretAcceptsAnEarlierOfflineScan(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	replaceSecret(fixture)

	fixture.UploadScan("2027-03-01 07:00").RequireStatus(http.StatusOK)
}

func TestNewSecretSignsLiveCodes(t *testing.T) {
	t.Parallel()
	fixture := attendancetest.NewFixture(t)
	replaced := replaceSecret(fixture)
	require.NotEqual(t, fixture.Site.QrSecret, replaced.QrSecret)
	fixture.Site = replaced

	fixture.UploadScan("2027-03-01 08:00").RequireStatus(http.StatusOK)
}
