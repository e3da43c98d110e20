package demo

import "net/http"

// seedReports leaves Ravi without a pay rate, so that project costs show hours without one.
func (s *seeder) seedReports() {
	hourlyCosts := map[string]string{
		"elena": "38.00", "marcus": "27.50", "priya": "31.00", "tom": "26.00", "jonas": "29.00",
		"aisha": "28.50", "liam": "19.75", "sofia": "27.50", "owen": "24.00", "nina": "25.50",
	}
	for memberKey, hourlyCost := range hourlyCosts {
		s.addPayRate(memberKey, hourlyCost, -365)
	}
	s.addPayRate("marcus", "29.00", -10)
}

func (s *seeder) addPayRate(memberKey, hourlyCost string, dayOffset int) {
	s.send("dana", s.now, http.MethodPost, "/pay-rates", object{
		"memberId": NewID("member", memberKey), "hourlyCost": hourlyCost, "validFrom": s.today.AddDays(dayOffset),
	})
}
