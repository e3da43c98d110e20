package demo

func (s *seeder) seedCustomers() {}
