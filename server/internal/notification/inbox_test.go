package notification_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/listing"
	"shiftyard/server/internal/notification"
)

func newCompany(t *testing.T) *apitest.Company {
	t.Helper()
	t.Parallel()
	return apitest.NewServer(t).NewCompany()
}

func notify(t *testing.T, company *apitest.Company, content notification.Content, recipients ...*apitest.Client) {
	t.Helper()
	memberIDs := listing.MapRows(recipients, func(client *apitest.Client) uuid.UUID { return client.MemberID })
	require.NoError(t, company.Server.Store.Write(company.NewContext(), func(tx *gorm.DB) error {
		return notification.NotifyMembers(tx, memberIDs, content)
	}))
}

func listInbox(client *apitest.Client) []api.Notification {
	return apitest.Decode[api.NotificationList](client.Get("/notifications")).Items
}

func listTitles(client *apitest.Client) []string {
	return listing.MapRows(listInbox(client), func(item api.Notification) string { return item.Title })
}

func getUnreadCount(client *apitest.Client) int {
	return apitest.Decode[api.Home](client.Get("/home")).Notifications.UnreadCount
}

func TestInboxHoldsOwnNotificationsNewestFirst(t *testing.T) {
	company := newCompany(t)
	notify(t, company, notification.Content{Title: "First"}, company.Employee)
	company.Server.AdvanceTime(time.Minute)
	notify(t, company, notification.Content{Title: "Second"}, company.Employee, company.Manager)

	assert.Equal(t, []string{"Second", "First"}, listTitles(company.Employee))
	assert.Equal(t, []string{"Second"}, listTitles(company.Manager))
}

func TestModuleThatIsOffHidesItsNotifications(t *testing.T) {
	company := newCompany(t)
	notify(t, company, notification.Content{Title: "Leave", Module: new(api.ModuleLeave)}, company.Employee)

	company.DisableModules(api.ModuleLeave)
	assert.Empty(t, listInbox(company.Employee))
	assert.Zero(t, getUnreadCount(company.Employee))

	company.DisableModules()
	assert.Equal(t, []string{"Leave"}, listTitles(company.Employee))
}

func TestInboxWorksWithEveryModuleOff(t *testing.T) {
	company := newCompany(t)
	notify(t, company, notification.Content{Title: "General"}, company.Employee)
	notify(t, company, notification.Content{Title: "For the manager"}, company.Manager)

	company.Server.Exec("UPDATE companies SET modules = '{}'")

	assert.Equal(t, []string{"General"}, listTitles(company.Employee))
}

func TestSinceListsTheNewNameOfASubject(t *testing.T) {
	company := newCompany(t)
	notify(t, company, notification.Content{Title: "{member} asked for leave", SubjectMemberID: &company.Employee.MemberID}, company.Manager)
	syncedAt := apitest.Decode[api.NotificationList](company.Manager.Get("/notifications")).SyncedAt

	company.Server.Exec("UPDATE members SET name = 'Former member' WHERE id = ?", company.Employee.MemberID)

	changed := apitest.Decode[api.NotificationList](company.Manager.Get("/notifications?since=" + url.QueryEscape(syncedAt.Format(time.RFC3339Nano))))
	require.Len(t, changed.Items, 1)
	assert.Equal(t, "Former member asked for leave", changed.Items[0].Title)
}

func TestReadingLowersTheUnreadCountOnce(t *testing.T) {
	company := newCompany(t)
	for range 2 {
		notify(t, company, notification.Content{Title: "Shift changed"}, company.Employee)
	}
	path := "/notifications/" + listInbox(company.Employee)[0].ID.String() + "/read"
	readAt := company.Server.Now()

	for range 2 {
		assert.Equal(t, readAt, apitest.Decode[api.Notification](company.Employee.Post(path, nil)).ReadAt.MustGet())
		company.Server.AdvanceTime(time.Minute)
	}

	assert.Equal(t, 1, getUnreadCount(company.Employee))
}

func TestCannotReadANotificationOfAnotherMember(t *testing.T) {
	company := newCompany(t)
	notify(t, company, notification.Content{Title: "Private"}, company.Employee)

	company.Admin.Post("/notifications/"+listInbox(company.Employee)[0].ID.String()+"/read", nil).RequireStatus(http.StatusNotFound)

	assert.Equal(t, 1, getUnreadCount(company.Employee))
}

func TestReadAllLeavesLaterAndOtherMembersNotificationsUnread(t *testing.T) {
	company := newCompany(t)
	notify(t, company, notification.Content{Title: "Seen"}, company.Employee, company.Manager)
	until := company.Server.Now()
	company.Server.AdvanceTime(time.Minute)
	notify(t, company, notification.Content{Title: "Arrived later"}, company.Employee)

	company.Employee.Post("/notifications/read-all", apitest.JSON{"until": until}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, getUnreadCount(company.Employee))
	assert.Equal(t, 1, getUnreadCount(company.Manager))
}
