package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	outboxCapacity = 4096
	// resyncInterval is how often a publisher that lost events retries its resync broadcast.
	resyncInterval = time.Second
	flushTimeout   = 2 * time.Second
)

// resyncEnvelope tells all devices that events may have been lost.
var resyncEnvelope = envelope{IsBroadcast: true, Frame: json.RawMessage(`{"type":"resync"}`)}

// envelope is a frame or a disconnection, with its recipients.
type envelope struct {
	OriginID         uuid.UUID       `json:"originId"`
	UserIDs          []uuid.UUID     `json:"userIds,omitempty"`
	IsBroadcast      bool            `json:"isBroadcast,omitempty"`
	Frame            json.RawMessage `json:"frame,omitempty"`
	ShouldDisconnect bool            `json:"shouldDisconnect,omitempty"`
	// SessionID limits a disconnection to one session.
	SessionID uuid.UUID `json:"sessionId,omitzero"`
	Topic     string    `json:"topic,omitempty"`
}

// matchSocket reports whether a recipient's socket passes the session and topic filters.
func (e envelope) matchSocket(s *socket) bool {
	return (e.SessionID == uuid.Nil || e.SessionID == s.caller.SessionID) && (e.Topic == "" || e.Topic == s.topic.Load())
}

// bridge shares envelopes with the other instances through Redis pub/sub.
type bridge struct {
	instanceID    uuid.UUID
	redis         *redis.Client
	channel       string
	logger        *slog.Logger
	deliver       func(envelope)
	outbox        chan envelope
	hasLostEvents atomic.Bool

	cancel context.CancelFunc
	loops  sync.WaitGroup
}

func newBridge(redisClient *redis.Client, channel string, logger *slog.Logger, deliver func(envelope)) *bridge {
	return &bridge{
		instanceID: uuid.New(),
		redis:      redisClient,
		channel:    channel,
		logger:     logger,
		deliver:    deliver,
		outbox:     make(chan envelope, outboxCapacity),
	}
}

func (b *bridge) start(ctx context.Context) {
	ctx, b.cancel = context.WithCancel(ctx)
	b.loops.Go(func() { b.runPublisher(ctx) })
	b.loops.Go(func() { b.runSubscriber(ctx) })
}

func (b *bridge) stop() {
	b.cancel()
	b.loops.Wait()
}

// forward never blocks.
func (b *bridge) forward(message envelope) {
	select {
	case b.outbox <- message:
	default:
		b.hasLostEvents.Store(true)
	}
}

func (b *bridge) runPublisher(ctx context.Context) {
	ticker := time.NewTicker(resyncInterval)
	defer ticker.Stop()
	for ctx.Err() == nil {
		select {
		case message := <-b.outbox:
			b.publishWithQueued(message)
		case <-ticker.C:
			if b.hasLostEvents.Load() && b.publish([]envelope{resyncEnvelope}) == nil {
				b.hasLostEvents.Store(false)
			}
		case <-ctx.Done():
		}
	}
	if len(b.outbox) > 0 {
		b.publishWithQueued(<-b.outbox)
	}
}

// publishWithQueued sends first and all that waits in the outbox in one round trip.
func (b *bridge) publishWithQueued(first envelope) {
	batch := []envelope{first}
	for range len(b.outbox) {
		batch = append(batch, <-b.outbox)
	}
	if err := b.publish(batch); err != nil && !b.hasLostEvents.Swap(true) {
		b.logger.Warn("cannot publish events to other instances", "error", err)
	}
}

func (b *bridge) publish(batch []envelope) error {
	ctx, cancel := context.WithTimeout(context.Background(), flushTimeout)
	defer cancel()
	pipeline := b.redis.Pipeline()
	for _, message := range batch {
		message.OriginID = b.instanceID
		payload, err := json.Marshal(message)
		if err != nil {
			return err
		}
		pipeline.Publish(ctx, b.channel, payload)
	}
	_, err := pipeline.Exec(ctx)
	return err
}

// runSubscriber relies on go-redis to reconnect and subscribe again.
func (b *bridge) runSubscriber(ctx context.Context) {
	subscription := b.redis.Subscribe(ctx, b.channel)
	defer subscription.Close()
	received := subscription.ChannelWithSubscriptions(redis.WithChannelSize(outboxCapacity))
	for {
		select {
		case <-ctx.Done():
			return
		case item := <-received:
			switch item := item.(type) {
			case *redis.Subscription:
				b.deliver(resyncEnvelope)
			case *redis.Message:
				b.receive(item.Payload)
			}
		}
	}
}

func (b *bridge) receive(payload string) {
	var message envelope
	if err := json.Unmarshal([]byte(payload), &message); err != nil {
		b.logger.Error("cannot decode event from another instance", "error", err)
		return
	}
	if message.OriginID != b.instanceID {
		b.deliver(message)
	}
}
