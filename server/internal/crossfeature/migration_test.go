package crossfeature_test

import (
	_ "embed"
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/database"
)

const (
	firstReleaseVersion = 100

	plannedOutingID   = "00000000-0000-4000-8000-000000000006"
	completedOutingID = "00000000-0000-4000-8000-000000000007"
	postID            = "00000000-0000-4000-8000-000000000009"
)

//go:embed testdata/first_release.sql
var firstReleaseRows string

// startOnFirstReleaseData loads firstReleaseRows and runs statements at their schema version,
// migrates to the latest, and starts a server.
func startOnFirstReleaseData(t *testing.T, statements ...string) *testkit.Server {
	databaseConfig := testkit.CreateUnmigratedDatabase(t)
	pool, err := database.Connect(t.Context(), databaseConfig.URL(), 2)
	require.NoError(t, err)
	defer pool.Close()
	provider, err := database.NewMigrationProvider(pool)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), firstReleaseVersion)
	require.NoError(t, err)
	for _, statement := range append([]string{firstReleaseRows}, statements...) {
		_, err = pool.ExecContext(t.Context(), statement)
		require.NoError(t, err)
	}

	var emptyTables string
	require.NoError(t, pool.QueryRowContext(t.Context(),
		"SELECT coalesce(string_agg(relname, ', '), '') FROM pg_stat_user_tables WHERE pg_relation_size(relid) = 0").Scan(&emptyTables))
	require.Empty(t, emptyTables, "first_release.sql must fill every table")

	require.NoError(t, database.Migrate(t.Context(), pool))
	return testkit.NewServerOnDatabase(t, databaseConfig)
}

// signInOnFirstReleaseData is startOnFirstReleaseData, followed by Lena's sign-in.
func signInOnFirstReleaseData(t *testing.T, statements ...string) *testkit.Client {
	server := startOnFirstReleaseData(t, statements...)
	credentials := testkit.JSON{"email": "lena@example.com", "password": testkit.Password}
	session := testkit.Decode[api.Session](server.NewClient("").Post("/auth/login", credentials), http.StatusOK)
	lena := server.NewClient(session.Token)
	lena.User = session.User
	return lena
}

func TestEveryFrozenColumnMigratesIntoTheItemSnapshot(t *testing.T) {
	t.Parallel()
	lena := signInOnFirstReleaseData(t, `
		UPDATE checklist_entries SET frozen_name = 'Gas "230"', frozen_category = 'camping', frozen_weight_g = 380,
			frozen_gear_type = 'fuel', frozen_is_consumable = true, frozen_condition = 'worn', frozen_expires_on = '2028-02-29'
		WHERE is_frozen`)

	checklist := testkit.Decode[api.Checklist](lena.Get("/outings/"+completedOutingID+"/gear"), http.StatusOK)

	require.Len(t, checklist.Items, 1)
	assert.Equal(t, api.ChecklistItem{
		Name:         `Gas "230"`,
		Category:     api.GearCategoryCamping,
		WeightG:      380,
		GearType:     nullable.NewNullableWithValue("fuel"),
		IsConsumable: true,
		Condition:    api.GearConditionWorn,
		ExpiresOn:    nullable.NewNullableWithValue(types.Date{Time: time.Date(2028, 2, 29, 0, 0, 0, 0, time.UTC)}),
	}, checklist.Items[0].Item)
}

func TestFirstReleaseDataSurvivesAllMigrations(t *testing.T) {
	t.Parallel()
	lena := signInOnFirstReleaseData(t)

	for path, expectedTexts := range map[string][]string{
		"/me":                 {"Grindelwald", "moderator"},
		"/me/mail-settings":   {"team_gear"},
		"/summits?q=monch":    {"Mönch", `"difficulty":"PD"`, `"countryCode":"CH"`},
		"/gear":               {"Half rope", `"weightG":2400`, "2030-05-01", `"completedOutingCount":1`},
		"/kits":               {"Glacier", `"quantity":2`},
		"/outings":            {"Jungfraujoch", "Jonas"},
		"/outings?scope=past": {"Kleine Scheidegg"},
		"/notifications":      {"Jonas commented on your post"},
		"/threads":            {"First train up?", `"unreadCount":1`},
		"/blocks":             {"Urs"},
		"/posts":              {"Firm snow all the way.", `"likeCount":1`, "/media/"},
		"/moderation/reports": {"Spam"},
		"/guides":             {"Twelve years in the Valais."},
		"/bookings":           {`"status":"paid"`, `"paymentStatus":"charged"`, `"amountCents":70000`, `"dayCount":1`, `"paymentMode":"card"`},
		"/assistant/turns":    {"How do I fit crampons?", "Which boots?"},
		"/assistant/quota":    {`"remainingCount":29`},

		"/outings/" + plannedOutingID + "/gear":        {"Half rope", `"packed":true`},
		"/outings/" + plannedOutingID + "/team-gear":   {`"totalWeightG":4800`},
		"/outings/" + completedOutingID + "/gear":      {"New half rope", `"weightG":2350`},
		"/outings/" + completedOutingID + "/team-gear": {`"totalWeightG":2350`},
		"/posts/" + postID + "/comments":               {"Well done!"},
	} {
		body := string(lena.Get(path).Body)
		for _, expectedText := range expectedTexts {
			assert.Contains(t, body, expectedText, path)
		}
	}
	assert.Len(t, lena.GetMail(), 1, "the queued job must still run")
}

func TestFirstReleaseBookingsOfOneDayMigrate(t *testing.T) {
	t.Parallel()
	lena := signInOnFirstReleaseData(t, `
		INSERT INTO bookings (id, guide_id, client_id, summit_id, date, starts_at, ends_at, party_size, message, amount_cents, currency, status, due_at, created_at, authorized_at)
		SELECT gen_random_uuid(), guide_id, client_id, summit_id, date + day_offset, starts_at, ends_at, 1, '', 70000, 'CHF', added.status, due_at, created_at, authorized_at
		FROM bookings, (VALUES (0, 'requested'), (1, 'accepted')) AS added (day_offset, status)`)

	assert.Len(t, testkit.Decode[api.BookingPage](lena.Get("/bookings"), http.StatusOK).Items, 3)
}

func TestItemDeletedInFirstReleaseLosesItsText(t *testing.T) {
	t.Parallel()
	server := startOnFirstReleaseData(t, `
		INSERT INTO gear_items (id, owner_id, name, category, weight_g, quantity, condition, is_consumable, is_weight_estimated, notes, created_at, deleted_at)
		SELECT gen_random_uuid(), owner_id, 'Old rope', category, 1, 1, condition, false, false, 'Sold', created_at, created_at FROM gear_items LIMIT 1`)

	var texts []string
	require.NoError(t, server.DB.Table("gear_items").Where("deleted_at IS NOT NULL").Distinct().Pluck("name || notes", &texts).Error)
	assert.Equal(t, []string{""}, texts)
}
