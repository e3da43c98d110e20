package demo

func (s *seeder) seedAttendance() {}
