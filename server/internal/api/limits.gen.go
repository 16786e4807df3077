// Code generated from openapi.yaml by server/dev/limits. DO NOT EDIT.

package api

// The x-limits of openapi.yaml.
const (
	MaxAlarmDelayDays      = 3
	MaxBookingYearsAhead   = 2
	MaxCertificateBytes    = 8388608
	MaxChecklistEntryCount = 1000
	MaxGearEventCount      = 200
	MaxGuestEntryCount     = 100
	MaxInventoryItemCount  = 5000
	MaxKitCount            = 100
	MaxKitEntryCount       = 1000
	MaxOutingDurationDays  = 120
	MaxPersonalSummitCount = 200
	MaxPhotoBytes          = 2097152
	MaxRequiredGearCount   = 100
	RefundNoticeHours      = 48
)
