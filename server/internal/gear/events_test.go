package gear_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

const fallDate = "2024-06-15"

func newEventBody(kind, occurredOn string) testkit.JSON {
	return testkit.JSON{"id": uuid.New(), "kind": kind, "occurredOn": occurredOn}
}

func addEvent(client *testkit.Client, item api.GearItem, event testkit.JSON) api.GearItem {
	return testkit.Decode[api.GearItem](client.Post(getItemPath(item)+"/events", event), http.StatusCreated)
}

func deleteEvent(client *testkit.Client, item api.GearItem, event testkit.JSON) api.GearItem {
	return testkit.Decode[api.GearItem](client.Delete(fmt.Sprint(getItemPath(item), "/events/", event["id"])), http.StatusOK)
}

func TestInspectionClearsOnlyAnEarlierFallInEitherArrivalOrder(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	for _, scenario := range []struct {
		inspectedOn                  string
		isFallNamed, needsInspection bool
	}{
		{inspectedOn: "2024-06-16"},
		{inspectedOn: fallDate, isFallNamed: true},
		{inspectedOn: fallDate, needsInspection: true},
		{inspectedOn: "2024-06-14", isFallNamed: true, needsInspection: true},
	} {
		for _, isReversed := range []bool{false, true} {
			fall, inspection := newEventBody("fall", fallDate), newEventBody("inspection_passed", scenario.inspectedOn)
			if scenario.isFallNamed {
				inspection["clearedEventIds"] = []any{fall["id"]}
			}
			events := []testkit.JSON{fall, inspection}
			if isReversed {
				slices.Reverse(events)
			}
			item := lena.CreateGearItem()
			for _, event := range events {
				item = addEvent(lena, item, event)
			}

			assert.Equal(t, scenario.needsInspection, api.GetOrDefault(item.NeedsInspection, false), "%+v, isReversed=%t", scenario, isReversed)
		}
	}
}

func TestFailedInspectionOverridesAnEditOfTheCondition(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	item := addEvent(lena, lena.CreateGearItem(), newEventBody("inspection_failed", fallDate))

	lena.Patch(getItemPath(item), testkit.JSON{"condition": "new"}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.GearConditionRetire, listItems(lena)[0].Condition)
}

func TestDeletingAnEventRestoresTheItem(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	item := lena.CreateGearItem(testkit.JSON{"condition": "worn"})
	for _, kind := range []string{"fall", "inspection_failed"} {
		event := newEventBody(kind, fallDate)
		addEvent(lena, item, event)

		assert.Equal(t, item, deleteEvent(lena, item, event), kind)
	}
}

func TestRepeatedEventIsStoredOnce(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	fall := newEventBody("fall", fallDate)
	item := addEvent(lena, lena.CreateGearItem(), fall)

	assert.Equal(t, item, addEvent(lena, item, fall))
}

func TestLateWriteDoesNotReviveDeletedEvent(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	fall := newEventBody("fall", fallDate)
	item := addEvent(lena, lena.CreateGearItem(), fall)
	deleteEvent(lena, item, fall)

	assert.Nil(t, addEvent(lena, item, fall).Events)
}

func TestEventIDOfAnotherItemIsRefused(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	fall := newEventBody("fall", fallDate)
	addEvent(lena, lena.CreateGearItem(), fall)

	lena.Post(getItemPath(lena.CreateGearItem())+"/events", fall).RequireError(http.StatusConflict)
	lena.Post("/gear", testkit.NewGearItemBody(testkit.JSON{"events": []testkit.JSON{fall}})).RequireError(http.StatusConflict)
}

func TestFutureDatesAreRefused(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	path := getItemPath(lena.CreateGearItem())
	futureDate := testkit.StartTime.AddDate(0, 0, 2).Format(time.DateOnly)

	lena.Post(path+"/events", newEventBody("inspection_passed", futureDate)).RequireError(http.StatusUnprocessableEntity)
	lena.Patch(path, testkit.JSON{"firstUsedOn": futureDate}).RequireError(http.StatusUnprocessableEntity)
	lena.Post("/gear", testkit.NewGearItemBody(testkit.JSON{"manufacturedOn": futureDate})).RequireError(http.StatusUnprocessableEntity)
}

func TestEventOverTheHistoryLimitIsRefused(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	events := make([]testkit.JSON, 200)
	for index := range events {
		events[index] = newEventBody("repair", fallDate)
	}
	item := lena.CreateGearItem(testkit.JSON{"events": events})

	refusal := lena.Post(getItemPath(item)+"/events", newEventBody("repair", fallDate)).RequireError(http.StatusConflict)

	assert.Equal(t, "history_full", refusal.Code)
}

func TestItemCreatedWithAnIncidentNeedsInspection(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()

	item := lena.CreateGearItem(testkit.JSON{"events": []testkit.JSON{newEventBody("inspection_requested", fallDate)}})

	assert.Equal(t, new(true), item.NeedsInspection)
}

func TestRepeatedCreateAddsNoEvent(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	item := lena.CreateGearItem()

	repeated := lena.CreateGearItem(testkit.JSON{"id": item.ID, "events": []testkit.JSON{newEventBody("fall", fallDate)}})

	assert.Equal(t, item, repeated)
}

func TestClearedOptionalFieldsLeaveTheResponse(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	item := lena.CreateGearItem()
	fields := testkit.JSON{
		"manufacturedOn": "2024-03-01", "firstUsedOn": "2024-06-01", "usageFrequency": "monthly",
		"serialNumber": "24C0123456789", "lentTo": "Jonas", "lentUntil": "2030-01-20",
	}
	assert.Subset(t, testkit.Decode[testkit.JSON](lena.Patch(getItemPath(item), fields), http.StatusOK), fields)
	for name := range fields {
		fields[name] = nil
	}

	assert.Equal(t, item, testkit.Decode[api.GearItem](lena.Patch(getItemPath(item), fields), http.StatusOK))
}

func TestEventKeepsItsOutingID(t *testing.T) {
	t.Parallel()
	lena := testkit.NewServer(t).SignUp()
	fall, outingID := newEventBody("fall", fallDate), uuid.New()
	fall["outingId"] = outingID

	item := addEvent(lena, lena.CreateGearItem(), fall)

	assert.Equal(t, &outingID, (*item.Events)[0].OutingID)
}
