package asset_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

// addBooking books the asset from 07:00 to 15:00 on date.
func addBooking(company *apitest.Company, booked api.Asset, date string) {
	body := apitest.JSON{"assetId": booked.ID, "start": apitest.ParseTime(date + " 07:00"), "end": apitest.ParseTime(date + " 15:00")}
	company.Manager.Post("/assignments", body).RequireStatus(http.StatusCreated)
}

func listBookings(company *apitest.Company) []api.NextAssetBooking {
	return apitest.Decode[api.NextAssetBookingList](company.Employee.Get("/asset-bookings")).Items
}

func TestBookingsOnConsecutiveDaysCountAsOne(t *testing.T) {
	company := newCompany(t)
	truck := createAsset(company, "Truck")
	for _, date := range []string{"2027-03-01", "2027-03-02", "2027-03-04", "2027-03-05"} {
		addBooking(company, truck, date)
	}

	expected := api.NextAssetBooking{AssetID: truck.ID, Start: apitest.ParseTime("2027-03-01 07:00"), End: apitest.ParseTime("2027-03-02 15:00")}
	assert.Equal(t, []api.NextAssetBooking{expected}, listBookings(company))
}

func TestPastAndDistantBookingsAreLeftOut(t *testing.T) {
	company := newCompany(t)
	truck := createAsset(company, "Truck")
	addBooking(company, truck, "2027-02-28")
	addBooking(company, truck, "2027-03-08")

	assert.Empty(t, listBookings(company))
}

func TestBookingsAreHiddenWhileResourcesIsOff(t *testing.T) {
	company := newCompany(t)
	addBooking(company, createAsset(company, "Truck"), "2027-03-01")

	company.DisableModules(api.ModuleResources)

	assert.Empty(t, listBookings(company))
}
