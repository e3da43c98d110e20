package importer

type valueType int

const (
	textValue valueType = iota
	numberValue
	dateValue
)

// field is a value that an import reads from one column.
type field struct {
	// name is the key in columnMapping and, where the record has it, the name in its API schema.
	name      string
	label     string
	valueType valueType
	// providesName marks the fields of which at least one needs a column.
	providesName bool
	// defaultValue is read in place of an empty cell.
	defaultValue string
	// headers holds the comma-separated synonyms, best first. Case, accents, spaces and
	// punctuation do not matter.
	headers string
}

// The synonyms cover Google and Outlook contacts, Snipe-IT, Odoo, Shiftyard's own exports, and
// the usual German, French and Spanish words.
var (
	customerFields = []field{
		{name: "name", label: "Name", providesName: true, headers: `customer name, customer, client name, client, name, display name,
			complete name, company name, company, organization name, organisation name, organization 1 name, organization,
			organisation, business name, account name, full name, kunde, kundenname, firma, nom, société, nombre, cliente, empresa`},
		{name: "firstName", label: "Contact or first name", providesName: true, headers: `contact person, contact name, contact,
			first name, given name, forename, ansprechpartner, vorname, prénom`},
		{name: "lastName", label: "Last name", providesName: true, headers: `last name, family name, surname, nachname, apellidos`},
		{name: "email", label: "E-mail", headers: `email, email address, email 1 value, primary email, work email, business email,
			contact email, mail, email adresse, courriel, correo`},
		{name: "phone", label: "Phone", headers: `phone, phone number, phone no, telephone, telephone number, tel, phone 1 value,
			business phone, work phone, company main phone, primary phone, home phone, contact number, telefon, teléfono`},
		{name: "mobile", label: "Mobile", headers: `mobile, mobile phone, mobile number, cell, cell phone, phone 2 value, handy, mobil, móvil`},
		{name: "address", label: "Address", headers: `address, street, street address, address line 1, address 1 street, address 1,
			business street, billing address, home street, adresse, anschrift, straße, dirección`},
		{name: "city", label: "Town or city", headers: `city, town, address 1 city, business city, home city, ort, stadt, ville, ciudad`},
		{name: "postcode", label: "Postcode", headers: `postcode, postal code, zip, zip code, address 1 postal code,
			business postal code, home postal code, plz, code postal, código postal`},
		{name: "stage", label: "Stage", defaultValue: "Lead", headers: `stage, deal stage, customer stage, customer status, status`},
	}
	materialFields = []field{
		{name: "name", label: "Name", providesName: true, headers: `name, material, material name, item name, product name, product,
			display name, item, article, description, bezeichnung, artikel, désignation, nom, nombre`},
		{name: "quantity", label: "Quantity", valueType: numberValue, defaultValue: "0", headers: `remaining, quantity on hand,
			qty available, qty on hand, on hand, in stock, quantity, qty, stock, opening quantity, menge, bestand, quantité, cantidad`},
		{name: "unit", label: "Unit", defaultValue: "pcs", headers: `unit, unit of measure, uom, uom id, einheit, unité, unidad`},
		{name: "minQuantity", label: "Minimum", valueType: numberValue, defaultValue: "0", headers: `min quantity, minimum quantity,
			minimum, min, min qty, min amt, minimum stock, min stock, reorder level, reorder point, mindestbestand`},
		{name: "unitCost", label: "Unit cost", valueType: numberValue, defaultValue: "0", headers: `unit cost, cost, cost price,
			purchase cost, purchase price, standard price, unit price, price, einkaufspreis, einzelpreis, preis, coût, prix, precio`},
		{name: "barcode", label: "Barcode", headers: `barcode, ean, upc, gtin, sku, internal reference, default code, item no,
			item number, item code, product code, part number, code, artikelnummer, code barres, código`},
	}
	assetFields = []field{
		{name: "name", label: "Name", providesName: true, headers: `asset name, name, asset, equipment name, item name, display name,
			item, description, bezeichnung, nom, nombre`},
		{name: "model", label: "Model, if no name", providesName: true, headers: `model, model name, make and model, modell, modèle, modelo`},
		{name: "tag", label: "Asset tag", headers: `asset tag, tag, asset id, asset number, asset no, license plate, licence plate,
			number plate, registration, reg, barcode, serial number, serial no, serial, inventarnummer, kennzeichen`},
		{name: "kind", label: "Kind", defaultValue: "Other", headers: `kind, type, asset type, category, equipment category, typ, art, kategorie`},
		{name: "status", label: "Status", defaultValue: "Available", headers: `status, status label, state, zustand`},
		{name: "serviceDue", label: "Service due", valueType: dateValue, headers: `service due, service due date, next service,
			next service date, service date, next maintenance, next preventive maintenance, next audit date, next audit,
			next inspection, due date, nächste wartung`},
	}
)
