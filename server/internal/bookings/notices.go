package bookings

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/notifications"
	"firnline/internal/outings"
	"firnline/internal/summits"
)

var (
	requestedKind  = newKind("booking_requested", "{actor} asked you to guide {subject}")
	acceptedKind   = newKind("booking_accepted", "{actor} accepted your booking for {subject}")
	declinedKind   = newKind("booking_declined", "{actor} declined your request for {subject}")
	paidKind       = newKind("booking_paid", "{actor} paid for {subject}")
	confirmedKind  = newKind("booking_confirmed", "Your booking for {subject} is paid and confirmed")
	cancelledKind  = newKind("booking_cancelled", "{actor} cancelled the booking for {subject}")
	expiredKind    = newKind("booking_expired", "The request for {subject} expired without an answer")
	unpaidKind     = newKind("booking_unpaid", "The booking for {subject} was cancelled because it was not paid")
	guideGoneKind  = newKind("booking_guide_unavailable", "Your guide for {subject} is no longer available")
	dayTakenKind   = newKind("booking_day_taken", "Your request for {subject} was declined because the guide is now booked then")
	withdrawnKind  = newKind("booking_withdrawn", "The booking for {subject} was cancelled because you can no longer guide on Firnline")
	refundSentKind = newKind("booking_refunded", "Your payment for {subject} was refunded")
)

func newKind(name, template string) notifications.Kind {
	return notifications.Kind{
		Name: name, Category: api.NotificationCategoryBookings, SubjectType: api.NotificationSubjectTypeBooking, Template: template,
	}
}

// notifySide notifies the user on side. If kind names an actor, that is the other side.
func (s *Service) notifySide(tx *gorm.DB, b booking, side api.BookingSide, kind notifications.Kind, detail string) error {
	summit, err := summits.Find(tx, b.SummitID)
	if err != nil {
		return err
	}
	notice := notifications.Notice{
		Kind:         kind,
		RecipientIDs: []uuid.UUID{b.getUserID(side)},
		SubjectID:    b.ID,
		SubjectName:  summit.Name + " " + formatDays(b),
		Detail:       detail,
	}
	if strings.Contains(kind.Template, "{actor}") {
		notice.ActorID = b.getUserID(getOtherSide(side))
	}
	return s.notifications.Notify(tx, notice)
}

// formatDays returns "on 17 July 2027" or "from 17 July to 18 July 2027".
func formatDays(b booking) string {
	lastDay := b.getEndDate().AddDate(0, 0, -1).Format("2 January 2006")
	if b.DayCount == 1 {
		return "on " + lastDay
	}
	return "from " + b.Date.Format("2 January") + " to " + lastDay
}

// describeDirectPayment tells side who pays whom. It is empty for a booking by card.
func describeDirectPayment(b booking, side api.BookingSide) string {
	switch {
	case !b.isDirect():
		return ""
	case side == api.BookingSideGuide:
		return "Your client pays you directly."
	default:
		return "You pay your guide directly."
	}
}

func (s *Service) notifyClosure(tx *gorm.DB, b booking, fundsDetail string) error {
	partyDetail, err := describeGuideParticipation(tx, b)
	if err != nil {
		return err
	}
	detail := strings.TrimSpace(fundsDetail + " " + partyDetail)
	switch *b.CloseReason {
	case api.BookingCloseReasonExpired:
		return s.notifyBothSides(tx, b, expiredKind, detail)
	case api.BookingCloseReasonUnpaid:
		return s.notifyBothSides(tx, b, unpaidKind, detail)
	case api.BookingCloseReasonGuideUnavailable:
		if err := s.notifySide(tx, b, api.BookingSideGuide, withdrawnKind, detail); err != nil {
			return err
		}
		return s.notifySide(tx, b, api.BookingSideClient, guideGoneKind, detail)
	case api.BookingCloseReasonDayTaken:
		return s.notifySide(tx, b, api.BookingSideClient, dayTakenKind, detail)
	case api.BookingCloseReasonGuide:
		if b.Status == api.BookingStatusDeclined {
			return s.notifySide(tx, b, api.BookingSideClient, declinedKind, detail)
		}
		return s.notifySide(tx, b, api.BookingSideClient, cancelledKind, detail)
	default:
		return s.notifySide(tx, b, api.BookingSideGuide, cancelledKind, detail)
	}
}

// describeGuideParticipation warns that the guide of the closed booking b still counts in its
// outing's party. It is empty if they do not, or if the outing is cancelled.
func describeGuideParticipation(tx *gorm.DB, b booking) (string, error) {
	if b.OutingID == nil || *b.CloseReason == api.BookingCloseReasonOutingCancelled {
		return "", nil
	}
	status, err := outings.FindParticipationStatus(tx, *b.OutingID, b.getUserID(api.BookingSideGuide))
	if err != nil || status != api.ParticipationStatusAccepted {
		return "", err
	}
	return "The guide and their team gear still count on the outing, until they leave it or are removed.", nil
}

func (s *Service) notifyBothSides(tx *gorm.DB, b booking, kind notifications.Kind, detail string) error {
	if err := s.notifySide(tx, b, api.BookingSideClient, kind, detail); err != nil {
		return err
	}
	return s.notifySide(tx, b, api.BookingSideGuide, kind, detail)
}

// describeFunds words the payment of a booking that has just closed.
func describeFunds(p payment) string {
	switch p.Status {
	case paymentRefunding:
		return "The payment will be refunded in full."
	case paymentCaptured:
		return "The refund deadline had passed, so the payment stands."
	case paymentCapturing:
		return "If the payment in progress goes through, it will be refunded in full."
	default:
		return "Nothing was charged."
	}
}

func getOtherSide(side api.BookingSide) api.BookingSide {
	if side == api.BookingSideGuide {
		return api.BookingSideClient
	}
	return api.BookingSideGuide
}
