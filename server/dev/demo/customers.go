package demo

import "net/http"

func (s *seeder) seedCustomers() {
	createdAt := s.getTime(-100, 10, 0)
	for _, customer := range []struct{ key, name, stage, phone, email, address string }{
		{"ashby", "Ashby Dental", "lead", "020 7946 0112", "reception@ashbydental.example", ""},
		{"brandt", "Brandt Logistics", "active", "0161 496 0274", "estates@brandtlogistics.example", "Unit 4, Mill Lane, Stockport"},
		{"copperfield", "Copperfield Foods", "prospect", "0113 496 0530", "facilities@copperfield.example", ""},
		{"elmcourt", "Elm Court Residents", "active", "07700 900418", "", "Elm Court, Church Road, Richmond"},
		{"greenway", "Greenway Hotels", "lead", "", "projects@greenwayhotels.example", ""},
		{"harbour", "Harbour Homes", "active", "020 7946 0321", "office@harbourhomes.example", ""},
		{"kestrel", "Kestrel Motors", "lost", "0121 496 0867", "info@kestrelmotors.example", ""},
		{"oakfield", "Oakfield Academy Trust", "active", "020 7946 0745", "bursar@oakfieldtrust.example", "12 Oakfield Road, Croydon"},
	} {
		s.send("elena", createdAt, http.MethodPost, "/customers", object{
			"id": NewID("customer", customer.key), "name": customer.name, "stage": customer.stage,
			"phone": customer.phone, "email": customer.email, "address": customer.address,
		})
	}
	for _, contact := range []struct{ customerKey, name, jobTitle, phone, email string }{
		{"harbour", "Grace Lindqvist", "Development manager", "07700 900231", "grace@harbourhomes.example"},
		{"brandt", "Jürgen Brandt", "Owner", "07700 900652", ""},
		{"brandt", "Maya Collins", "Warehouse supervisor", "07700 900117", "maya@brandtlogistics.example"},
		{"oakfield", "Helen Marsh", "Bursar", "", "h.marsh@oakfieldtrust.example"},
	} {
		s.send("elena", createdAt, http.MethodPost, "/contacts", object{
			"customerId": NewID("customer", contact.customerKey), "name": contact.name, "jobTitle": contact.jobTitle,
			"phone": contact.phone, "email": contact.email,
		})
	}
	for _, interaction := range []struct {
		dayOffset, hour, minute            int
		customerKey, memberKey, kind, text string
	}{
		{-40, 15, 20, "kestrel", "dana", "note", "They chose a cheaper bid for the showroom."},
		{-31, 11, 0, "harbour", "dana", "meeting", "Signed the contract for Quayside."},
		{-24, 12, 10, "elmcourt", "elena", "note", "Residents want a week’s notice before scaffolding goes up."},
		{-7, 8, 5, "harbour", "elena", "note", "No deliveries before 08:00."},
		{-6, 14, 0, "oakfield", "elena", "meeting", "Noisy work only after 15:30, when the pupils have left."},
		{-5, 10, 30, "copperfield", "dana", "meeting", "Measured the cold store. They expect a quote in two weeks."},
		{-4, 13, 0, "harbour", "dana", "meeting", "Walked the Quayside plot together."},
		{-3, 16, 40, "brandt", "elena", "call", "Told them that the loading dock is running late."},
		{0, 8, 50, "ashby", "dana", "call", "They want a price for two more treatment rooms."},
		{0, 9, 15, "harbour", "elena", "call", "Agreed the slab pour for Thursday."},
	} {
		s.send(interaction.memberKey, s.getTime(interaction.dayOffset, interaction.hour, interaction.minute), http.MethodPost, "/interactions", object{
			"customerId": NewID("customer", interaction.customerKey), "kind": interaction.kind, "text": interaction.text,
		})
	}
}
