package safetyplan

import (
	"cmp"
	netmail "net/mail"
	"strings"

	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
)

var errInvalidEmail = apperror.InvalidField("contactEmail", "Enter a valid email address.")

func parseContact(request api.SafetyPlanSave) (Contact, error) {
	toSingleLine := func(text *string) string { return strings.Join(strings.Fields(api.GetOrDefault(text, "")), " ") }
	email := account.NormalizeEmail(request.ContactEmail)
	if address, err := netmail.ParseAddress(email); err != nil || address.Address != email {
		return Contact{}, errInvalidEmail
	}
	name, err := account.ParseName("contactName", request.ContactName)
	if err != nil {
		return Contact{}, err
	}
	return Contact{
		ContactName:  name,
		ContactEmail: email,
		ContactPhone: toSingleLine(request.ContactPhone),
		ClimberPhone: toSingleLine(request.ClimberPhone),
		Car:          toSingleLine(request.Car),
	}, nil
}

func patchContact(stored Contact, patch api.SafetyPlanPatch) (Contact, error) {
	return parseContact(api.SafetyPlanSave{
		ContactName:  api.GetOrDefault(patch.ContactName, stored.ContactName),
		ContactEmail: api.GetOrDefault(patch.ContactEmail, stored.ContactEmail),
		ContactPhone: cmp.Or(patch.ContactPhone, &stored.ContactPhone),
		ClimberPhone: cmp.Or(patch.ClimberPhone, &stored.ClimberPhone),
		Car:          cmp.Or(patch.Car, &stored.Car),
	})
}

func forgetContact(tx *gorm.DB, plan Plan) error {
	return tx.Delete(&homeContact{}, "user_id = ? AND contact_email = ?", plan.UserID, plan.ContactEmail).Error
}
