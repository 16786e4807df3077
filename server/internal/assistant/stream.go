package assistant

import (
	"bufio"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/gofiber/fiber/v3"

	"firnline/internal/api"
)

// streamResponse sends an exchange as server-sent events, with one delta per line of the answer.
type streamResponse struct {
	exchange Exchange
}

// VisitAskAssistantResponse implements api.AskAssistantResponseObject.
func (r streamResponse) VisitAskAssistantResponse(c fiber.Ctx) error {
	c.Set(fiber.HeaderContentType, "text/event-stream; charset=utf-8")
	// Compression would delay the events.
	c.Set(fiber.HeaderCacheControl, "no-store, no-transform")
	// Stops nginx from buffering the stream.
	c.Set("X-Accel-Buffering", "no")
	return c.SendStreamWriter(func(writer *bufio.Writer) {
		// A write fails only after the client has disconnected, and the answer is already stored.
		_ = r.writeEvents(writer)
	})
}

func (r streamResponse) writeEvents(writer *bufio.Writer) error {
	answer := r.exchange.Answer.ToAPI()
	start := api.AssistantStartEvent{Kind: *answer.Kind, Quota: r.exchange.Quota.ToAPI(), Card: answer.Card, SituationIds: answer.SituationIds}
	if err := writeEvent(writer, "start", start); err != nil {
		return err
	}
	for line := range strings.Lines(answer.Text) {
		if err := writeEvent(writer, "delta", api.AssistantDeltaEvent{Text: line}); err != nil {
			return err
		}
	}
	return writeEvent(writer, "end", api.AssistantEndEvent{Question: r.exchange.Question.ToAPI(), Answer: answer})
}

func writeEvent(writer *bufio.Writer, name string, payload any) error {
	data, err := json.Marshal(payload)
	if err != nil {
		return err
	}
	if _, err := fmt.Fprintf(writer, "event: %s\ndata: %s\n\n", name, data); err != nil {
		return err
	}
	return writer.Flush()
}
