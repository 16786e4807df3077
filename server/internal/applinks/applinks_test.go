package applinks_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/app"
	"firnline/internal/applinks"
)

func TestAssociationFilesNameTheApp(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t, func(config *app.Config, _ *app.Dependencies) {
		config.Apps = applinks.Config{AppleTeamID: "ABCDE12345", AndroidCertFingerprints: []string{"AA:BB"}}
	})

	assert.JSONEq(t, `{"applinks": {"details": [{"appIDs": ["ABCDE12345.app.firnline"], "components": [{"/": "/invitation/*"}]}]}}`,
		string(server.GetPage("/.well-known/apple-app-site-association").Body))
	assert.JSONEq(t, `[{"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "app.firnline", "sha256_cert_fingerprints": ["AA:BB"]}}]`,
		string(server.GetPage("/.well-known/assetlinks.json").Body))
}

func TestUnpublishedAppHasNoAssociationFile(t *testing.T) {
	t.Parallel()
	testkit.NewServer(t).GetPage("/.well-known/assetlinks.json").RequireStatus(http.StatusNotFound)
}
