package invite_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/accesscode"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/application"
	"shiftyard/server/internal/mail"
)

func postBatch(admin *apitest.Client, addresses string) *apitest.Response {
	return admin.Post("/invite-batches", apitest.JSON{"role": "employee", "addresses": addresses})
}

func createBatch(admin *apitest.Client, addresses string) api.InviteBatch {
	return apitest.Decode[api.InviteBatch](postBatch(admin, addresses))
}

func listAddresses(batch api.InviteBatch) []string {
	addresses := make([]string, len(batch.Invites))
	for index, issued := range batch.Invites {
		addresses[index] = issued.Email.MustGet()
	}
	return addresses
}

func TestBatchReadsAddressesAsPeoplePasteThem(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).NewCompany().Admin
	expected := []string{"tom@example.com", "o'neil@example.com"}

	for _, text := range []string{
		"tom@example.com\r\n\r\no'neil@example.com\r\n",
		"Tom@Example.com, o'neil@example.com, tom@example.com.",
		`"Baker, Tom" <tom@example.com>; 'Liam J. O'Neil' <o'neil@example.com>`,
		"Name\tE-mail\nTom Baker\ttom@example.com\nLiam O'Neil\tmailto:o'neil@example.com",
	} {
		assert.Equal(t, expected, listAddresses(createBatch(admin, text)), "text: %q", text)
	}
}

func TestBatchMailsEachAddressItsOwnCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	batch := createBatch(server.NewCompany().Admin, "tom@example.com priya@example.com")
	server.RunJob(mail.JobName)

	messages := server.Mailbox.ListMessages()
	require.Len(t, messages, 2)
	assert.NotEqual(t, batch.Invites[0].Code, batch.Invites[1].Code)
	for index, issued := range batch.Invites {
		assert.Equal(t, issued.Email.MustGet(), messages[index].To)
		assert.Contains(t, messages[index].Body, accesscode.Format(issued.Code))
	}
}

func TestBatchWithoutSMTPStillIssuesCodes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(options *application.Options) { options.MailSender = nil })

	batch := createBatch(server.NewCompany().Admin, "marcus@example.com")

	assert.False(t, batch.IsEmailEnabled)
	redeemInvite(server, batch.Invites[0])
}

func TestBatchSkipsMembers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewCompany().Admin
	redeemInvite(server, createInvite(admin))

	batch := createBatch(admin, "Marcus@example.com tom@example.com")

	assert.Equal(t, []string{"tom@example.com"}, listAddresses(batch))
	assert.Equal(t, []string{"marcus@example.com"}, batch.MemberAddresses)
}

func TestRepeatedBatchKeepsTheCodeAndExtendsIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewCompany().Admin
	first := createBatch(admin, "tom@example.com").Invites[0]
	server.AdvanceTime(24 * time.Hour)

	repeated := createBatch(admin, "tom@example.com").Invites[0]

	assert.Equal(t, first.Code, repeated.Code)
	assert.Equal(t, first.ExpiresAt.Add(24*time.Hour), repeated.ExpiresAt)
	assert.Equal(t, []api.Invite{repeated}, listInvites(admin))
}

func TestUnusableTextIsRefusedWithItsCauseAndInvitesNobody(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewCompany().Admin
	var oversizedList strings.Builder
	for index := range 201 {
		fmt.Fprintf(&oversizedList, "person%d@example.com\n", index)
	}

	for text, expected := range map[string]string{
		"tom@example.com priya@example":     "“priya@example” isn’t a valid e-mail address.",
		"tom@example.com priya.example.com": "“priya.example.com” isn’t a valid e-mail address.",
		"Tom, Priya":                        "There is no e-mail address in this list.",
		oversizedList.String():              "Invite at most 200 people at a time.",
	} {
		refusal := postBatch(admin, text).RequireError(http.StatusUnprocessableEntity, "invalid_value")
		assert.Equal(t, expected, (*refusal.Fields)["addresses"])
	}

	assert.Zero(t, server.CountRows("invites"))
}

func TestCompanyCanSendTwentyBatchesAnHour(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).NewCompany().Admin
	for range 20 {
		createBatch(admin, "tom@example.com")
	}

	postBatch(admin, "tom@example.com").RequireError(http.StatusTooManyRequests, "rate_limited")
}
