package importer

import (
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/asset"
	"shiftyard/server/internal/optional"
)

var assetTarget = target[api.AssetCreate]{
	entity: asset.Entity, module: api.ModuleAssets, tableName: "assets", codeColumn: "tag",
	fields: assetFields, readRow: readAsset,
	createRecords: func(tx *gorm.DB, inputs []api.AssetCreate) (string, error) {
		return "", asset.CreateAssets(tx, inputs)
	},
}

var (
	assetKindChoices = []choice[api.AssetKind]{
		{api.AssetKindVehicle, "Vehicle", []string{"vehicle", "car", "van", "truck", "lorry", "pickup", "trailer", "fleet", "fahrzeug"}},
		{api.AssetKindEquipment, "Equipment", []string{"equipment", "tool", "machine", "machinery", "plant", "excavator", "generator", "werkzeug", "maschine"}},
		{api.AssetKindOther, "Other", nil},
	}
	// The order matters: Snipe-IT writes "Ready to Deploy (deployed)" for an asset that is in use.
	assetStatusChoices = []choice[api.AssetStatus]{
		{api.AssetStatusRetired, "Retired", []string{"retired", "archived", "sold", "scrapped", "disposed", "lost", "stolen", "inactive"}},
		{api.AssetStatusMaintenance, "Maintenance", []string{"maintenance", "repair", "broken", "diagnostic", "pending", "undeployable", "outofservice"}},
		{api.AssetStatusInUse, "In use", []string{"inuse", "deployed", "checkedout", "assigned", "onsite"}},
		{api.AssetStatusAvailable, "Available", []string{"available", "ready", "deployable", "active", "instock", "free"}},
	}
)

func readAsset(reader *rowReader) (api.AssetCreate, identity) {
	name := reader.readText("name")
	if name == "" {
		name = reader.readText("model")
	}
	input := api.AssetCreate{
		Name:       name,
		Tag:        nullable.NewNullableWithValue(reader.readCode("tag")),
		Kind:       readChoice(reader, "kind", assetKindChoices),
		Status:     new(readChoice(reader, "status", assetStatusChoices)),
		ServiceDue: optional.ToNullable(reader.readDate("serviceDue")),
	}
	reader.validate(input)
	return input, identity{Name: input.Name, Code: input.Tag.MustGet()}
}
