package notification_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"shiftyard/server/api"
	"shiftyard/server/dev/standin"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/notification"
)

func TestNotificationIsDeliveredOnceWithItsSubjectsName(t *testing.T) {
	company := newCompany(t)
	content := notification.Content{Title: "Leave request", Body: "{member} asked for 3 days.", SubjectMemberID: &company.Employee.MemberID}
	notify(t, company, content, company.Admin, company.Manager)

	for range 2 {
		company.Server.RunJob(notification.JobName)
		company.Server.AdvanceTime(time.Hour)
	}

	expected := standin.PushMessage{
		MemberIDs: []uuid.UUID{company.Admin.MemberID, company.Manager.MemberID}, Title: "Leave request", Body: "Test Employee asked for 3 days.",
	}
	assert.Equal(t, []standin.PushMessage{expected}, company.Server.PushRecorder.ListMessages())
}

func TestFailedDeliveryIsRetriedAfterAMinute(t *testing.T) {
	company := newCompany(t)
	server := company.Server
	notify(t, company, notification.Content{Title: "Low stock"}, company.Manager)
	server.PushRecorder.SetFailure(assert.AnError)
	require.ErrorIs(t, server.Jobs.Execute(t.Context(), notification.JobName), assert.AnError)
	server.PushRecorder.SetFailure(nil)

	server.RunJob(notification.JobName)
	assert.Empty(t, server.PushRecorder.ListMessages())

	server.AdvanceTime(time.Minute)
	server.RunJob(notification.JobName)
	assert.Len(t, server.PushRecorder.ListMessages(), 1)
}

func TestTwoReplicasDeliverEachNotificationOnce(t *testing.T) {
	company := newCompany(t)
	for index := range 20 {
		notify(t, company, notification.Content{Title: fmt.Sprint("Task ", index)}, company.Employee)
	}

	var group errgroup.Group
	for _, replica := range []*apitest.Server{company.Server, company.Server.NewReplica()} {
		group.Go(func() error { return replica.Jobs.Execute(t.Context(), notification.JobName) })
	}

	require.NoError(t, group.Wait())
	assert.Len(t, company.Server.PushRecorder.ListMessages(), 20)
}

func TestObsoleteNotificationRaisesNoAlert(t *testing.T) {
	t.Parallel()
	for name, makeObsolete := range map[string]func(*apitest.Company){
		"module is off":    func(company *apitest.Company) { company.DisableModules(api.ModuleLeave) },
		"older than a day": func(company *apitest.Company) { company.Server.AdvanceTime(25 * time.Hour) },
		"member is deactivated": func(company *apitest.Company) {
			company.Server.Exec("UPDATE members SET active = false WHERE id = ?", company.Employee.MemberID)
		},
		"already read": func(company *apitest.Company) {
			company.Employee.Post("/notifications/read-all", apitest.JSON{}).RequireStatus(http.StatusNoContent)
		},
	} {
		t.Run(name, func(t *testing.T) {
			company := newCompany(t)
			notify(t, company, notification.Content{Title: "Leave approved", Module: new(api.ModuleLeave)}, company.Employee)
			makeObsolete(company)

			company.Server.RunJob(notification.JobName)

			assert.Empty(t, company.Server.PushRecorder.ListMessages())
			assert.Equal(t, 1, company.Server.CountRows("notifications"))
		})
	}
}
