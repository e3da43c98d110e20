package demo

func (s *seeder) seedSchedule() {}
