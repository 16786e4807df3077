// Command limits writes the limits of openapi.yaml as constants, in the language of the output file.
package main

import (
	"bytes"
	"flag"
	"fmt"
	"go/format"
	"log"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	contract "firnline/api"
)

const header = "// Code generated from openapi.yaml by server/dev/limits. DO NOT EDIT.\n\n"

func main() {
	outputPath := flag.String("output", "", "the .go or .ts `file` to write")
	flag.Parse()
	if err := writeLimits(*outputPath); err != nil {
		log.Fatal(err)
	}
}

func writeLimits(outputPath string) error {
	document, err := contract.Load()
	if err != nil {
		return fmt.Errorf("load openapi.yaml: %w", err)
	}
	sharedLimits, err := readSharedLimits(document)
	if err != nil {
		return err
	}
	var source []byte
	switch filepath.Ext(outputPath) {
	case ".go":
		if source, err = formatGo(sharedLimits); err != nil {
			return fmt.Errorf("format Go source: %w", err)
		}
	case ".ts":
		source = formatTypeScript(sharedLimits, collectFields(document))
	default:
		return fmt.Errorf("-output must end in .go or .ts, got %q", outputPath)
	}
	return os.WriteFile(outputPath, source, 0o600)
}

func readSharedLimits(document *openapi3.T) (map[string]int64, error) {
	values, _ := document.Extensions["x-limits"].(map[string]any)
	limits := map[string]int64{}
	for name, value := range values {
		number, isNumber := value.(float64)
		if !isNumber || number != float64(int64(number)) {
			return nil, fmt.Errorf("x-limits.%s must be an integer, got %v", name, value)
		}
		limits[name] = int64(number)
	}
	return limits, nil
}

// collectFields returns the properties of each schema and the query parameters of each operation.
// It skips Patch schemas, which repeat the limits of their Create schemas.
func collectFields(document *openapi3.T) map[string]openapi3.Schemas {
	fieldsByOwner := map[string]openapi3.Schemas{}
	for name, schema := range document.Components.Schemas {
		if !strings.HasSuffix(name, "Patch") {
			fieldsByOwner[name] = schema.Value.Properties
		}
	}
	for _, pathItem := range document.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			fieldsByOwner[operation.OperationID] = openapi3.Schemas{}
			for _, parameter := range operation.Parameters {
				// A parameter with a Ref is the shared cursor or page size.
				if parameter.Ref == "" && parameter.Value.In == openapi3.ParameterInQuery {
					fieldsByOwner[operation.OperationID][parameter.Value.Name] = parameter.Value.Schema
				}
			}
		}
	}
	return fieldsByOwner
}

// formatKeywords lists a field's limits, without coordinate ranges and the minLength of required text.
func formatKeywords(field *openapi3.Schema) string {
	var keywords []string
	if field.MinLength > 1 {
		keywords = append(keywords, fmt.Sprintf("minLength: %d", field.MinLength))
	}
	if field.MaxLength != nil {
		keywords = append(keywords, fmt.Sprintf("maxLength: %d", *field.MaxLength))
	}
	if field.MaxItems != nil {
		keywords = append(keywords, fmt.Sprintf("maxItems: %d", *field.MaxItems))
	}
	if field.Max != nil && field.Type.Is(openapi3.TypeInteger) {
		keywords = append(keywords, fmt.Sprintf("maximum: %.0f", *field.Max))
	}
	return strings.Join(keywords, ", ")
}

func formatGo(sharedLimits map[string]int64) ([]byte, error) {
	source := bytes.NewBufferString(header + "package api\n\n// The x-limits of openapi.yaml.\nconst (\n")
	for _, name := range slices.Sorted(maps.Keys(sharedLimits)) {
		fmt.Fprintf(source, "%s%s = %d\n", strings.ToUpper(name[:1]), name[1:], sharedLimits[name])
	}
	source.WriteString(")\n")
	return format.Source(source.Bytes())
}

func formatTypeScript(sharedLimits map[string]int64, fieldsByOwner map[string]openapi3.Schemas) []byte {
	source := bytes.NewBufferString(header + "/** The x-limits, then the field limits by schema name or operationId. */\nexport const API_LIMITS = {\n")
	for _, name := range slices.Sorted(maps.Keys(sharedLimits)) {
		fmt.Fprintf(source, "  %s: %d,\n", name, sharedLimits[name])
	}
	for _, owner := range slices.Sorted(maps.Keys(fieldsByOwner)) {
		var entries []string
		for _, name := range slices.Sorted(maps.Keys(fieldsByOwner[owner])) {
			if keywords := formatKeywords(fieldsByOwner[owner][name].Value); keywords != "" {
				entries = append(entries, fmt.Sprintf("%s: { %s }", name, keywords))
			}
		}
		if len(entries) > 0 {
			fmt.Fprintf(source, "  %s: { %s },\n", owner, strings.Join(entries, ", "))
		}
	}
	source.WriteString("} as const;\n")
	return source.Bytes()
}
