package main

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"firnline/internal/api"
)

type seedMessage struct {
	author string
	age    time.Duration
	body   string
	photo  string
}

// seedThread is Lena's thread with partner, or that of her outing to summit.
type seedThread struct {
	partner  string
	summit   string
	messages []seedMessage
	// unreadCount is how many of the last messages Lena has not read.
	unreadCount int
}

const seedDay = 24 * time.Hour

var seedThreads = []seedThread{
	{summit: "Allalinhorn", messages: []seedMessage{
		{author: "aiko", age: 20*seedDay + time.Hour, photo: "snow-dome"},
		{author: "jonas", age: 20 * seedDay, body: "My first four-thousander. Thank you both!"},
	}},
	{partner: "marc", messages: []seedMessage{
		{author: "lena", age: 5*seedDay + 2*time.Hour, body: "Hello Marc, would the Cosmiques ridge suit two climbers who are at ease on PD?"},
		{author: "marc", age: 5 * seedDay, body: "It would. Pick two possible days, so that we can follow the weather."},
	}},
	{partner: "rosa", messages: []seedMessage{
		{author: "rosa", age: 2*seedDay + time.Hour, body: "Do I need crampons for the Rigi?"},
		{author: "lena", age: 2 * seedDay, body: "No, good boots and a rain jacket are enough."},
	}},
	{summit: "Piz Palü", messages: []seedMessage{
		{author: "lena", age: seedDay + time.Hour, body: "Two beds at the Diavolezza are confirmed."},
		{author: "aiko", age: seedDay, body: "Great. I'll look up the trains from Chur."},
	}},
	{partner: "jonas", unreadCount: 1, messages: []seedMessage{
		{author: "jonas", age: 3*seedDay + time.Hour, body: "Could I borrow your spare ice screws?"},
		{author: "lena", age: 3 * seedDay, body: "Of course. Two 16s?"},
		{author: "jonas", age: 3 * time.Hour, body: "Perfect. I can pick them up on Thursday after work."},
	}},
	{summit: "Mönch", unreadCount: 2, messages: []seedMessage{
		{author: "lena", age: seedDay + 3*time.Hour, body: "The forecast looks stable. Shall we take the first train up?"},
		{author: "aiko", age: seedDay + 2*time.Hour, body: "Yes, that leaves us the afternoon to acclimatize."},
		{author: "jonas", age: 50 * time.Minute, body: "The hut has three beds for us. I booked them."},
		{author: "lena", age: 42 * time.Minute, body: "Perfect. My rope is past its date. Can one of you bring theirs?"},
		{author: "aiko", age: 21 * time.Minute, photo: "glacier-morning"},
		{author: "aiko", age: 20 * time.Minute, body: "I'll take mine. This was the glacier two weeks ago."},
	}},
}

func (s *seeder) seedChat(ctx context.Context) error {
	for _, plan := range seedThreads {
		if err := s.createThread(ctx, plan); err != nil {
			return fmt.Errorf("seed thread %s%s: %w", plan.partner, plan.summit, err)
		}
	}
	return s.markOlderActivityRead(ctx, s.users["lena"])
}

// markOlderActivityRead leaves the two newest notifications of user unread.
func (s *seeder) markOlderActivityRead(ctx context.Context, user *seedUser) error {
	page, err := s.app.Notifications.List(ctx, user.ID, nil, 3)
	if err != nil {
		return err
	}
	return s.app.Notifications.MarkRead(ctx, user.ID, page.Rows[len(page.Rows)-1].ID)
}

// createThread calls the service, because messages have no HTTP route.
func (s *seeder) createThread(ctx context.Context, plan seedThread) error {
	lena := s.users["lena"]
	threadID := lena.outings[plan.summit].ID
	if plan.partner != "" {
		thread, err := s.app.Chat.OpenDirectThread(ctx, lena.ID, s.users[plan.partner].ID)
		if err != nil {
			return err
		}
		threadID = thread.ID
	}
	readSequences := map[uuid.UUID]int{}
	for _, message := range plan.messages {
		if err := s.sendSeedMessage(ctx, threadID, message); err != nil {
			return err
		}
		readSequences[s.users[message.author].ID] = len(plan.messages)
	}
	readSequences[lena.ID] = len(plan.messages) - plan.unreadCount
	for userID, sequence := range readSequences {
		if _, err := s.app.Chat.MarkRead(ctx, userID, api.ThreadRead{ThreadID: threadID, Sequence: sequence}); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) sendSeedMessage(ctx context.Context, threadID uuid.UUID, message seedMessage) error {
	s.clock.Set(s.startedAt.Add(-message.age))
	author := s.users[message.author]
	request := api.MessageCreate{ID: uuid.New(), ThreadID: threadID, Body: message.body}
	if message.photo != "" {
		photo, err := s.uploadPhoto(ctx, author, api.MediaPurposeChat, message.photo)
		if err != nil {
			return err
		}
		request.MediaURL = &photo.URL
	}
	_, err := s.app.Chat.SendMessage(ctx, author.ID, request)
	return err
}
