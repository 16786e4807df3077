package httpserver

import (
	"errors"
	"regexp"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"firnline/internal/apperror"
)

const maxReportedFields = 20

var (
	printer = message.NewPrinter(language.English)
	// fieldSuffix matches the unit or type that ends a field name, as in weightG or expiresOn.
	fieldSuffix  = regexp.MustCompile(`(G|M|Km|Cents|Id|Ids|On|At)$`)
	wordBoundary = regexp.MustCompile(`([a-z])([A-Z])`)
)

// newValidationError words kin-openapi's error for users. Fields are keyed by their dotted
// path, such as items.3.weightG; parameterName is empty for a body.
func newValidationError(parameterName string, err error) *apperror.Error {
	summary := ""
	fields := map[string]string{}
	for _, schemaError := range collectSchemaErrors(err) {
		path := schemaError.JSONPointer()
		if parameterName != "" {
			path = []string{parameterName}
		}
		field := strings.Join(path, ".")
		if field == "" || fields[field] != "" || len(fields) == maxReportedFields {
			continue
		}
		fields[field] = formatLabel(path[len(path)-1]) + " " + describeViolation(schemaError) + "."
		if summary == "" {
			summary = fields[field]
		}
	}
	if summary == "" {
		summary = "This request has missing or unexpected details."
	}
	return apperror.Invalid(summary, fields)
}

func collectSchemaErrors(err error) []*openapi3.SchemaError {
	switch err := err.(type) { //nolint:errorlint // This function is the traversal of the error tree.
	case nil:
		return nil
	case *openapi3.SchemaError:
		return []*openapi3.SchemaError{err}
	case openapi3.MultiError:
		var schemaErrors []*openapi3.SchemaError
		for _, child := range err {
			schemaErrors = append(schemaErrors, collectSchemaErrors(child)...)
		}
		return schemaErrors
	default:
		return collectSchemaErrors(errors.Unwrap(err))
	}
}

// formatLabel turns displayName into "Display name" and weightG into "Weight".
func formatLabel(field string) string {
	switch field {
	case "q":
		return "The search"
	case "expiresOn":
		return "The expiry date"
	case "endsOn":
		return "The last day"
	}
	words := strings.ToLower(wordBoundary.ReplaceAllString(fieldSuffix.ReplaceAllString(field, ""), "$1 $2"))
	if words == "" || words[0] < 'a' || words[0] > 'z' {
		return "An entry"
	}
	return strings.ToUpper(words[:1]) + words[1:]
}

func describeViolation(schemaError *openapi3.SchemaError) string {
	schema := schemaError.Schema
	if text, ok := schemaError.Value.(string); ok && strings.TrimSpace(text) == "" && schemaError.SchemaField != "maxLength" {
		return "is required"
	}
	switch schemaError.SchemaField {
	case "required", "nullable":
		return "is required"
	case "minLength":
		return printer.Sprintf("needs at least %d characters", schema.MinLength)
	case "maxLength":
		return printer.Sprintf("can have at most %d characters", *schema.MaxLength)
	case "minimum":
		return printer.Sprintf("must be at least %.0f", *schema.Min)
	case "maximum":
		return printer.Sprintf("can be at most %.0f", *schema.Max)
	case "minItems":
		return printer.Sprintf("must include at least %d", schema.MinItems)
	case "maxItems":
		return printer.Sprintf("can include at most %d", *schema.MaxItems)
	case "enum":
		return "is not one of the available choices"
	}
	switch {
	case schema.Type.Is(openapi3.TypeInteger):
		return "must be a whole number"
	case schema.Format == "date" || schema.Format == "date-time":
		return "is not a valid date"
	default:
		return "is not valid"
	}
}
