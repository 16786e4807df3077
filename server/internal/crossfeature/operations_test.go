package crossfeature_test

import (
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	contract "firnline/api"
	"firnline/dev/testkit"
)

const wrongPassword = "incorrect horse battery"

// operation is an operation of the contract, with its declared request.
type operation struct {
	*openapi3.Operation
	request
	method      string
	pathPattern string
}

// listOperations returns the contract's operations, by path and method. It stops the test
// unless declareRequests covers exactly these.
func (f *fixture) listOperations() []operation {
	document, err := contract.Load()
	require.NoError(f.t, err)
	requests := f.declareRequests()
	var operations []operation
	var operationIDs []string
	for _, pathPattern := range slices.Sorted(maps.Keys(document.Paths.Map())) {
		definitions := document.Paths.Value(pathPattern).Operations()
		for _, method := range slices.Sorted(maps.Keys(definitions)) {
			definition := definitions[method]
			operations = append(operations, operation{definition, requests[definition.OperationID], method, pathPattern})
			operationIDs = append(operationIDs, definition.OperationID)
		}
	}
	require.ElementsMatch(f.t, operationIDs, slices.Collect(maps.Keys(requests)), "declareRequests must list every operation of openapi.yaml")
	return operations
}

// getPermittedClient returns a client whose request gets past the operation's role check.
func (f *fixture) getPermittedClient(o operation) *testkit.Client {
	if strings.Contains(o.Summary, "Moderators only") {
		return f.moderator
	}
	return f.owner
}

func (o operation) formatPath() string {
	path, query := o.pathPattern, url.Values{}
	for name, value := range o.parameters {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(fmt.Sprint(value)), 1)
		} else {
			query.Set(name, fmt.Sprint(value))
		}
	}
	return path + "?" + query.Encode()
}

func (o operation) send(client *testkit.Client) *testkit.Response {
	if o.body == nil {
		return client.Send(o.method, o.formatPath(), nil)
	}
	return client.Send(o.method, o.formatPath(), o.body)
}

// getBodySchema returns nil unless the operation takes a JSON body.
func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return o.RequestBody.Value.Content["application/json"].Schema.Value
}

func (f *fixture) listReadOperations() []operation {
	return slices.DeleteFunc(f.listOperations(), func(o operation) bool { return o.method != http.MethodGet })
}
