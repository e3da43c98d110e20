// Package asset manages vehicles and equipment.
package asset

import (
	"shiftyard/server/api"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/optional"
	"shiftyard/server/internal/search"
)

// Entity names an asset in the audit log and in live updates.
const Entity = "asset"

// serviceNoticeDays is how many days before ServiceDue an asset is flagged as due.
const serviceNoticeDays = 7

// Asset is a vehicle, a piece of equipment or another resource that can be booked.
type Asset struct {
	edit.Record
	Name           string
	Tag            *string
	Kind           api.AssetKind
	Status         api.AssetStatus
	ServiceDue     *civil.Date
	LastServicedOn *civil.Date
	// NotifiedServiceState is what managers were last told about the current ServiceDue.
	NotifiedServiceState *api.AssetServiceState
	SearchText           string
}

func (a Asset) getServiceState(today civil.Date) api.AssetServiceState {
	switch {
	case a.ServiceDue == nil || a.Status == api.AssetStatusRetired:
		return api.AssetServiceStateOk
	case a.ServiceDue.Before(today):
		return api.AssetServiceStateOverdue
	case a.ServiceDue.DaysSince(today) <= serviceNoticeDays:
		return api.AssetServiceStateDue
	default:
		return api.AssetServiceStateOk
	}
}

func (a Asset) buildSearchText() string {
	return search.Normalize(a.Name, optional.GetOrDefault(a.Tag, ""))
}

func (a Asset) toAPI(today civil.Date) api.Asset {
	return api.Asset{
		ID:             a.ID,
		Name:           a.Name,
		Tag:            optional.ToNullable(a.Tag),
		Kind:           a.Kind,
		Status:         a.Status,
		ServiceDue:     optional.ToNullable(a.ServiceDue),
		LastServicedOn: optional.ToNullable(a.LastServicedOn),
		ServiceState:   a.getServiceState(today),
		UpdatedAt:      a.UpdatedAt,
	}
}
