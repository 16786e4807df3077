package safetyplan

import (
	_ "embed"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/outings"
	"firnline/internal/pages"
)

const pagePathPrefix = "/trip-plan/"

var (
	//go:embed page.html
	pageHTML     string
	pageTemplate = pages.MustParse(pageHTML)

	errPageNotFound = apperror.NotFound("This trip plan was withdrawn, or its outing ended more than 7 days ago.")
)

type pageContent struct {
	tripPlan
	PartySize    int
	MemberNames  []string
	UnnamedCount int
}

// RegisterPages serves the contact's page, and the form on it that declines.
func (s *Service) RegisterPages(router fiber.Router) {
	router.Get(pagePathPrefix+":token", pages.NewHandler(s.renderPage))
	router.Post(pagePathPrefix+":token/decline", pages.NewHandler(s.declinePlan))
}

func findByPageToken(db *gorm.DB, token string) (Plan, error) {
	if !pages.IsToken(token) {
		return Plan{}, errPageNotFound
	}
	var plan Plan
	err := db.Where("EXISTS (SELECT FROM users WHERE users.id = user_id AND "+account.ActiveCondition+")").
		Take(&plan, "page_token = ? AND NOT is_removed", token).Error
	return plan, database.MapNotFound(err, errPageNotFound)
}

func (s *Service) renderPage(c fiber.Ctx) error {
	ctx := c.Context()
	plan, err := findByPageToken(s.DB.WithContext(ctx), c.Params("token"))
	if err != nil {
		return err
	}
	trip, err := s.loadTripPlan(ctx, plan)
	if err != nil {
		return err
	}
	if plan.State == stateDeclined {
		return pages.RenderMessage(c, "You have declined", trip.ClimberName+" has been told. We will send you nothing more about this outing.")
	}
	status, err := outings.FindParticipationStatus(s.DB.WithContext(ctx), plan.OutingID, plan.UserID)
	if err != nil {
		return err
	}
	if plan.State == stateEnded || status != api.ParticipationStatusAccepted {
		return pages.RenderMessage(c, "This alarm has ended",
			"The outing was cancelled, or "+trip.ClimberName+" is no longer on it. We will send you no alert. This is not a check-in.")
	}
	view, err := s.Outings.Get(ctx, plan.UserID, plan.OutingID)
	if err != nil {
		return err
	}
	names := trip.listSharedNames(view.ToAPI())
	return pageTemplate.Render(c, "Trip plan: "+trip.Summit.Name, pageContent{
		tripPlan: trip, PartySize: view.ParticipantCount, MemberNames: names, UnnamedCount: view.ParticipantCount - len(names),
	})
}

func (s *Service) declinePlan(c fiber.Ctx) error {
	token := c.Params("token")
	err := s.DB.WithContext(c.Context()).Transaction(func(tx *gorm.DB) error {
		plan, err := findByPageToken(tx.Clauses(database.ForUpdate), token)
		if err != nil || plan.State != stateArmed {
			return err
		}
		plan.State = stateDeclined
		if err := s.storePlan(tx, &plan); err != nil {
			return err
		}
		if err := forgetContact(tx, plan); err != nil {
			return err
		}
		return s.notifyClimber(tx, plan, kindDeclined, uuid.Nil)
	})
	if err != nil {
		return err
	}
	return c.Redirect().Status(fiber.StatusSeeOther).To(pagePathPrefix + token)
}
