package demo

import (
	"net/http"
	"time"

	"shiftyard/server/internal/civil"
)

// leaveRequest is sent sentDayOffset days from today. Elena makes the decision, if any, a day later.
type leaveRequest struct {
	memberKey     string
	leaveType     string
	startDate     civil.Date
	dayCount      int
	sentDayOffset int
	note          string
	decision      string
	reason        string
}

func (s *seeder) seedLeave() {
	s.seedHolidays()
	s.send("dana", s.getTime(-90, 9, 0), http.MethodPatch, "/members/"+NewID("member", "nina").String()+"/leave-allowance", object{"days": 12})

	monday := s.today.StartOfWeek()
	// Sofia is away today whatever the date, and annual leave cannot be a weekend or a holiday alone.
	requests := []leaveRequest{
		{memberKey: "sofia", leaveType: "unpaid", startDate: s.today, dayCount: 2, sentDayOffset: -12, note: "Family visit.", decision: "approve"},
		{memberKey: "marcus", leaveType: "unpaid", startDate: monday.AddDays(-45), dayCount: 1, sentDayOffset: -58, decision: "reject", reason: "Slab pour that day"},
		{memberKey: "marcus", leaveType: "sick", startDate: monday.AddDays(-35), dayCount: 2, sentDayOffset: -34, decision: "approve"},
		{memberKey: "marcus", leaveType: "annual", startDate: monday.AddDays(35), dayCount: 5, sentDayOffset: -20, note: "Half-term with the kids.", decision: "approve"},
		{memberKey: "priya", leaveType: "annual", startDate: monday.AddDays(-42), dayCount: 5, sentDayOffset: -70, decision: "approve"},
		{memberKey: "tom", leaveType: "annual", startDate: monday.AddDays(23), dayCount: 3, sentDayOffset: -15, decision: "approve"},
		{memberKey: "jonas", leaveType: "annual", startDate: monday.AddDays(49), dayCount: 12, sentDayOffset: -25, decision: "approve", reason: "Enjoy the trip."},
		{memberKey: "marcus", leaveType: "annual", startDate: monday.AddDays(9), dayCount: 3, sentDayOffset: -4, note: "Moving house that week."},
		{memberKey: "aisha", leaveType: "annual", startDate: monday.AddDays(21), dayCount: 5, sentDayOffset: -3},
		{memberKey: "liam", leaveType: "unpaid", startDate: monday.AddDays(18), dayCount: 1},
	}
	for _, request := range requests {
		id := NewID("leave_request", request.memberKey+"/"+request.startDate.String())
		s.send(request.memberKey, s.getTime(request.sentDayOffset, 7, 20), http.MethodPost, "/leave-requests", object{
			"id": id, "type": request.leaveType, "note": request.note,
			"startDate": request.startDate, "endDate": request.startDate.AddDays(request.dayCount - 1),
		})
		if request.decision != "" {
			path := "/leave-requests/" + id.String() + "/" + request.decision
			s.send("elena", s.getTime(request.sentDayOffset+1, 9, 15), http.MethodPost, path, object{"reason": request.reason})
		}
	}
}

func (s *seeder) seedHolidays() {
	year := s.today.Year()
	namesByDate := map[civil.Date]string{
		civil.NewDate(year, time.January, 1):               "New Year’s Day",
		civil.NewDate(year, time.May, 7).StartOfWeek():     "Early May bank holiday",
		civil.NewDate(year, time.May, 31).StartOfWeek():    "Spring bank holiday",
		civil.NewDate(year, time.August, 31).StartOfWeek(): "Summer bank holiday",
		civil.NewDate(year, time.December, 25):             "Christmas Day",
		civil.NewDate(year, time.December, 26):             "Boxing Day",
	}
	for date, name := range namesByDate {
		s.send("dana", s.getTime(-110, 9, 0), http.MethodPost, "/holidays", object{"date": date, "name": name})
	}
}
