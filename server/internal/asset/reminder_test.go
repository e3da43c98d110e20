package asset_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/asset"
)

func runReminderJobAt(company *apitest.Company, now string) {
	company.Server.SetTime(apitest.ParseTime(now))
	company.Server.RunJob(asset.ServiceReminderJob)
}

func countReminders(company *apitest.Company, title string) int {
	return company.Server.CountRows("notifications WHERE member_id = ? AND title = ?", company.Manager.MemberID, title)
}

func TestManagersAreRemindedOnceWhenServiceIsDue(t *testing.T) {
	company := newCompany(t)
	createAsset(company, "Truck", apitest.JSON{"serviceDue": "2027-03-09"})

	runReminderJobAt(company, "2027-03-01 23:50")
	assert.Zero(t, company.Server.CountRows("notifications"))
	runReminderJobAt(company, "2027-03-02 00:10")
	runReminderJobAt(company, "2027-03-09 12:00")

	assert.Equal(t, 1, countReminders(company, "Service due: Truck"))
	assert.Equal(t, 2, company.Server.CountRows("notifications"), "the manager's and the admin's")
}

func TestManagersAreRemindedOnceMoreWhenServiceIsOverdue(t *testing.T) {
	company := newCompany(t)
	createAsset(company, "Truck", apitest.JSON{"serviceDue": "2027-03-02"})
	runReminderJobAt(company, "2027-03-01 08:00")

	runReminderJobAt(company, "2027-03-03 08:00")
	runReminderJobAt(company, "2027-03-04 08:00")

	assert.Equal(t, 1, countReminders(company, "Service overdue: Truck"))
}

func TestNextServiceDateGetsItsOwnReminder(t *testing.T) {
	company := newCompany(t)
	truck := createAsset(company, "Truck", apitest.JSON{"serviceDue": "2027-03-02"})
	runReminderJobAt(company, "2027-03-01 08:00")
	company.Manager.Patch(getPath(truck), apitest.JSON{"serviceDue": "2027-06-01"}).RequireStatus(http.StatusOK)

	runReminderJobAt(company, "2027-05-28 08:00")

	assert.Equal(t, 2, countReminders(company, "Service due: Truck"))
}

func TestManyDueAssetsGiveOneSummary(t *testing.T) {
	company := newCompany(t)
	for _, name := range []string{"A", "B", "C", "D"} {
		createAsset(company, name, apitest.JSON{"serviceDue": "2027-03-02"})
	}

	runReminderJobAt(company, "2027-03-01 08:00")

	assert.Equal(t, 1, countReminders(company, "4 assets need a service"))
	assert.Equal(t, 1, company.Server.CountRows("notifications WHERE member_id = ?", company.Manager.MemberID))
}

func TestRetiredAssetGetsNoReminder(t *testing.T) {
	company := newCompany(t)
	createAsset(company, "Truck", apitest.JSON{"serviceDue": "2027-03-02", "status": "retired"})

	runReminderJobAt(company, "2027-03-01 08:00")

	assert.Zero(t, company.Server.CountRows("notifications"))
}

func TestNoReminderIsSentWhileAssetsIsOff(t *testing.T) {
	company := newCompany(t)
	createAsset(company, "Truck", apitest.JSON{"serviceDue": "2027-03-02"})
	company.DisableModules(api.ModuleAssets)

	runReminderJobAt(company, "2027-03-01 08:00")

	assert.Zero(t, company.Server.CountRows("notifications"))
}
