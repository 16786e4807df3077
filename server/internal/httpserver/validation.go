package httpserver

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"firnline/internal/apperror"
)

const (
	// maxJSONTokenCount bounds the memory of a parsed body. A batch of 1,000 gear items has about 60,000.
	maxJSONTokenCount = 200_000
	minYear           = 1900
	maxYear           = 2200
	// validatedBodyKey is the Locals key from which the generated handlers bind the body.
	validatedBodyKey = "x-oapi-codegen-validated-body"
)

var (
	errInvalidText = apperror.Invalid("The text contains a character that can't be saved.", nil)
	errNotJSON     = apperror.New(fiber.StatusUnsupportedMediaType, "unsupported_media_type", "This request must be sent as JSON.")
)

var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.VisitAsRequest(),
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid":      openapi3.NewCallbackValidator(validateUUID),
		"date":      newTimeValidator(time.DateOnly),
		"date-time": newTimeValidator(time.RFC3339),
	}),
}

// allErrorsOptions report every invalid field. Their memory grows with the input, so they suit a small one only.
var allErrorsOptions = append(slices.Clone(schemaOptions), openapi3.MultiErrors())

// validateUUID refuses the nil UUID, because GORM takes a row with that key for one that is not stored yet.
func validateUUID(text string) error {
	id, err := uuid.Parse(text)
	if err == nil && id == uuid.Nil {
		return errors.New("id is the nil UUID")
	}
	return err
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		value, err := time.Parse(layout, text)
		if err != nil {
			return err
		}
		if value.Year() < minYear || value.Year() > maxYear {
			return fmt.Errorf("year %d is outside %d to %d", value.Year(), minYear, maxYear)
		}
		return nil
	})
}

func validateParameters(c fiber.Ctx, operation operation) error {
	input := &openapi3filter.RequestValidationInput{
		Request:    &http.Request{URL: &url.URL{RawQuery: string(c.Request().URI().QueryString())}},
		PathParams: map[string]string{},
		Options:    &openapi3filter.Options{SkipSettingDefaults: true, SchemaValidationOptions: allErrorsOptions},
	}
	for _, values := range input.GetQueryParams() {
		if !isStorableText(strings.Join(values, " ")) {
			return errInvalidText
		}
	}
	for _, reference := range operation.parameters {
		parameter := reference.Value
		if parameter.In == openapi3.ParameterInPath {
			value, err := url.PathUnescape(c.Params(parameter.Name))
			if err != nil || !isStorableText(value) {
				return errInvalidText
			}
			input.PathParams[parameter.Name] = value
		}
		if err := openapi3filter.ValidateParameter(c.Context(), input, parameter); err != nil {
			return newValidationError(parameter.Name, err)
		}
	}
	return nil
}

func validateBody(c fiber.Ctx, operation operation) error {
	if operation.bodySchema == nil {
		return nil
	}
	body := c.BodyRaw()
	if !c.Is("json") {
		return errNotJSON
	}
	options := allErrorsOptions
	if len(body) > maxSmallBodyBytes {
		if exceedsTokenLimit(body) {
			return errBodyTooLarge
		}
		options = schemaOptions
	}
	value, err := ParseJSON(body)
	if err != nil {
		return err
	}
	if err := operation.bodySchema.VisitJSON(value, options...); err != nil {
		return newValidationError("", err)
	}
	c.Locals(validatedBodyKey, value)
	return nil
}

// exceedsTokenLimit scans body without keeping its values. It leaves a syntax error to ParseJSON.
func exceedsTokenLimit(body []byte) bool {
	decoder := json.NewDecoder(bytes.NewReader(body))
	decoder.UseNumber()
	for range maxJSONTokenCount + 1 {
		if _, err := decoder.Token(); err != nil {
			return false
		}
	}
	return true
}

// ParseJSON decodes a client's JSON. It returns a 400 error if encodedValue is malformed, and
// a 422 error if it holds text that PostgreSQL cannot store.
func ParseJSON(encodedValue []byte) (any, error) {
	var value any
	if !utf8.Valid(encodedValue) || json.Unmarshal(encodedValue, &value) != nil {
		return nil, errMalformedRequest
	}
	if containsNUL(value) {
		return nil, errInvalidText
	}
	return value, nil
}

// isStorableText reports whether PostgreSQL accepts text.
func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

func containsNUL(value any) bool {
	switch value := value.(type) {
	case string:
		return strings.ContainsRune(value, 0)
	case []any:
		for _, element := range value {
			if containsNUL(element) {
				return true
			}
		}
	case map[string]any:
		for key, member := range value {
			if containsNUL(key) || containsNUL(member) {
				return true
			}
		}
	}
	return false
}
