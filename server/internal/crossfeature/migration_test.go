package crossfeature_test

import (
	_ "embed"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/database"
)

const firstReleaseVersion = 100

//go:embed testdata/first_release.sql
var firstReleaseRows string

// startServerOnFirstReleaseData loads firstReleaseRows at their schema version, and migrates to the latest.
func startServerOnFirstReleaseData(t *testing.T) *testkit.Server {
	databaseConfig := testkit.CreateUnmigratedDatabase(t)
	pool, err := database.Connect(t.Context(), databaseConfig.URL(), 2)
	require.NoError(t, err)
	defer pool.Close()
	provider, err := database.NewMigrationProvider(pool)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), firstReleaseVersion)
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), firstReleaseRows)
	require.NoError(t, err)

	var emptyTables string
	require.NoError(t, pool.QueryRowContext(t.Context(),
		"SELECT coalesce(string_agg(relname, ', '), '') FROM pg_stat_user_tables WHERE pg_relation_size(relid) = 0").Scan(&emptyTables))
	require.Empty(t, emptyTables, "first_release.sql must fill every table")

	require.NoError(t, database.Migrate(t.Context(), pool))
	return testkit.NewServerOnDatabase(t, databaseConfig)
}

func TestFirstReleaseDataSurvivesAllMigrations(t *testing.T) {
	t.Parallel()
	const (
		plannedOutingID   = "00000000-0000-4000-8000-000000000006"
		completedOutingID = "00000000-0000-4000-8000-000000000007"
		postID            = "00000000-0000-4000-8000-000000000009"
	)
	server := startServerOnFirstReleaseData(t)

	credentials := testkit.JSON{"email": "lena@example.com", "password": testkit.Password}
	session := testkit.Decode[api.Session](server.NewClient("").Post("/auth/login", credentials), http.StatusOK)
	lena := server.NewClient(session.Token)
	lena.User = session.User

	for path, expectedTexts := range map[string][]string{
		"/me":                 {"Grindelwald", "moderator"},
		"/me/mail-settings":   {"team_gear"},
		"/summits?q=monch":    {"Mönch"},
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
		"/bookings":           {`"status":"paid"`, `"paymentStatus":"charged"`, `"amountCents":70000`},
		"/assistant/turns":    {"How do I fit crampons?", "Which boots?"},
		"/assistant/quota":    {`"remainingCount":29`},

		"/outings/" + plannedOutingID + "/gear":      {"Half rope", `"packed":true`},
		"/outings/" + plannedOutingID + "/team-gear": {`"totalWeightG":4800`},
		"/outings/" + completedOutingID + "/gear":    {"New half rope", `"weightG":2350`},
		"/posts/" + postID + "/comments":             {"Well done!"},
	} {
		body := string(lena.Get(path).Body)
		for _, expectedText := range expectedTexts {
			assert.Contains(t, body, expectedText, path)
		}
	}
	assert.Len(t, lena.GetMail(), 1, "the queued job must still run")
}
