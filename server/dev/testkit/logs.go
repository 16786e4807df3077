package testkit

import (
	"bytes"
	"log/slog"
	"sync"

	"firnline/internal/app"
)

// Log collects a server's output. It is safe for concurrent use.
type Log struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

// Capture is an Option that sends all levels to l, as JSON.
func (l *Log) Capture(_ *app.Config, dependencies *app.Dependencies) {
	dependencies.Logger = slog.New(slog.NewJSONHandler(l, &slog.HandlerOptions{Level: slog.LevelDebug}))
}

// Write implements io.Writer.
func (l *Log) Write(data []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.buffer.Write(data)
}

// String returns what has been written so far.
func (l *Log) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.buffer.String()
}
