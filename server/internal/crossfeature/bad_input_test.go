package crossfeature_test

import (
	"encoding/base64"
	"encoding/json"
	"maps"
	"math"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"firnline/dev/testkit"
	"firnline/internal/api"
)

// valueGenerator returns values to try in place of one that has schema.
type valueGenerator func(schema *openapi3.Schema) []any

// generateInvalidValues returns values that are invalid both in JSON and in a URL.
func generateInvalidValues(schema *openapi3.Schema) []any {
	values := []any{"a\x00b"}
	if !schema.Type.Is("string") || schema.Format != "" || schema.Enum != nil {
		values = append(values, "🧗", 1e30)
	}
	if schema.Format == "uuid" {
		values = append(values, uuid.Nil)
	}
	if schema.MaxLength != nil {
		values = append(values, strings.Repeat("a", int(*schema.MaxLength)+1))
	}
	if schema.Min != nil && schema.Max != nil {
		values = append(values, *schema.Min-1, *schema.Max+1)
	}
	return values
}

func generateInvalidJSONValues(schema *openapi3.Schema) []any {
	values := append(generateInvalidValues(schema), testkit.JSON{"unknown": 1})
	if !schema.Nullable {
		values = append(values, nil)
	}
	if schema.MaxItems != nil {
		values = append(values, make([]any, *schema.MaxItems+1))
	}
	return values
}

// generateExtremeValues returns values that pass the schema's type check, and so can reach a service.
func generateExtremeValues(schema *openapi3.Schema) []any {
	switch {
	case schema.Enum != nil:
		return schema.Enum
	case schema.Format == "uuid":
		return []any{uuid.New(), uuid.Max}
	case schema.Format == "date":
		return []any{"1900-01-01", "2200-12-31"}
	case schema.Format == "date-time":
		return []any{"1900-01-01T00:00:00+14:00", "2200-12-31T23:59:59.999999999-12:00"}
	case schema.MaxLength != nil:
		return []any{"", " ", `'"%_\?@name`, strings.Repeat("🧗", min(int(*schema.MaxLength), 200))}
	case schema.Min != nil && schema.Max != nil:
		return []any{int(*schema.Min), int(*schema.Max)}
	case schema.Type.Is("boolean"):
		return []any{false, true}
	default:
		return nil
	}
}

func copyWithField(object testkit.JSON, name string, value any) testkit.JSON {
	changed := testkit.JSON{}
	maps.Copy(changed, object)
	changed[name] = value
	return changed
}

// generateBodies returns copies of body that each have one field, at any depth, replaced.
func generateBodies(body testkit.JSON, schema *openapi3.Schema, generate valueGenerator) []testkit.JSON {
	var bodies []testkit.JSON
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		for _, value := range generateFieldValues(body[name], schema.Properties[name].Value, generate) {
			changed := copyWithField(body, name, value)
			// A repeated id would return the stored record before any other field is read.
			if name != "id" && changed["id"] != nil {
				changed["id"] = uuid.New()
			}
			bodies = append(bodies, changed)
		}
	}
	return bodies
}

func generateFieldValues(validValue any, schema *openapi3.Schema, generate valueGenerator) []any {
	values := slices.Clone(generate(schema))
	if object, ok := validValue.(testkit.JSON); ok {
		for _, changed := range generateBodies(object, schema, generate) {
			values = append(values, changed)
		}
	}
	if schema.Items != nil {
		var validElement any
		if objects, ok := validValue.([]testkit.JSON); ok {
			validElement = objects[0]
		}
		for _, element := range generateFieldValues(validElement, schema.Items.Value, generate) {
			values = append(values, []any{element}, []any{element, element})
		}
	}
	return values
}

// generateVariants returns copies of o that each have one parameter or field replaced.
func (o operation) generateVariants(generateParameters, generateFields valueGenerator) []operation {
	var variants []operation
	for _, parameter := range o.Parameters {
		for _, value := range generateParameters(parameter.Value.Schema.Value) {
			variant := o
			variant.parameters = copyWithField(o.parameters, parameter.Value.Name, value)
			variants = append(variants, variant)
		}
	}
	if schema := o.getBodySchema(); schema != nil {
		for _, body := range generateBodies(o.body, schema, generateFields) {
			variant := o
			variant.body = body
			variants = append(variants, variant)
		}
	}
	return variants
}

