package crossfeature_test

import (
	"io/fs"
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/fakes"
	"firnline/dev/testkit"
	"firnline/internal/api"
)

func deleteAccount(client *testkit.Client) *testkit.Response {
	return client.Send(http.MethodDelete, "/me", testkit.JSON{"password": testkit.Password})
}

func (f *fixture) purgeOwner() {
	deleteAccount(f.owner).RequireStatus(http.StatusNoContent)
	f.server.Clock.Advance(30 * 24 * time.Hour)
	f.server.RunJobs()
}

// findTablesContaining returns the tables that have text in any column of any row.
func (f *fixture) findTablesContaining(text string) []string {
	return slices.DeleteFunc(listTables(f.t, f.server), func(table string) bool {
		var rowCount int64
		require.NoError(f.t, f.server.DB.Table(table).Where("strpos(to_jsonb("+table+")::text, ?) > 0", text).Count(&rowCount).Error)
		return rowCount == 0
	})
}

// findFiles returns the stored files whose path has one of mediaIDs.
func (f *fixture) findFiles(mediaIDs []string) []string {
	var paths []string
	require.NoError(f.t, fs.WalkDir(os.DirFS(f.server.App.Config.MediaDirectory), ".", func(path string, _ fs.DirEntry, err error) error {
		if slices.ContainsFunc(mediaIDs, func(mediaID string) bool { return strings.Contains(path, mediaID) }) {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}

func (f *fixture) listMediaIDs(ownerID uuid.UUID) []string {
	var mediaIDs []string
	require.NoError(f.t, f.server.DB.Table("media").Where("owner_id = ?", ownerID).Pluck("id", &mediaIDs).Error)
	return mediaIDs
}

func TestPurgeLeavesNoTraceInAnyTable(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testkit.NewServer(t))
	var referringTables []string
	require.NoError(t, f.server.DB.Raw("SELECT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'users'::regclass").Scan(&referringTables).Error)
	require.Subset(t, f.findTablesContaining(f.owner.ID.String()), referringTables, "newFixture must give the owner a row in every table that refers to users")

	f.purgeOwner()

	for _, trace := range []string{f.owner.ID.String(), ownerName, f.owner.Email, privateText, publicText} {
		assert.Empty(t, f.findTablesContaining(trace), trace)
	}
}

func TestPurgeDeletesOnlyTheUsersFiles(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testkit.NewServer(t))
	ownerMediaIDs, partnerMediaIDs := f.listMediaIDs(f.owner.ID), f.listMediaIDs(f.partner.ID)
	partnerFiles := f.findFiles(partnerMediaIDs)
	require.NotEmpty(t, f.findFiles(ownerMediaIDs))

	f.purgeOwner()

	assert.Empty(t, f.findFiles(ownerMediaIDs))
	assert.Equal(t, partnerFiles, f.findFiles(partnerMediaIDs))
}

func TestOthersKeepTheirBookingsAfterThePurge(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testkit.NewServer(t))

	f.purgeOwner()

	clientBookings := testkit.Decode[api.BookingPage](f.client.Get("/bookings?scope=closed"), http.StatusOK).Items
	require.Len(t, clientBookings, 1)
	assert.Nil(t, clientBookings[0].Guide)
	guideBookings := testkit.Decode[api.BookingPage](f.partner.Get("/bookings?scope=closed&side=guide"), http.StatusOK).Items
	require.Len(t, guideBookings, 1)
	assert.Nil(t, guideBookings[0].Client)
}

func TestPartnerCanReadEverythingAfterThePurge(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testkit.NewServer(t))
	operations := f.listReadOperations()

	f.purgeOwner()

	for _, operation := range operations {
		assert.Less(t, operation.send(f.partner).Status, http.StatusInternalServerError, operation.OperationID)
	}
}

func TestDeletionCancelsBookingsByTheRefundRules(t *testing.T) {
	t.Parallel()
	for name, scenario := range map[string]struct {
		isGuideDeleted, isPaid bool
		// delay is the time from the refund deadline to the deletion of a paid booking's party.
		delay          time.Duration
		expectedLedger fakes.Ledger
	}{
		"client with a hold":        {expectedLedger: fakes.Ledger{}},
		"client at the deadline":    {isPaid: true, expectedLedger: fakes.Ledger{ChargeCount: 1, RefundCount: 1}},
		"client after the deadline": {isPaid: true, delay: time.Second, expectedLedger: fakes.Ledger{ChargeCount: 1}},
		"guide after the deadline":  {isGuideDeleted: true, isPaid: true, delay: time.Second, expectedLedger: fakes.Ledger{ChargeCount: 1, RefundCount: 1}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testkit.NewServer(t)
			client, guide := server.SignUp(), server.SignUpGuide()
			booking := requestBooking(client, guide, server.CreateSummit().ID)
			if scenario.isPaid {
				payBooking(client, guide, booking)
				server.Clock.Set(booking.RefundDeadline.Add(scenario.delay))
			}
			deleted, remaining := client, guide
			if scenario.isGuideDeleted {
				deleted, remaining = guide, client
			}

			deleteAccount(deleted).RequireStatus(http.StatusNoContent)
			server.RunJobs()

			assert.Equal(t, api.BookingStatusCancelled, testkit.Decode[api.Booking](remaining.Get("/bookings/"+booking.ID.String()), http.StatusOK).Status)
			assert.Equal(t, scenario.expectedLedger, server.Processor.GetLedger())
		})
	}
}

func TestGuidesWhoBookedEachOtherCanDeleteAtOnce(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	lena, jonas, summitID := server.SignUpGuide(), server.SignUpGuide(), server.CreateSummit().ID
	requestBooking(lena, jonas, summitID)
	requestBooking(jonas, lena, summitID)
	// This pauses each deletion after its first lock on bookings.
	unlock := server.LockTable("payments")
	statuses := make(chan int, 2)

	for _, guide := range []*testkit.Client{lena, jonas} {
		go func() { statuses <- deleteAccount(guide).Status }()
	}
	server.WaitForBlockedQueries(2)
	unlock()

	assert.Equal(t, []int{http.StatusNoContent, http.StatusNoContent}, []int{<-statuses, <-statuses})
}
