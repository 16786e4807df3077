package main

import (
	"io"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

func TestImportSummitsAddsValidRowsAndFailsWithTheOthers(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	path := filepath.Join(t.TempDir(), "summits.csv")
	require.NoError(t, os.WriteFile(path, []byte(`name,altitude_m,difficulty,lat,lng,region,time_zone,route_type
Dom,4545,PD,46.0939,7.8589,Pennine Alps,Europe/Zurich,mountaineering
Eiger,high,AD,46.5776,8.0053,Bernese Alps,Europe/Zurich,mountaineering
`), 0o600))
	var output strings.Builder

	err := importSummits(t.Context(), server.DB, path, &output)

	assert.EqualError(t, err, `row 3 "Eiger": altitude_m "high" is not a number of meters or feet`)
	assert.Equal(t, "1 added, 0 already in the catalog and left unchanged, 1 refused\n", output.String())
}

func TestImportSummitsFailsForAFileWithoutPeaks(t *testing.T) {
	t.Parallel()
	path := filepath.Join(t.TempDir(), "summits.csv")
	require.NoError(t, os.WriteFile(path, []byte("name,altitude_m,lat,lng\n"), 0o600))

	assert.ErrorContains(t, importSummits(t.Context(), testkit.NewServer(t).DB, path, io.Discard), "has no peaks")
}

func TestGrantModeratorChangesTheRole(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	climber := server.SignUp()

	require.NoError(t, grantModerator(t.Context(), server.DB, strings.ToUpper(climber.Email), io.Discard))

	assert.Equal(t, api.RoleModerator, testkit.Decode[api.User](climber.Get("/me"), http.StatusOK).Role)
}

func TestGrantModeratorRefusesAnUnknownEmailAndAGuide(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	guide := server.SignUpWithRole(api.RoleGuide)

	assert.ErrorContains(t, grantModerator(t.Context(), server.DB, "nobody@example.com", io.Discard), "no account has the email")
	assert.ErrorContains(t, grantModerator(t.Context(), server.DB, guide.Email, io.Discard), "is a guide")
}
