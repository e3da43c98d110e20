package demo

import "net/http"

const materialAgeDays = 45

func (s *seeder) seedInventory() {
	openedAt := s.getTime(-materialAgeDays, 8, 0)
	for _, material := range []struct{ key, name, unit, quantity, minQuantity, unitCost, barcode string }{
		{"cement", "Cement 25 kg", "bags", "60", "20", "6.20", "2000000000015"},
		{"rebar", "Rebar 12 mm", "bars", "150", "40", "9.80", "2000000000022"},
		{"plywood", "Plywood 18 mm", "sheets", "90", "60", "31.50", "2000000000039"},
		{"blocks", "Concrete blocks", "pcs", "1600", "400", "1.65", ""},
		{"membrane", "Roof membrane", "rolls", "36", "8", "92", "2000000000046"},
		{"sand", "Sharp sand", "t", "12", "3", "53.50", ""},
	} {
		s.send("elena", openedAt, http.MethodPost, "/materials", object{
			"id": NewID("material", material.key), "name": material.name, "unit": material.unit, "barcode": material.barcode,
			"quantity": material.quantity, "minQuantity": material.minQuantity, "unitCost": material.unitCost,
		})
	}
	s.send("elena", s.getTime(-14, 9, 0), http.MethodPatch, "/materials/"+NewID("material", "cement").String(), object{"unitCost": "6.50"})
	s.seedStockMovements()

	s.send("elena", s.getTime(-2, 15, 10), http.MethodPost, "/stock-counts", object{
		"materialId": NewID("material", "plywood"), "countedQuantity": "64",
	})
	correctedPath := "/stock-movements/" + NewID("stock_movement", "mistyped").String()
	s.send("marcus", s.getTime(-2, 11, 5), http.MethodPost, "/stock-movements", object{
		"id": NewID("stock_movement", "mistyped"), "materialId": NewID("material", "blocks"), "kind": "used", "qty": "600",
		"projectId": NewID("project", "riverside"),
	})
	s.send("marcus", s.getTime(-2, 11, 7), http.MethodPatch, correctedPath, object{"qty": "60"})
}

func (s *seeder) seedStockMovements() {
	for _, movement := range []struct {
		dayOffset, hour, minute                            int
		memberKey, materialKey, kind, quantity, projectKey string
	}{
		{-24, 9, 40, "tom", "blocks", "used", "480", "milllane"},
		{-21, 10, 15, "marcus", "cement", "used", "30", "riverside"},
		{-18, 8, 20, "jonas", "rebar", "used", "60", "riverside"},
		{-16, 13, 5, "liam", "sand", "used", "2.5", "milllane"},
		{-13, 7, 45, "elena", "cement", "in", "40", ""},
		{-11, 7, 50, "elena", "blocks", "in", "500", ""},
		{-10, 11, 30, "aisha", "membrane", "used", "8", "oakfield"},
		{-9, 9, 10, "priya", "plywood", "used", "16", "riverside"},
		{-8, 14, 25, "tom", "cement", "used", "22", "milllane"},
		{-7, 10, 0, "marcus", "blocks", "used", "320", "riverside"},
		{-6, 15, 0, "elena", "cement", "out", "4", ""},
		{-5, 8, 35, "aisha", "plywood", "used", "8", "oakfield"},
		{-4, 12, 45, "liam", "sand", "used", "2", "riverside"},
		{-3, 9, 20, "aisha", "membrane", "used", "6", "oakfield"},
		{-1, 13, 50, "jonas", "rebar", "used", "50", "riverside"},
		{0, 8, 30, "marcus", "cement", "used", "26", "riverside"},
	} {
		body := object{"materialId": NewID("material", movement.materialKey), "kind": movement.kind, "qty": movement.quantity}
		if movement.projectKey != "" {
			body["projectId"] = NewID("project", movement.projectKey)
		}
		s.send(movement.memberKey, s.getTime(movement.dayOffset, movement.hour, movement.minute), http.MethodPost, "/stock-movements", body)
	}
}
