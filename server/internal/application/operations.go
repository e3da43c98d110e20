package application

import (
	"shiftyard/server/internal/asset"
	"shiftyard/server/internal/attendance"
	"shiftyard/server/internal/auth"
	"shiftyard/server/internal/company"
	"shiftyard/server/internal/correction"
	"shiftyard/server/internal/customer"
	"shiftyard/server/internal/feature"
	"shiftyard/server/internal/gamification"
	"shiftyard/server/internal/health"
	"shiftyard/server/internal/home"
	"shiftyard/server/internal/importer"
	"shiftyard/server/internal/inventory"
	"shiftyard/server/internal/invite"
	"shiftyard/server/internal/leave"
	"shiftyard/server/internal/member"
	"shiftyard/server/internal/notification"
	"shiftyard/server/internal/payrate"
	"shiftyard/server/internal/privacy"
	"shiftyard/server/internal/project"
	"shiftyard/server/internal/report"
	"shiftyard/server/internal/schedule"
	"shiftyard/server/internal/site"
)

// Every feature names its type Handler. These aliases give the embedded fields distinct names.
type (
	assetHandler        = asset.Handler
	attendanceHandler   = attendance.Handler
	authHandler         = auth.Handler
	companyHandler      = company.Handler
	correctionHandler   = correction.Handler
	customerHandler     = customer.Handler
	gamificationHandler = gamification.Handler
	healthHandler       = health.Handler
	homeHandler         = home.Handler
	importerHandler     = importer.Handler
	inventoryHandler    = inventory.Handler
	inviteHandler       = invite.Handler
	leaveHandler        = leave.Handler
	memberHandler       = member.Handler
	notificationHandler = notification.Handler
	payrateHandler      = payrate.Handler
	privacyHandler      = privacy.Handler
	projectHandler      = project.Handler
	reportHandler       = report.Handler
	scheduleHandler     = schedule.Handler
	siteHandler         = site.Handler
)

// operations implements api.StrictServerInterface, so a missing operation fails to compile.
type operations struct {
	*assetHandler
	*attendanceHandler
	*authHandler
	*companyHandler
	*correctionHandler
	*customerHandler
	*gamificationHandler
	*healthHandler
	*homeHandler
	*importerHandler
	*inventoryHandler
	*inviteHandler
	*leaveHandler
	*memberHandler
	*notificationHandler
	*payrateHandler
	*privacyHandler
	*projectHandler
	*reportHandler
	*scheduleHandler
	*siteHandler
}

func newOperations(dependencies feature.Dependencies) *operations {
	all := &operations{
		assetHandler:        asset.NewHandler(dependencies),
		attendanceHandler:   attendance.NewHandler(dependencies),
		authHandler:         auth.NewHandler(dependencies),
		companyHandler:      company.NewHandler(dependencies),
		correctionHandler:   correction.NewHandler(dependencies),
		customerHandler:     customer.NewHandler(dependencies),
		gamificationHandler: gamification.NewHandler(dependencies),
		healthHandler:       health.NewHandler(dependencies),
		importerHandler:     importer.NewHandler(dependencies),
		inventoryHandler:    inventory.NewHandler(dependencies),
		inviteHandler:       invite.NewHandler(dependencies),
		leaveHandler:        leave.NewHandler(dependencies),
		memberHandler:       member.NewHandler(dependencies),
		notificationHandler: notification.NewHandler(dependencies),
		payrateHandler:      payrate.NewHandler(dependencies),
		privacyHandler:      privacy.NewHandler(dependencies),
		projectHandler:      project.NewHandler(dependencies),
		reportHandler:       report.NewHandler(dependencies),
		scheduleHandler:     schedule.NewHandler(dependencies),
		siteHandler:         site.NewHandler(dependencies),
	}
	all.homeHandler = home.NewHandler(dependencies, home.Sources{
		Attendance:    all.attendanceHandler,
		Corrections:   all.correctionHandler,
		Projects:      all.projectHandler,
		Points:        all.gamificationHandler,
		Leave:         all.leaveHandler,
		Assets:        all.assetHandler,
		Schedule:      all.scheduleHandler,
		Inventory:     all.inventoryHandler,
		Notifications: all.notificationHandler,
	})
	return all
}
