package safetyplan

import (
	"context"
	_ "embed"
	"fmt"
	"strings"
	"text/template"
	"time"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/countries"
	"firnline/internal/mail"
	"firnline/internal/summits"
)

// defaultRescueNumber reaches the emergency services from most mobile networks.
const defaultRescueNumber = "112"

//go:embed mails.tmpl
var mailsText string

var mailTemplates = template.Must(template.New("mails").Parse(mailsText))

// tripPlan is the data of the contact's mails and page. Its times are formatted on the summit's clock.
type tripPlan struct {
	Plan
	ClimberName string
	Summit      summits.Summit
	// Position is the summit's, as rescue services read it.
	Position string
	Start    string
	// ExpectedReturn and CheckedIn are empty if they are not set.
	ExpectedReturn string
	CheckedIn      string
	Alarm          string
	IsOverdue      bool
	// HasAlarmGoneOff stays true after a late extension, because rescue may have been called.
	HasAlarmGoneOff bool
	// RouteName and MeetingPoint are the results of getSharedText.
	RouteName    string
	MeetingPoint string
	// CountryName is empty if the summit's country has no listed rescue numbers.
	CountryName   string
	RescueNumbers []countries.RescueNumber
	PageURL       string
}

func (s *Service) loadTripPlan(ctx context.Context, plan Plan) (tripPlan, error) {
	db := s.DB.WithContext(ctx)
	if err := db.Joins("Summit").Take(&plan.Outing, "outings.id = ?", plan.OutingID).Error; err != nil {
		return tripPlan{}, fmt.Errorf("query outing of safety plan: %w", err)
	}
	var climber account.PublicUser
	if err := db.Take(&climber, "id = ?", plan.UserID).Error; err != nil {
		return tripPlan{}, fmt.Errorf("query climber of safety plan: %w", err)
	}
	outing, summit := plan.Outing, plan.Outing.Summit
	location, err := time.LoadLocation(summit.TimeZone)
	if err != nil {
		return tripPlan{}, fmt.Errorf("load summit time zone: %w", err)
	}
	trip := tripPlan{
		Plan:          plan,
		ClimberName:   climber.DisplayName,
		Summit:        summit,
		Position:      formatCoordinate(summit.Lat, "N", "S") + " " + formatCoordinate(summit.Lng, "E", "W"),
		Start:         formatTime(outing.StartAt, location),
		Alarm:         formatTime(plan.AlarmAt, location),
		IsOverdue:     plan.State == stateArmed && !s.Clock.Now().Before(plan.AlarmAt),
		RescueNumbers: []countries.RescueNumber{{Number: defaultRescueNumber}},
		PageURL:       plan.getPageURL(s.PublicURL),
	}
	trip.HasAlarmGoneOff = trip.IsOverdue || (plan.State == stateArmed && (plan.LastMail == mailOverdue || plan.LastMail == mailExtended))
	trip.RouteName = trip.getSharedText(outing.RouteName, plan.Preview.RouteName)
	trip.MeetingPoint = trip.getSharedText(outing.MeetingPoint, plan.Preview.MeetingPoint)
	if outing.ExpectedReturnTime != nil {
		trip.ExpectedReturn = formatTime(outing.GetLastDayTime(*outing.ExpectedReturnTime, location), location)
	}
	if plan.CheckedInAt != nil {
		trip.CheckedIn = formatTime(*plan.CheckedInAt, location)
	}
	if country, _ := countries.Find(api.GetOrDefault(summit.CountryCode, "")); len(country.RescueNumbers) > 0 {
		trip.CountryName, trip.RescueNumbers = country.Name, country.RescueNumbers
	}
	return trip, nil
}

// formatTime returns "Sat 17 Jul, 21:00 (UTC+02:00)". The offset serves a contact in another time
// zone, and the hour that repeats when daylight saving ends.
func formatTime(instant time.Time, location *time.Location) string {
	return instant.In(location).Format("Mon 2 Jan, 15:04 (UTC-07:00)")
}

func formatCoordinate(degrees float64, positiveHemisphere, negativeHemisphere string) string {
	if degrees < 0 {
		return fmt.Sprintf("%.5f %s", -degrees, negativeHemisphere)
	}
	return fmt.Sprintf("%.5f %s", degrees, positiveHemisphere)
}

func composeMail(kind mailKind, trip tripPlan) (mail.Message, error) {
	var subject, body strings.Builder
	if err := mailTemplates.ExecuteTemplate(&subject, string(kind)+".subject", trip); err != nil {
		return mail.Message{}, fmt.Errorf("compose subject of %q mail: %w", kind, err)
	}
	if err := mailTemplates.ExecuteTemplate(&body, string(kind)+".body", trip); err != nil {
		return mail.Message{}, fmt.Errorf("compose body of %q mail: %w", kind, err)
	}
	return mail.Message{To: trip.ContactEmail, Subject: subject.String(), Body: body.String()}, nil
}
