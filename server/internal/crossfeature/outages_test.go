package crossfeature_test

import (
	"context"
	"net/http"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/app"
)

// requestMail stores a job that mails client.
func requestMail(client *testkit.Client) {
	client.Post("/auth/password-reset", testkit.JSON{"email": client.Email}).RequireStatus(http.StatusNoContent)
}

// waitForMail moves the clock as it waits, which ends the lease of an interrupted job.
func waitForMail(t *testing.T, server *testkit.Server, client *testkit.Client) {
	t.Helper()
	require.Eventually(t, func() bool {
		server.Clock.Advance(time.Minute)
		return len(server.Mailbox.GetMessages(client.Email)) > 0
	}, testkit.WaitTimeout, testkit.PollInterval)
}

func TestEveryOperationAnswers503WhilePostgreSQLIsDown(t *testing.T) {
	t.Parallel()
	server, databaseProxy := testkit.NewServerWithDatabaseProxy(t, new(testkit.Log).Capture)
	f := newFixture(t, server)
	operations, socket := f.listOperations(), f.owner.OpenSocket()

	databaseProxy.SetDown(true)

	for _, operation := range operations {
		assert.Equal(t, http.StatusServiceUnavailable, operation.send(f.owner).Status, operation.OperationID)
	}
	reply := socket.Request("message", testkit.JSON{"id": uuid.New(), "threadId": f.thread.ID, "body": "Hello"})
	assert.Equal(t, http.StatusServiceUnavailable, testkit.DecodeFrame[api.SocketError](t, reply, "error").Status)
}

func TestPostgreSQLOutageUnderLoadLosesNothing(t *testing.T) {
	t.Parallel()
	server, databaseProxy := testkit.NewServerWithDatabaseProxy(t, testkit.WithWorker)
	lena := server.SignUp()
	load := testkit.StartLoad(t, server.URL, lena.Token)
	load.WaitForResponses(http.StatusCreated)
	requestMail(lena)

	databaseProxy.SetDown(true)
	load.WaitForResponses(http.StatusServiceUnavailable)
	databaseProxy.SetDown(false)
	load.WaitForResponses(http.StatusCreated)
	load.Stop()

	assert.Empty(t, load.GetItemIDs(http.StatusInternalServerError))
	server.RequireStoredItems(load.GetItemIDs(http.StatusCreated))
	waitForMail(t, server, lena)
}

func TestWriteInterruptedByPostgreSQLAnswers503(t *testing.T) {
	t.Parallel()
	for name, function := range map[string]string{"shutdown": "pg_terminate_backend", "statement timeout": "pg_cancel_backend"} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testkit.NewServer(t)
			lena := server.SignUp()
			server.LockTable("gear_items")
			status := make(chan int, 1)
			go func() { status <- lena.Post("/gear", testkit.NewGearItemBody()).Status }()
			server.WaitForBlockedQueries(1)

			require.NoError(t, server.DB.Exec("SELECT "+function+"(pid) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").Error)

			assert.Equal(t, http.StatusServiceUnavailable, <-status)
		})
	}
}

func TestRequestTimeoutAnswers503(t *testing.T) {
	t.Parallel()
	shortenTimeout := func(c fiber.Ctx) error {
		if c.Path() == "/gear" {
			ctx, cancel := context.WithTimeout(c.Context(), 200*time.Millisecond)
			defer cancel()
			c.SetContext(ctx)
		}
		return c.Next()
	}
	server := testkit.NewServer(t, func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.Middleware = []fiber.Handler{shortenTimeout}
	})
	lena := server.SignUp()
	server.LockTable("gear_items")

	lena.Post("/gear", testkit.NewGearItemBody()).RequireStatus(http.StatusServiceUnavailable)
}

func TestEveryOperationWorksWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server, redisProxy := testkit.NewServerWithRedisProxy(t)
	redisProxy.SetDown(true)

	f := newFixture(t, server)

	for _, operation := range f.listReadOperations() {
		assert.Equal(t, http.StatusOK, operation.send(f.getPermittedClient(operation)).Status, operation.OperationID)
	}
	f.owner.Patch("/outings/"+f.outing.ID.String()+"/gear/"+f.item.ID.String(), testkit.JSON{"packed": true}).RequireStatus(http.StatusOK)
}

// startRedis runs a redis-server that stores nothing on disk, at the Unix socket of client.
func startRedis(t *testing.T, client *redis.Client) (stop func()) {
	t.Helper()
	process := exec.Command("redis-server", "--port", "0", "--unixsocket", client.Options().Addr, "--save", "")
	require.NoError(t, process.Start())
	stop = func() {
		_ = process.Process.Kill()
		_ = process.Wait()
	}
	t.Cleanup(stop)
	require.Eventually(t, func() bool { return client.Ping(t.Context()).Err() == nil }, testkit.WaitTimeout, testkit.PollInterval)
	return stop
}

func TestRedisFlushAndRestartLoseNothing(t *testing.T) {
	t.Parallel()
	redisClient := redis.NewClient(&redis.Options{Network: "unix", Addr: filepath.Join(t.TempDir(), "redis")})
	t.Cleanup(func() { assert.NoError(t, redisClient.Close()) })
	stopRedis := startRedis(t, redisClient)
	server := testkit.NewServer(t, testkit.WithWorker, func(_ *app.Config, dependencies *app.Dependencies) { dependencies.Redis = redisClient })
	lena, jonas := server.SignUp(), server.SignUp()
	load := testkit.StartLoad(t, server.URL, lena.Token)

	requestMail(lena)
	require.NoError(t, redisClient.FlushAll(t.Context()).Err())
	waitForMail(t, server, lena)
	stopRedis()
	requestMail(jonas)
	load.WaitForResponses(http.StatusCreated)
	startRedis(t, redisClient)
	waitForMail(t, server, jonas)
	load.Stop()

	server.RequireStoredItems(load.GetItemIDs(http.StatusCreated))
	// The worker stops while Redis still runs.
	server.ShutDown()
}
