package demo

func (s *seeder) seedReports() {}
