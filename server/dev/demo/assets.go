package demo

func (s *seeder) seedAssets() {}
