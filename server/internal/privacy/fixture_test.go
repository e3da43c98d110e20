package privacy_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/attendance/attendancetest"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/mail"
)

const (
	subjectName  = "Zebulon Quillfeather"
	subjectEmail = "z.quill@example.com"
	password     = "correct horse"
	// personalText is every note, reason and message that is written by or about the subject.
	personalText = "Knee surgery"
	unitCost     = "27.83"
)

// fixture is a company whose Employee, the subject, has used every module.
type fixture struct {
	*attendancetest.Fixture
	session api.AuthSession
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{Fixture: attendancetest.NewFixture(t)}
	f.joinAsSubject()
	f.recordWork()
	f.recordLeave()
	f.recordStock()
	f.Employee.Post("/push-tokens", apitest.JSON{"token": "device-token"}).RequireStatus(http.StatusNoContent)
	f.Employee.Post("/me/erasure-request", nil).RequireStatus(http.StatusOK)
	f.Server.NewClient("").Post("/auth/forgot-password", apitest.JSON{"email": subjectEmail}).RequireStatus(http.StatusAccepted)
	return f
}

// joinAsSubject leaves an unredeemed invite to the subject's address behind.
func (f *fixture) joinAsSubject() {
	f.Admin.Post("/invite-batches", apitest.JSON{"role": "employee", "addresses": subjectEmail}).RequireStatus(http.StatusCreated)
	f.Server.RunJob(mail.JobName)
	f.session = apitest.Decode[api.AuthSession](f.signUpSubject())
	f.Employee = f.SignIn(f.session.Member.ID)
}

func (f *fixture) signUpSubject() *apitest.Response {
	code := apitest.Decode[api.Invite](f.Admin.Post("/invites", apitest.JSON{"role": "employee"})).Code
	body := apitest.JSON{"name": subjectName, "email": subjectEmail, "password": password, "inviteCode": code}
	return f.Server.NewClient("").Post("/auth/signup", body)
}

func (f *fixture) recordWork() {
	subjectID := f.Employee.MemberID
	f.Admin.Post("/pay-rates", apitest.JSON{"memberId": subjectID, "hourlyCost": "31.50", "validFrom": "2027-01-01"}).
		RequireStatus(http.StatusCreated)
	f.AddShift(f.Employee, "2027-03-02 07:00", "2027-03-02 15:00")
	f.ScanAt("2027-03-02 07:00", "2027-03-02 15:00")
	request := apitest.Decode[api.CorrectionRequest](
		f.Employee.Post("/attendance/correction-requests", apitest.JSON{"date": "2027-03-02", "message": personalText}))
	f.Manager.Post("/attendance/correction-requests/"+request.ID.String()+"/close", apitest.JSON{"isDeclined": true, "reply": personalText}).
		RequireStatus(http.StatusOK)
	f.Manager.Post("/attendance/corrections", apitest.JSON{
		"kind": "correct_time", "memberId": subjectID, "workSessionId": f.ListSessions()[0].ID, "reason": personalText,
		"startedAt": apitest.ParseTime("2027-03-02 07:00"), "endedAt": apitest.ParseTime("2027-03-02 14:30"),
	}).RequireStatus(http.StatusCreated)
}

func (f *fixture) recordLeave() {
	request := apitest.Decode[api.LeaveRequest](f.Employee.Post("/leave-requests", apitest.JSON{
		"type": "annual", "startDate": "2027-03-08", "endDate": "2027-03-10", "note": personalText,
	}))
	for _, decision := range []string{"/approve", "/cancel"} {
		f.Manager.Post("/leave-requests/"+request.ID.String()+decision, apitest.JSON{"reason": personalText}).RequireStatus(http.StatusOK)
	}
}

func (f *fixture) recordStock() {
	material := apitest.Decode[api.Material](f.Manager.Post("/materials", apitest.JSON{
		"name": "Cement", "unit": "bags", "quantity": "10", "unitCost": unitCost,
	}))
	f.Employee.Post("/stock-movements", apitest.JSON{"materialId": material.ID, "kind": "out", "qty": "2.5"}).RequireStatus(http.StatusCreated)
}

func getMemberPath(client *apitest.Client) string { return "/members/" + client.MemberID.String() }

// selectTexts returns the one text column of query, outside any company scope.
func selectTexts(t *testing.T, server *apitest.Server, query string) []string {
	t.Helper()
	var texts []string
	require.NoError(t, server.Store.Read(database.AcrossCompanies(t.Context())).Raw(query).Scan(&texts).Error)
	return texts
}
