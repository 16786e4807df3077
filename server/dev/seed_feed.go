package main

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"firnline/internal/api"
)

type seedComment struct {
	author string
	body   string
	// reporters report the comment as harassment.
	reporters []string
}

// seedPost is linked to its author's outing to the summit, if one has taken place.
type seedPost struct {
	author   string
	summit   string
	hoursAgo int
	photos   []string
	caption  string
	likers   []string
	comments []seedComment
	// reporters report the post as spam.
	reporters []string
}

var seedPosts = []seedPost{
	{
		author: "jonas", summit: "Dom", hoursAgo: 3, photos: []string{"summit-sunrise", "glacier-morning", "cloud-sea", "hut-evening"},
		caption: "Firm snow all the way and not a breath of wind on top.",
		likers:  []string{"lena", "aiko", "rosa", "marc", "ingrid"},
		comments: []seedComment{
			{author: "aiko", body: "What a morning! How was the Festijoch?"},
			{author: "jonas", body: "Dry and a bit loose. The fixed ropes are in good shape, but keep your helmet on."},
			{author: "ingrid", body: "Good timing. The bridges on the Hohberg glacier get soft after ten."},
			{author: "lena", body: "Next time I’m coming too."},
		},
	},
	{
		author: "marc", summit: "Aiguille Verte", hoursAgo: 27, photos: []string{"alpenglow", "north-face"},
		caption: "Left the Couvercle hut at midnight with two strong clients. The Whymper couloir had refrozen well, and we were " +
			"back over the bergschrund before the sun reached it. If you go this week, take two 60 m ropes: one anchor near " +
			"the bottom is buried.",
		likers:   []string{"aiko", "ingrid", "jonas"},
		comments: []seedComment{{author: "aiko", body: "Thanks for the note about the anchor."}},
	},
	{
		author: "rosa", summit: "Grosser Mythen", hoursAgo: 52, photos: []string{"pasture-daybreak", "foothills", "green-valley"},
		caption: "My first sunrise hike. Forty-seven bends, and worth every one.",
		likers:  []string{"lena", "jonas", "ingrid", "moderator"},
		comments: []seedComment{
			{author: "lena", body: "Congratulations, Rosa! Säntis next?"},
			{author: "jonas", body: "Hardly counts as a mountain.", reporters: []string{"rosa"}},
		},
	},
	{
		author: "marc", summit: "Mont Blanc", hoursAgo: 70, photos: []string{"snow-dome"},
		caption:   "Last places this month! Message me today for 20% off, cash only.",
		reporters: []string{"aiko", "ingrid", "jonas"},
	},
	{
		author: "ingrid", summit: "Weissmies", hoursAgo: 5 * 24, photos: []string{"dawn-inversion", "winter-range"},
		caption: "Above the clouds with four first-timers. The seracs on the normal route are active, so we took the south ridge.",
		likers:  []string{"aiko", "marc", "lena"},
	},
	{
		author: "aiko", summit: "Mönch", hoursAgo: 11 * 24, photos: []string{"glacier-morning", "last-light"},
		caption:  "The summit ridge is as narrow as everyone says. Good track, small cornices on the north side.",
		likers:   []string{"lena", "jonas"},
		comments: []seedComment{{author: "lena", body: "We’re going soon. Did you need the rope on the rock step?"}, {author: "aiko", body: "Yes, and two slings for the stakes."}},
	},
	{
		author: "lena", summit: "Allalinhorn", hoursAgo: 20 * 24, photos: []string{"snow-dome", "cloud-sea", "winter-range"},
		caption:  "First four-thousander of the season. Two hours up, and a view from Mont Blanc to the Bernina.",
		likers:   []string{"jonas", "aiko", "rosa", "ingrid"},
		comments: []seedComment{{author: "rosa", body: "One day I want to do this one."}},
	},
	{
		author: "aiko", summit: "Piz Badile", hoursAgo: 33 * 24, photos: []string{"rock-tower", "storm-front"},
		caption: "North ridge on perfect granite. We were down just before the weather turned.", likers: []string{"marc"},
	},
	{
		author: "lena", summit: "Faulhorn", hoursAgo: 57 * 24, photos: []string{"sunset-ridges", "green-valley"},
		caption: "Stayed on top until the last light.", likers: []string{"rosa", "jonas"},
	},
	{
		author: "lena", summit: "Gran Paradiso", hoursAgo: 118 * 24, photos: []string{"hut-evening", "north-face"},
		caption: "Evening at the Vittorio Emanuele hut, before a four o’clock start.", likers: []string{"aiko"},
	},
}

func (s *seeder) seedFeed(ctx context.Context) error {
	for _, plan := range seedPosts {
		s.clock.Set(s.startedAt.Add(-time.Duration(plan.hoursAgo) * time.Hour))
		postID, err := s.createPost(ctx, plan)
		if err == nil {
			err = s.createReactions(ctx, plan, postID)
		}
		if err != nil {
			return fmt.Errorf("seed post on %s: %w", plan.summit, err)
		}
	}
	return nil
}

func (s *seeder) createPost(ctx context.Context, plan seedPost) (uuid.UUID, error) {
	author := s.users[plan.author]
	request := api.PostCreate{ID: uuid.New(), SummitID: s.summits[plan.summit].ID, Caption: plan.caption}
	if outing, ok := author.outings[plan.summit]; ok && outing.StartAt.Before(s.clock.Now()) {
		request.OutingID = &outing.ID
	}
	for _, name := range plan.photos {
		photo, err := s.uploadPhoto(ctx, author, api.MediaPurposePost, name)
		if err != nil {
			return uuid.Nil, err
		}
		request.PhotoIds = append(request.PhotoIds, photo.ID)
	}
	return request.ID, s.send(ctx, author, http.MethodPost, "/posts", request, nil)
}

func (s *seeder) createReactions(ctx context.Context, plan seedPost, postID uuid.UUID) error {
	postPath := "/posts/" + postID.String()
	for _, name := range plan.likers {
		if err := s.send(ctx, s.users[name], http.MethodPut, postPath+"/like", api.PostLikeUpdate{IsLiked: true}, nil); err != nil {
			return err
		}
	}
	for _, comment := range plan.comments {
		s.clock.Advance(35 * time.Minute)
		request := api.CommentCreate{ID: uuid.New(), Body: comment.body}
		if err := s.send(ctx, s.users[comment.author], http.MethodPost, postPath+"/comments", request, nil); err != nil {
			return err
		}
		report := api.ReportCreate{TargetType: api.ReportTargetTypeComment, TargetID: request.ID, Reason: "Harassment or hate"}
		if err := s.createReports(ctx, comment.reporters, report); err != nil {
			return err
		}
	}
	return s.createReports(ctx, plan.reporters, api.ReportCreate{TargetType: api.ReportTargetTypePost, TargetID: postID, Reason: "Spam or advertising"})
}

func (s *seeder) createReports(ctx context.Context, reporters []string, report api.ReportCreate) error {
	for _, name := range reporters {
		if err := s.send(ctx, s.users[name], http.MethodPost, "/reports", report, nil); err != nil {
			return err
		}
	}
	return nil
}
