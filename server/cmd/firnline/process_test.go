package main

import (
	"encoding/json"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
)

// runMainVariable makes the test binary act as the firnline command.
const runMainVariable = "FIRNLINE_TEST_RUN_MAIN"

var listeningAddressPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

// process is `firnline serve` with Redis and SMTP down. peer is another instance on its database.
type process struct {
	*exec.Cmd
	url  string
	log  *testkit.Log
	peer *testkit.Server
}

// newCommand returns the firnline command with Redis and SMTP down. Each of settings overrides a default.
func newCommand(t *testing.T, name string, settings ...string) *exec.Cmd {
	t.Helper()
	smtpProxy := testkit.NewProxy(t, "")
	smtpProxy.SetDown(true)
	smtpHost, smtpPort, err := net.SplitHostPort(smtpProxy.Address)
	require.NoError(t, err)

	command := exec.CommandContext(t.Context(), os.Args[0], name)
	command.Env = append([]string{
		runMainVariable + "=1",
		"DATABASE_POOL_SIZE=6",
		"JWT_SECRET=" + strings.Repeat("s", 32),
		"MEDIA_DIRECTORY=" + t.TempDir(),
		"REDIS_URL=unix://" + filepath.Join(t.TempDir(), "missing.sock"),
		"SMTP_HOST=" + smtpHost,
		"SMTP_PORT=" + smtpPort,
		"PUBLIC_URL=https://firnline.example",
		"OPERATOR_NAME=Example Club",
		"SUPPORT_EMAIL=help@example.com",
		"MAIL_FROM=firnline@example.com",
		"HOST=127.0.0.1",
		"PORT=0",
		"TRUSTED_PROXIES=127.0.0.1",
	}, settings...)
	return command
}

// startServe runs `firnline serve` until the test ends, and returns once it listens.
func startServe(t *testing.T, settings ...string) process {
	t.Helper()
	p := process{Cmd: newCommand(t, "serve", settings...), log: &testkit.Log{}}
	p.Stdout, p.Stderr = p.log, p.log
	require.NoError(t, p.Start())
	t.Cleanup(func() {
		_ = p.Wait()
		if t.Failed() {
			t.Log(p.log)
		}
	})
	require.Eventually(t, func() bool { return listeningAddressPattern.MatchString(p.log.String()) }, testkit.WaitTimeout, testkit.PollInterval)
	p.url = "http://" + listeningAddressPattern.FindStringSubmatch(p.log.String())[1]
	return p
}

func startProcess(t *testing.T) process {
	t.Helper()
	peer := testkit.NewServer(t)
	peer.Clock.Set(time.Now())
	p := startServe(t, "DATABASE_URL="+peer.DatabaseURL, "JWT_SECRET="+peer.App.Config.JWTSecret, "MEDIA_DIRECTORY="+peer.App.Config.MediaDirectory)
	p.peer = peer
	// The request waits in the listener's backlog while the assistant trains, which the race detector slows tenfold.
	response, err := http.Get(p.url + "/health")
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return p
}

func TestKillUnderLoadLosesNoAcknowledgedWriteOrJob(t *testing.T) {
	t.Parallel()
	p := startProcess(t)
	lena := p.peer.SignUp()
	load := testkit.StartLoad(t, p.url, lena.Token)
	load.WaitForResponses(http.StatusCreated)
	require.Equal(t, http.StatusNoContent, testkit.SendJSON(t, http.MethodPost, p.url+"/auth/password-reset", "", testkit.JSON{"email": lena.Email}))

	require.NoError(t, p.Process.Kill())
	load.WaitForResponses(testkit.StatusNoResponse)
	load.Stop()

	p.peer.RequireStoredItems(load.GetItemIDs(http.StatusCreated))
	p.peer.Clock.Advance(time.Hour)
	assert.Len(t, lena.GetMail(), 1)
}

func TestSIGTERMDrainsRequests(t *testing.T) {
	t.Parallel()
	p := startProcess(t)
	lena := p.peer.SignUp()
	unlock := p.peer.LockTable("gear_items")
	status := make(chan int, 1)
	go func() {
		status <- testkit.SendJSON(t, http.MethodPost, p.url+"/gear", lena.Token, testkit.NewGearItemBody())
	}()
	p.peer.WaitForBlockedQueries(1)

	require.NoError(t, p.Process.Signal(syscall.SIGTERM))
	require.Eventually(t, func() bool {
		return testkit.SendJSON(t, http.MethodGet, p.url+"/health", "", nil) == testkit.StatusNoResponse
	}, testkit.WaitTimeout, testkit.PollInterval)
	unlock()

	assert.Equal(t, http.StatusCreated, <-status)
	assert.NoError(t, p.Wait())
}

func TestAllOutputIsJSONWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	p := startProcess(t)

	require.Eventually(t, func() bool {
		return strings.Contains(p.log.String(), `"component":"redis"`) && strings.Contains(p.log.String(), `"component":"asynq"`)
	}, testkit.WaitTimeout, testkit.PollInterval)

	for line := range strings.Lines(p.log.String()) {
		assert.True(t, json.Valid([]byte(line)), line)
	}
}
