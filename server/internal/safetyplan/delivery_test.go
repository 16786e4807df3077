package safetyplan_test

import (
	"errors"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/api"
	"firnline/internal/jobs"
)

func TestAlarmThatPassedDuringARestartIsSent(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)
	f.server.ShutDown()
	f.server.Clock.Set(alarmAt.Add(time.Minute))

	f.server.StartSecondInstance().RunJobs()

	assert.Equal(t, []string{"Trip plan", "Overdue"}, f.listMailKinds())
}

func TestSecondInstanceSkipsAMailThatIsBeingSent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	second := f.server.StartSecondInstance()
	f.savePlan(f.lena).RequireStatus(http.StatusOK)
	f.mailbox.setBeforeSend(func() error {
		f.mailbox.setBeforeSend(nil)
		return second.App.Jobs.RunDueJobs(t.Context())
	})

	f.server.RunJobs()

	assert.Equal(t, []string{"Trip plan"}, f.listMailKinds())
}

func TestTwoInstancesSendOneOverdueMail(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)
	second := f.server.StartSecondInstance()
	f.server.Clock.Set(alarmAt)

	var group sync.WaitGroup
	group.Go(f.server.RunJobs)
	group.Go(second.RunJobs)
	group.Wait()

	assert.Equal(t, []string{"Trip plan", "Overdue"}, f.listMailKinds())
}

func TestWorkerSendsTheOverdueMailWithoutRedis(t *testing.T) {
	t.Parallel()
	mailbox := &contactMailbox{}
	server, redisProxy := testkit.NewServerWithRedisProxy(t, mailbox.useAsSender)
	f := newFixtureOnServer(t, server, mailbox)
	f.armPlan(f.lena)
	redisProxy.SetDown(true)
	server.Clock.Set(alarmAt)

	server.App.Config.RunsWorker = true
	server.StartSecondInstance()

	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		assert.Equal(collect, []string{"Trip plan", "Overdue"}, f.listMailKinds())
	}, time.Minute, 20*time.Millisecond)
	redisProxy.SetDown(false)
}

func TestFailedOverdueMailIsRetriedWithinAMinute(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)
	f.mailbox.setBeforeSend(func() error { return errors.New("connection refused") })
	f.runJobsAt(alarmAt)
	require.Equal(t, api.SafetyPlanStatusArmed, f.getPlan(f.lena).Status)

	f.mailbox.setBeforeSend(nil)
	f.runJobsAt(alarmAt.Add(time.Minute))

	assert.Equal(t, []string{"Trip plan", "Overdue"}, f.listMailKinds())
}

func TestCheckInDuringTheOverdueMailIsFollowedByAnAllClear(t *testing.T) {
	t.Parallel()
	f, _ := newArmedFixture(t)
	f.mailbox.setBeforeSend(func() error {
		f.mailbox.setBeforeSend(nil)
		f.checkIn(f.lena, false)
		return nil
	})

	f.runJobsAt(alarmAt)

	assert.Equal(t, []string{"Trip plan", "Overdue", "All clear"}, f.listMailKinds())
}

func TestRefusedMailShowsAsSuch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.mailbox.setBeforeSend(func() error { return jobs.ErrPermanent })

	f.armPlan(f.lena)

	assert.Equal(t, api.SafetyPlanStatusMailRefused, f.getPlan(f.lena).Status)
	assert.Equal(t, []string{"home_contact_unreachable"}, listNotificationKinds(f.lena))
}

func TestSavingAgainRetriesARefusedMail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.mailbox.setBeforeSend(func() error { return jobs.ErrPermanent })
	f.armPlan(f.lena)

	f.mailbox.setBeforeSend(nil)
	f.armPlan(f.lena)

	assert.Equal(t, []string{"Trip plan"}, f.listMailKinds())
}