func assertRefusal(t *testing.T, o operation, response *testkit.Response) {
	t.Helper()
	var refusal api.ErrorBody
	isRefusal := response.Status/100 == 4 && json.Unmarshal(response.Body, &refusal) == nil && refusal.Message != ""
	assert.True(t, isRefusal, "%s %.200s %.40v: status %d, body %.200s", o.method, o.formatPath(), o.body, response.Status, response.Body)
}

func assertNoServerError(t *testing.T, o operation, response *testkit.Response) {
	t.Helper()
	if response.Status >= http.StatusBadRequest {
		assertRefusal(t, o, response)
	}
}

func TestInvalidValueIsRefusedByEveryOperation(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testkit.NewServer(t))

	for _, operation := range f.listOperations() {
		for _, variant := range operation.generateVariants(generateInvalidValues, generateInvalidJSONValues) {
			response := variant.send(f.getPermittedClient(operation))
			assertRefusal(t, variant, response)
			assert.Contains(t, []int{http.StatusBadRequest, http.StatusUnprocessableEntity}, response.Status, "%s: %s", operation.OperationID, response.Body)
		}
	}
}

func TestExtremeValueCausesNoServerError(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testkit.NewServer(t))

	for _, operation := range f.listOperations() {
		for _, variant := range operation.generateVariants(generateExtremeValues, generateExtremeValues) {
			assertNoServerError(t, variant, variant.send(f.getPermittedClient(operation)))
		}
	}
}

func TestUnreadableBodyIsRefusedByEveryOperation(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testkit.NewServer(t))
	truncatedForm := []byte("--x\r\nContent-Disposition: form-data; name=file\r\n\r\ntruncated")
	bodies := [][]byte{nil, []byte(`{"id":`), []byte("[]"), []byte("\"\xff\""), make([]byte, 5<<20+1)}

	for _, operation := range f.listOperations() {
		if operation.RequestBody == nil {
			continue
		}
		for _, body := range bodies {
			assertRefusal(t, operation, f.owner.SendRaw(operation.method, operation.formatPath(), "application/json", body))
		}
		assertRefusal(t, operation, f.owner.SendRaw(operation.method, operation.formatPath(), "multipart/form-data; boundary=x", truncatedForm))
	}
}

func TestForgedCursorCausesNoServerError(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testkit.NewServer(t))
	sortKeys := []string{`{}`, `null`, `[]`, `"\u0000"`, `-1`, `9223372036854775807`, `{"Time":"0000-01-01T00:00:00Z"}`}

	for _, operation := range f.listReadOperations() {
		if operation.Parameters.GetByInAndName(openapi3.ParameterInQuery, "cursor") == nil {
			continue
		}
		for _, sortKey := range sortKeys {
			operation.parameters = copyWithField(operation.parameters, "cursor", base64.RawURLEncoding.EncodeToString([]byte(sortKey)))
			assertNoServerError(t, operation, operation.send(f.getPermittedClient(operation)))
		}
	}
}

func TestNaNIsRefusedAsAnyNumber(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testkit.NewServer(t))
	generateNaN := func(schema *openapi3.Schema) []any {
		if schema.Type.Is("number") {
			return []any{math.NaN()}
		}
		return nil
	}

	for _, operation := range f.listReadOperations() {
		for _, variant := range operation.generateVariants(generateNaN, generateNaN) {
			assertRefusal(t, variant, variant.send(f.getPermittedClient(operation)))
		}
	}
}

func TestInvalidFrameGetsAnErrorFrame(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testkit.NewServer(t))
	socket := f.owner.OpenSocket()

	for frameType, validData := range map[string]testkit.JSON{
		"join_thread": {"threadId": f.thread.ID},
		"typing":      {"threadId": f.thread.ID},
		"read":        {"threadId": f.thread.ID, "sequence": 1},
		"message":     {"threadId": f.thread.ID, "id": uuid.New(), "body": "Hello", "mediaUrl": f.chatPhoto.URL},
	} {
		for name := range validData {
			for _, value := range []any{"a\x00b", math.MaxInt64, -1, []any{}, strings.Repeat("🧗", 4001)} {
				reply := socket.Request(frameType, copyWithField(validData, name, value))
				refusal := testkit.DecodeFrame[api.SocketError](t, reply, "error")
				assert.Less(t, refusal.Status, http.StatusInternalServerError, "%s.%s = %.20v", frameType, name, value)
			}
		}
	}
}
