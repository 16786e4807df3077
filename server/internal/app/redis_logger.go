package app

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"
)

// SetRedisLogger sends the messages of go-redis to logger instead of standard error.
// The setting is global, so an entry point calls it once, before it creates a client.
func SetRedisLogger(logger *slog.Logger) {
	redis.SetLogger(redisLogger{logger.With("component", "redis")})
}

type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, values ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, values...))
}
