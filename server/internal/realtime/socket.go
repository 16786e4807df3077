package realtime

import (
	"sync"
	"sync/atomic"
	"time"

	"github.com/gofiber/contrib/v3/websocket"

	"firnline/internal/auth"
)

const (
	// sendQueueCapacity is how many frames a device may lag before it is disconnected.
	sendQueueCapacity = 256
	writeTimeout      = 10 * time.Second
	closeTimeout      = time.Second
)

// socket is one device's connection. Only runWriter writes to it, so a slow device blocks nobody else.
type socket struct {
	connection *websocket.Conn
	caller     auth.Caller
	sendQueue  chan []byte
	// topic holds a string.
	topic atomic.Value

	closeOnce sync.Once
	closeCode int
	closing   chan struct{}
}

func newSocket(connection *websocket.Conn, caller auth.Caller) *socket {
	return &socket{
		connection: connection,
		caller:     caller,
		sendQueue:  make(chan []byte, sendQueueCapacity),
		closing:    make(chan struct{}),
	}
}

// send never blocks.
func (s *socket) send(frame []byte) {
	if s.isClosing() {
		return
	}
	select {
	case s.sendQueue <- frame:
	default:
		s.close(websocket.CloseTryAgainLater)
	}
}

// close never blocks. The first code wins.
func (s *socket) close(code int) {
	s.closeOnce.Do(func() {
		s.closeCode = code
		close(s.closing)
	})
}

func (s *socket) isClosing() bool {
	select {
	case <-s.closing:
		return true
	default:
		return false
	}
}

// runWriter closes the connection when it returns, which also ends the reader.
func (s *socket) runWriter() {
	defer s.connection.Close()
	for {
		select {
		case frame := <-s.sendQueue:
			if err := s.writeFrame(frame, time.Now().Add(writeTimeout)); err != nil {
				return
			}
		case <-s.closing:
			s.writeClose()
			return
		}
	}
}

// writeClose sends the queued frames and then the close code, all within closeTimeout.
func (s *socket) writeClose() {
	deadline := time.Now().Add(closeTimeout)
	for range len(s.sendQueue) {
		if err := s.writeFrame(<-s.sendQueue, deadline); err != nil {
			return
		}
	}
	_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(s.closeCode, ""), deadline)
}

func (s *socket) writeFrame(frame []byte, deadline time.Time) error {
	if err := s.connection.SetWriteDeadline(deadline); err != nil {
		return err
	}
	return s.connection.WriteMessage(websocket.TextMessage, frame)
}
