package gear_test

import (
	_ "embed"
	"encoding/json"
	"testing"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/internal/api"
	"firnline/internal/gear"
)

//go:embed testdata/warning_cases.json
var warningCasesJSON []byte

func TestWarningsAgreeWithTheApp(t *testing.T) {
	t.Parallel()
	var file struct {
		Dates struct{ Today, FirstDay, LastDay types.Date }
		Cases []struct {
			Name    string
			Item    api.ChecklistItem
			Warning gear.Warning
		}
	}
	require.NoError(t, json.Unmarshal(warningCasesJSON, &file))
	require.NotEmpty(t, file.Cases)
	dates := gear.WarningDates{Today: file.Dates.Today.Time, FirstDay: file.Dates.FirstDay.Time, LastDay: file.Dates.LastDay.Time}

	for _, scenario := range file.Cases {
		assert.Equal(t, scenario.Warning, gear.GetWarning(scenario.Item, dates), scenario.Name)
	}
}
