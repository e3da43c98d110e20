package demo

import (
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
)

// The schedule's range, in days from today.
const (
	scheduleFirstDay = -21
	scheduleLastDay  = 14
)

// booking assigns resources to a project on the weekdays from firstDay to lastDay, which count
// from today. startMinute and endMinute count from midnight.
type booking struct {
	resources              []string
	project                string
	firstDay, lastDay      int
	startMinute, endMinute int
}

const (
	shiftStart = 7 * 60
	shiftEnd   = 15*60 + 30
)

var demoShifts = []booking{
	{[]string{"marcus", "tom", "jonas", "ravi", "owen"}, "riverside", scheduleFirstDay, -1, shiftStart, shiftEnd},
	{[]string{"aisha", "sofia", "nina"}, "oakfield", scheduleFirstDay, -1, shiftStart, shiftEnd},
	{[]string{"priya", "liam"}, "milllane", scheduleFirstDay, -1, shiftStart, shiftEnd},

	{[]string{"marcus"}, "riverside", 0, 0, shiftStart, 12 * 60},
	{[]string{"marcus"}, "oakfield", 0, 0, 13 * 60, 16 * 60},
	{[]string{"priya"}, "milllane", 0, 0, shiftStart, 11 * 60},
	{[]string{"priya"}, "milllane", 0, 0, 12 * 60, shiftEnd},
	{[]string{"tom"}, "riverside", 0, 0, shiftStart, 11 * 60},
	{[]string{"tom"}, "milllane", 0, 0, 12 * 60, shiftEnd},

	{[]string{"jonas", "ravi"}, "riverside", 0, scheduleLastDay, shiftStart, shiftEnd},
	{[]string{"aisha"}, "oakfield", 0, scheduleLastDay, shiftStart, shiftEnd},
	{[]string{"liam"}, "milllane", 0, scheduleLastDay, shiftStart, shiftEnd},
	{[]string{"marcus", "owen"}, "riverside", 1, scheduleLastDay, shiftStart, shiftEnd},
	{[]string{"nina"}, "oakfield", 1, scheduleLastDay, shiftStart, shiftEnd},
	{[]string{"priya"}, "milllane", 1, 1, shiftStart, shiftEnd},
	{[]string{"priya", "sofia"}, "oakfield", 2, scheduleLastDay, shiftStart, shiftEnd},
	{[]string{"tom"}, "milllane", 1, 2, shiftStart, shiftEnd},
	{[]string{"tom"}, "riverside", 3, scheduleLastDay, shiftStart, shiftEnd},
}

var demoAssetBookings = []booking{
	{[]string{"digger"}, "riverside", -7, 2, shiftStart, shiftEnd},
	{[]string{"van2"}, "riverside", -7, 1, shiftStart, shiftEnd},
	{[]string{"van2"}, "oakfield", 2, 7, shiftStart, shiftEnd},
	{[]string{"tipper"}, "milllane", 0, 0, 12 * 60, 14 * 60},
}

func (s *seeder) seedSchedule() {
	for _, shift := range demoShifts {
		s.addBooking("member", shift)
	}
	for _, assetBooking := range demoAssetBookings {
		s.addBooking("asset", assetBooking)
	}
}

// addBooking plans entry, whose resources are keys of entity, three days before it starts. A booking
// for today alone also applies at the weekend, so that Home and the Calendar are never empty.
func (s *seeder) addBooking(entity string, entry booking) {
	var resourceIDs []uuid.UUID
	for _, key := range entry.resources {
		resourceIDs = append(resourceIDs, NewID(entity, key))
	}
	body := object{
		entity + "Ids":     resourceIDs,
		"projectId":        NewID("project", entry.project),
		"start":            s.getTime(entry.firstDay, 0, entry.startMinute),
		"end":              s.getTime(entry.firstDay, 0, entry.endMinute),
		"confirmConflicts": true,
	}
	if entry.firstDay != 0 || entry.lastDay != 0 {
		if !s.hasWeekday(entry.firstDay, entry.lastDay) {
			return
		}
		body["repeat"] = object{"weekdays": []int{1, 2, 3, 4, 5}, "until": s.today.AddDays(entry.lastDay)}
	}
	s.send("elena", s.getTime(min(entry.firstDay, 0)-3, 16, 0), http.MethodPost, "/assignment-series", body)
}

// hasWeekday reports whether one of the days from firstDay to lastDay is a Monday to Friday.
func (s *seeder) hasWeekday(firstDay, lastDay int) bool {
	for dayOffset := firstDay; dayOffset <= lastDay; dayOffset++ {
		if !slices.Contains([]time.Weekday{time.Saturday, time.Sunday}, s.today.AddDays(dayOffset).Weekday()) {
			return true
		}
	}
	return false
}
