package leave

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/optional"
)

// HolidayEntity names a holiday in the audit log and in live updates.
const HolidayEntity = "holiday"

// Holiday is a date that costs nobody in the company a day of leave.
type Holiday struct {
	edit.Record
	Date civil.Date
	Name string
}

func (h Holiday) toAPI() api.Holiday {
	return api.Holiday{ID: h.ID, Date: h.Date, Name: h.Name, UpdatedAt: h.UpdatedAt}
}

func loadHolidayDates(tx *gorm.DB, from, to civil.Date) (dateSet, error) {
	var holidays []Holiday
	if err := tx.Select("date").Where("date BETWEEN ? AND ?", from, to).Find(&holidays).Error; err != nil {
		return nil, fmt.Errorf("list holidays from %s to %s: %w", from, to, err)
	}
	dates := make(dateSet, len(holidays))
	for _, holiday := range holidays {
		dates[holiday.Date] = true
	}
	return dates, nil
}

func createHoliday(tx *gorm.DB, input api.HolidayCreate) (Holiday, error) {
	holiday := Holiday{Record: edit.NewRecord(tx, input.ID), Date: input.Date, Name: strings.TrimSpace(input.Name)}
	if err := lockHolidays(tx); err != nil {
		return holiday, err
	}
	if replay, err := edit.FindReplay[Holiday](tx, input.ID); replay != nil || err != nil {
		return optional.GetOrDefault(replay, holiday), err
	}
	if err := edit.RefuseDeleted(tx, "holidays", input.ID); err != nil {
		return holiday, err
	}
	err := tx.Create(&holiday).Error
	if database.ViolatesConstraint(err, "holidays_company_id_date_key") {
		return holiday, apperror.NewInvalidField("date", "This date is already a holiday.")
	}
	if err != nil {
		return holiday, fmt.Errorf("create holiday %s: %w", holiday.Date, err)
	}
	if err := audit.Record(tx, audit.ActionCreate, HolidayEntity, holiday.ID); err != nil {
		return holiday, err
	}
	return holiday, recountRequests(tx, holiday.Date)
}

func deleteHoliday(tx *gorm.DB, id uuid.UUID) error {
	if err := lockHolidays(tx); err != nil {
		return err
	}
	holiday, err := database.FindByID[Holiday](tx, id)
	if err != nil {
		return fmt.Errorf("load holiday %s: %w", id, err)
	}
	if err := tx.Where("id = ?", id).Delete(&Holiday{}).Error; err != nil {
		return fmt.Errorf("delete holiday %s: %w", id, err)
	}
	if err := audit.Record(tx, audit.ActionDelete, HolidayEntity, id); err != nil {
		return err
	}
	return recountRequests(tx, holiday.Date)
}

// recountRequests updates Days of the requests that include date, with one statement for each
// resulting number of days.
func recountRequests(tx *gorm.DB, date civil.Date) error {
	var requests []Request
	if err := selectPeriods(tx, date, date).Find(&requests).Error; err != nil {
		return fmt.Errorf("list leave requests on %s: %w", date, err)
	}
	holidays, err := loadHolidayDates(tx, date.AddDays(-maxPeriodDays), date.AddDays(maxPeriodDays))
	if err != nil {
		return err
	}
	idsByDays := map[float64][]uuid.UUID{}
	for _, request := range requests {
		if days := request.countDays(holidays); days != request.Days {
			idsByDays[days] = append(idsByDays[days], request.ID)
		}
	}
	for days, requestIDs := range idsByDays {
		values := map[string]any{"days": days, "updated_at": access.FromTx(tx).Now}
		if err := tx.Model(&Request{}).Where("id IN ?", requestIDs).Updates(values).Error; err != nil {
			return fmt.Errorf("recount leave requests on %s: %w", date, err)
		}
		database.AnnounceChange(tx, RequestEntity)
	}
	return nil
}
