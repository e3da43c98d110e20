package demo

func (s *seeder) seedInventory() {}
