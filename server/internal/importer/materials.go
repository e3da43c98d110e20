package importer

import (
	"fmt"

	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/inventory"
	"shiftyard/server/internal/optional"
)

var materialTarget = target[api.MaterialCreate]{
	entity: inventory.MaterialEntity, module: api.ModuleInventory, tableName: "materials", codeColumn: "barcode",
	fields: materialFields, readRow: readMaterial, createRecords: createMaterials,
}

func readMaterial(reader *rowReader) (api.MaterialCreate, identity) {
	material := api.MaterialCreate{
		Name:        reader.readText("name"),
		Quantity:    reader.readNumber("quantity"),
		Unit:        reader.readText("unit"),
		MinQuantity: reader.readNumber("minQuantity"),
		UnitCost:    reader.readNumber("unitCost"),
		Barcode:     nullable.NewNullableWithValue(reader.readCode("barcode")),
	}
	reader.validate(material)
	return material, identity{Name: material.Name, Code: material.Barcode.MustGet()}
}

func createMaterials(tx *gorm.DB, materials []api.MaterialCreate) (warning string, err error) {
	inputs := make([]inventory.MaterialInput, len(materials))
	lowStockCount := 0
	for index, material := range materials {
		inputs[index] = inventory.MaterialInput{
			Name:        material.Name,
			Unit:        material.Unit,
			Barcode:     optional.FromNullable(material.Barcode),
			Quantity:    material.Quantity.ToDecimal(),
			MinQuantity: material.MinQuantity.ToDecimal(),
			UnitCost:    material.UnitCost.ToDecimal(),
		}
		if inputs[index].Quantity.LessThanOrEqual(inputs[index].MinQuantity) {
			lowStockCount++
		}
	}
	if lowStockCount > 0 {
		warning = fmt.Sprintf("Low on stock: %d.", lowStockCount)
	}
	return warning, inventory.CreateMaterials(tx, inputs)
}
