package importer

import (
	"cmp"
	"strings"

	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/customer"
)

var customerTarget = target[customer.Input]{
	entity: customer.Entity, module: api.ModuleCrm, tableName: "customers", codeColumn: "email",
	fields: customerFields, readRow: readCustomer,
	createRecords: func(tx *gorm.DB, inputs []customer.Input) (string, error) {
		return "", customer.CreateCustomers(tx, inputs)
	},
}

var stageChoices = []choice[api.CustomerStage]{
	{api.CustomerStageLost, "Lost", []string{"lost", "inactive", "former", "churned"}},
	{api.CustomerStageLead, "Lead", []string{"lead", "new", "enquiry"}},
	{api.CustomerStageProspect, "Prospect", []string{"prospect", "qualified", "proposition", "proposal", "quoted", "opportunity"}},
	{api.CustomerStageActive, "Active", []string{"active", "won", "customer", "client", "current"}},
}

// readCustomer makes the person of a row a contact if the row also names a firm. An address book
// entry without any name is named by its e-mail address or phone number.
func readCustomer(reader *rowReader) (customer.Input, identity) {
	name := reader.readText("name")
	personName := joinTexts(" ", reader.readText("firstName"), reader.readText("lastName"))
	email, phone, mobile := reader.readText("email"), reader.readCode("phone"), reader.readCode("mobile")
	address := joinTexts(", ", reader.readText("address"), joinTexts(" ", reader.readText("city"), reader.readText("postcode")))
	input := customer.Input{Customer: api.CustomerCreate{
		Name:    cmp.Or(name, personName, email, phone, mobile),
		Email:   nullable.NewNullableWithValue(email),
		Phone:   nullable.NewNullableWithValue(cmp.Or(phone, mobile)),
		Address: nullable.NewNullableWithValue(address),
		Stage:   new(readChoice(reader, "stage", stageChoices)),
	}}
	if name == "" && personName == "" {
		reader.addPreview("name", "the e-mail address or phone number", true)
	}
	reader.validate(input.Customer)
	// A customer has one phone number, so a second one is kept with a contact.
	hasOwnName := personName != "" && !strings.EqualFold(personName, input.Customer.Name)
	if hasOwnName || phone != "" && mobile != "" {
		input.Contact = &api.ContactCreate{
			Name:  cmp.Or(personName, input.Customer.Name),
			Email: input.Customer.Email,
			Phone: nullable.NewNullableWithValue(cmp.Or(mobile, phone)),
		}
		reader.validate(api.ContactUpdate{Name: &input.Contact.Name, Phone: input.Contact.Phone})
	}
	return input, identity{Name: input.Customer.Name, Code: email}
}
