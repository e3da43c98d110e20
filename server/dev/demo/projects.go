package demo

func (s *seeder) seedProjects() {}
