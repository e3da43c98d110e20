package demo

func (s *seeder) seedLeave() {}
