package demo

import "net/http"

func (s *seeder) seedAssets() {
	assets := []struct {
		key, name, tag, kind, status string
		serviceDayOffset             int
	}{
		{"tipper", "Tipper truck", "NG21 TPR", "vehicle", "maintenance", -3},
		{"digger", "Mini digger", "EQ-014", "equipment", "in_use", 3},
		{"van2", "Van 2", "NG23 VNB", "vehicle", "in_use", 60},
		{"mixer", "Concrete mixer", "EQ-007", "equipment", "available", 85},
		{"generator", "Generator", "EQ-021", "equipment", "available", 127},
	}
	for _, asset := range assets {
		id, serviceDue := NewID("asset", asset.key), s.today.AddDays(asset.serviceDayOffset)
		s.send("elena", s.getTime(-100, 10, 0), http.MethodPost, "/assets", object{
			"id": id, "name": asset.name, "tag": asset.tag, "kind": asset.kind, "status": asset.status, "serviceDue": serviceDue,
		})
		s.send("elena", s.getTime(-30, 10, 0), http.MethodPatch, "/assets/"+id.String(), object{"lastServicedOn": serviceDue.AddDays(-182)})
	}
}
