package asset

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/optional"
)

// batchSize keeps a statement below the 65,535 parameters that PostgreSQL accepts.
const batchSize = 2000

// CreateAssets stores inputs, which the caller has validated against the contract, with one audit
// row for each. tx must come from Store.Write.
func CreateAssets(tx *gorm.DB, inputs []api.AssetCreate) error {
	_, err := insertAssets(tx, inputs)
	return err
}

func insertAssets(tx *gorm.DB, inputs []api.AssetCreate) ([]Asset, error) {
	if len(inputs) == 0 {
		return nil, nil
	}
	assets := make([]Asset, len(inputs))
	assetIDs := make([]uuid.UUID, len(inputs))
	for index, input := range inputs {
		assets[index] = newAsset(tx, input)
		assetIDs[index] = assets[index].ID
	}
	if err := tx.CreateInBatches(assets, batchSize).Error; err != nil {
		return nil, fmt.Errorf("create %d assets: %w", len(assets), err)
	}
	return assets, audit.RecordAll(tx, audit.ActionCreate, Entity, assetIDs)
}

func newAsset(tx *gorm.DB, input api.AssetCreate) Asset {
	asset := Asset{
		Record:     edit.NewRecord(tx, input.ID),
		Name:       strings.TrimSpace(input.Name),
		Tag:        optional.FromNullable(optional.TrimNullableText(input.Tag)),
		Kind:       input.Kind,
		Status:     optional.GetOrDefault(input.Status, api.AssetStatusAvailable),
		ServiceDue: optional.FromNullable(input.ServiceDue),
	}
	asset.SearchText = asset.buildSearchText()
	return asset
}

func createAsset(ctx context.Context, store *database.Store, input api.AssetCreate) (asset Asset, err error) {
	err = store.Write(ctx, func(tx *gorm.DB) error {
		replay, err := edit.FindReplay[Asset](tx, input.ID)
		if err != nil {
			return err
		}
		if replay != nil {
			asset = *replay
			return nil
		}
		assets, err := insertAssets(tx, []api.AssetCreate{input})
		if err != nil {
			return err
		}
		asset = assets[0]
		return nil
	})
	return asset, err
}

func updateAsset(ctx context.Context, store *database.Store, id uuid.UUID, input api.AssetUpdate) (response api.Asset, err error) {
	today := access.FromContext(ctx).Today()
	if servicedOn := optional.FromNullable(input.LastServicedOn); servicedOn != nil && servicedOn.After(today) {
		return response, apperror.NewInvalidField("lastServicedOn", "A service can’t be recorded for a future date.")
	}
	err = store.Write(ctx, func(tx *gorm.DB) error {
		original, err := database.LockByID[Asset](tx, id)
		if err != nil {
			return fmt.Errorf("lock asset %s: %w", id, err)
		}
		asset := original
		merge := edit.NewMerge(tx, &asset.Record, input.UpdatedAt, input.PreviousValues)
		edit.Set(merge, "name", &asset.Name, optional.TrimText(input.Name))
		edit.SetNullable(merge, "tag", &asset.Tag, optional.TrimNullableText(input.Tag))
		edit.Set(merge, "kind", &asset.Kind, input.Kind)
		edit.Set(merge, "status", &asset.Status, input.Status)
		edit.SetNullable(merge, "serviceDue", &asset.ServiceDue, input.ServiceDue)
		edit.SetNullable(merge, "lastServicedOn", &asset.LastServicedOn, input.LastServicedOn)
		if merge.HasLost() {
			return merge.NewConflictError(original.toAPI(today))
		}
		if merge.HasChanges() {
			if err := saveAsset(tx, merge, &asset); err != nil {
				return err
			}
		}
		response = asset.toAPI(today)
		response.OverwroteEdit = merge.OverwroteEdit()
		return nil
	})
	return response, err
}

func saveAsset(tx *gorm.DB, merge *edit.Merge, asset *Asset) error {
	asset.SearchText = asset.buildSearchText()
	if merge.HasChanged("serviceDue") {
		asset.NotifiedServiceState = nil
	}
	if err := merge.Save(tx, asset); err != nil {
		return err
	}
	return audit.Record(tx, audit.ActionUpdate, Entity, asset.ID)
}
