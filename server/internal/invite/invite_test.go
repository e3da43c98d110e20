package invite_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/invite"
)

func createInvite(admin *apitest.Client) api.Invite {
	return apitest.Decode[api.Invite](admin.Post("/invites", apitest.JSON{"role": "employee"}))
}

func listInvites(admin *apitest.Client) []api.Invite {
	return apitest.Decode[api.InviteList](admin.Get("/invites")).Items
}

func redeemInvite(server *apitest.Server, redeemed api.Invite) {
	body := apitest.JSON{"email": "marcus@example.com", "password": "correct horse", "inviteCode": redeemed.Code}
	server.NewClient("").Post("/auth/signup", body).RequireStatus(http.StatusCreated)
}

func TestListHasOnlyInvitesThatCanBeRedeemed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewCompany().Admin
	createInvite(admin)
	server.AdvanceTime(8 * 24 * time.Hour)
	redeemInvite(server, createInvite(admin))

	open := createInvite(admin)

	assert.Equal(t, []api.Invite{open}, listInvites(admin))
}

func TestReplayedCreateReturnsTheSameCode(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).NewCompany().Admin
	body := apitest.JSON{"id": uuid.New(), "role": "employee"}
	first := apitest.Decode[api.Invite](admin.Post("/invites", body))

	replayed := apitest.Decode[api.Invite](admin.Post("/invites", body))

	assert.Equal(t, first, replayed)
}

func TestRedeemedInviteCannotBeRevoked(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewCompany().Admin
	redeemed := createInvite(admin)
	redeemInvite(server, redeemed)

	admin.Delete("/invites/"+redeemed.ID.String()).RequireError(http.StatusConflict, "invite_used")

	assert.Equal(t, 1, server.CountRows("invites"))
}

func TestAdminCannotRevokeInviteOfAnotherCompany(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewCompany().Admin
	open := createInvite(admin)

	server.NewCompany().Admin.Delete("/invites/" + open.ID.String()).RequireStatus(http.StatusNotFound)

	assert.Equal(t, []api.Invite{open}, listInvites(admin))
}

func TestCleanupDeletesOnlyExpiredInvitesThatWereNotRedeemed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewCompany().Admin
	expired := createInvite(admin)
	redeemInvite(server, createInvite(admin))
	server.AdvanceTime(7 * 24 * time.Hour)
	createInvite(admin)

	server.RunJob(invite.CleanupJobName)

	assert.Zero(t, server.CountRows("invites WHERE id = ?", expired.ID))
	assert.Equal(t, 2, server.CountRows("invites"))
}

func TestDeactivatingAnAdminDeletesOnlyTheirOpenInvites(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t).NewCompany()
	leavingAdmin := company.AddMember("Second Admin", api.RoleAdmin)
	createInvite(leavingAdmin)
	kept := createInvite(company.Admin)

	company.Admin.Patch("/members/"+leavingAdmin.MemberID.String(), apitest.JSON{"active": false}).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.Invite{kept}, listInvites(company.Admin))
}
