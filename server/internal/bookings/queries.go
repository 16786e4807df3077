package bookings

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/database"
	"firnline/internal/paging"
	"firnline/internal/summits"
)

const defaultPageSize = 50

var userColumns = map[api.BookingSide]string{api.BookingSideClient: "client_id", api.BookingSideGuide: "guide_id"}

var publicPaymentStatuses = map[paymentStatus]api.PaymentStatus{
	paymentAuthorizing: api.PaymentStatusProcessing,
	paymentAuthorized:  api.PaymentStatusHeld,
	paymentCapturing:   api.PaymentStatusProcessing,
	paymentCaptured:    api.PaymentStatusCharged,
	paymentVoiding:     api.PaymentStatusReleasing,
	paymentVoided:      api.PaymentStatusReleased,
	paymentRefunding:   api.PaymentStatusRefunding,
	paymentRefunded:    api.PaymentStatusRefunded,
	paymentLapsed:      api.PaymentStatusLapsed,
}

// Detail is a booking with the rows that its response needs.
type Detail struct {
	Booking booking             `gorm:"embedded"`
	Summit  summits.Summit      `gorm:"foreignKey:SummitID"`
	Guide   *account.PublicUser `gorm:"foreignKey:GuideID"`
	Client  *account.PublicUser `gorm:"foreignKey:ClientID"`
	Payment *payment            `gorm:"foreignKey:PaymentID;belongsTo"`
	// Side is the viewer's.
	Side api.BookingSide `gorm:"-"`
}

// TableName implements GORM's schema.Tabler.
func (Detail) TableName() string {
	return "bookings"
}

// ToAPI returns the booking as d.Side sees it.
func (d Detail) ToAPI() api.Booking {
	b := d.Booking
	response := api.Booking{
		ID:             b.ID,
		Side:           d.Side,
		Guide:          d.Guide.ToAPI(),
		Client:         d.Client.ToAPI(),
		Summit:         d.Summit.ToAPI(),
		Date:           types.Date{Time: b.Date},
		DayCount:       b.DayCount,
		PaymentMode:    b.PaymentMode,
		PartySize:      b.PartySize,
		Message:        b.Message,
		AmountCents:    b.AmountCents,
		Currency:       b.Currency,
		Status:         b.Status,
		CloseReason:    b.CloseReason,
		PaymentStatus:  getPublicPaymentStatus(d.Payment, d.Side),
		RefundDeadline: b.getRefundDeadline(),
		DueAt:          b.DueAt,
		AuthorizedAt:   b.AuthorizedAt,
		AcceptedAt:     b.AcceptedAt,
		PaidAt:         b.PaidAt,
		ClosedAt:       b.ClosedAt,
	}
	if d.Side == api.BookingSideClient || b.AcceptedAt != nil {
		response.OutingID = b.OutingID
	}
	return response
}

func getPublicPaymentStatus(p *payment, side api.BookingSide) api.PaymentStatus {
	switch {
	case p == nil, p.IsDeclined && side == api.BookingSideGuide:
		return api.PaymentStatusNone
	case p.IsDeclined:
		return api.PaymentStatusDeclined
	default:
		return publicPaymentStatuses[p.Status]
	}
}

// queryOpen selects the bookings that are open and not yet due.
func (s *Service) queryOpen(db *gorm.DB) *gorm.DB {
	return db.Model(&booking{}).Where("due_at > ?", s.clock.Now())
}

func (s *Service) queryDetails(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Model(&Detail{}).InnerJoins("Summit").Joins("Guide").Joins("Client").Joins("Payment")
}

// Get returns a booking to its client, or to its guide once it is no draft.
func (s *Service) Get(ctx context.Context, userID, bookingID uuid.UUID) (Detail, error) {
	if err := s.applyDeadlines(ctx, s.db.Where("id = ?", bookingID)); err != nil {
		return Detail{}, err
	}
	var row Detail
	if err := s.queryDetails(ctx).Take(&row, "bookings.id = ?", bookingID).Error; err != nil {
		return Detail{}, database.MapNotFound(err, errNotFound)
	}
	side, isVisible := row.Booking.getSide(userID)
	if !isVisible {
		return Detail{}, errNotFound
	}
	row.Side = side
	return row, nil
}

// List returns a page of the user's bookings on one side, without drafts.
func (s *Service) List(ctx context.Context, userID uuid.UUID, params api.ListBookingsParams) (paging.Page[Detail], error) {
	after, err := paging.DecodeCursor[paging.TimeKey](params.Cursor)
	if err != nil {
		return paging.Page[Detail]{}, err
	}
	side := api.GetOrDefault(params.Side, api.BookingSideClient)
	userCondition := userColumns[side] + " = ?"
	if err := s.applyDeadlines(ctx, s.db.Where(userCondition, userID)); err != nil {
		return paging.Page[Detail]{}, err
	}

	scopeCondition, order, comparison := "due_at IS NOT NULL", "starts_at, bookings.id", ">"
	if api.GetOrDefault(params.Scope, api.BookingScopeOpen) == api.BookingScopeClosed {
		scopeCondition, order, comparison = "due_at IS NULL", "starts_at DESC, bookings.id DESC", "<"
	}
	query := s.queryDetails(ctx).Where(userCondition, userID).Where("authorized_at IS NOT NULL").Where(scopeCondition).Order(order)
	if params.Month != nil {
		monthStart, err := time.Parse("2006-01", *params.Month)
		if err != nil {
			return paging.Page[Detail]{}, fmt.Errorf("parse month: %w", err)
		}
		query = query.Scopes(whereOverlaps(monthStart, monthStart.AddDate(0, 1, 0)))
	}
	if after != nil {
		query = query.Where("(starts_at, bookings.id) "+comparison+" (?, ?)", after.Time, after.ID)
	}
	page, err := paging.FindPage(query, api.GetOrDefault(params.Limit, defaultPageSize), func(row Detail) paging.TimeKey {
		return paging.TimeKey{Time: row.Booking.StartsAt, ID: row.Booking.ID}
	})
	for index := range page.Rows {
		page.Rows[index].Side = side
	}
	return page, err
}

// ApplyDeadlines expires, cancels or completes the bookings that are due.
func (s *Service) ApplyDeadlines(ctx context.Context) error {
	return s.applyDeadlines(ctx, s.db)
}

func (s *Service) applyDeadlines(ctx context.Context, query *gorm.DB) error {
	var dueIDs []uuid.UUID
	if err := query.WithContext(ctx).Model(&booking{}).Where("due_at <= ?", s.clock.Now()).Pluck("id", &dueIDs).Error; err != nil {
		return fmt.Errorf("query due bookings: %w", err)
	}
	var errs []error
	for _, bookingID := range dueIDs {
		// Taking the lock applies the deadline.
		errs = append(errs, s.updateLocked(ctx, bookingID, func(*gorm.DB, *booking) error { return nil }))
	}
	return errors.Join(errs...)
}
