package testkit

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"firnline/internal/app"
)

// Proxy forwards a loopback port to a TCP server, and can simulate that server's outage.
type Proxy struct {
	Address string

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

// NewProxy starts a Proxy that stops when the test ends.
func NewProxy(t testing.TB, targetAddress string) *Proxy {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &Proxy{Address: listener.Addr().String()}
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.SetDown(true)
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forwardConnection(client, targetAddress)
		}
	}()
	return proxy
}

// NewServerWithRedisProxy is NewServer with a Proxy between the server and Redis.
func NewServerWithRedisProxy(t testing.TB, options ...Option) (*Server, *Proxy) {
	t.Helper()
	var proxy *Proxy
	useProxy := func(_ *app.Config, dependencies *app.Dependencies) {
		direct := dependencies.Redis.Options()
		proxy = NewProxy(t, direct.Addr)
		client := redis.NewClient(&redis.Options{Addr: proxy.Address, Username: direct.Username, Password: direct.Password, DB: direct.DB})
		t.Cleanup(func() { _ = client.Close() })
		dependencies.Redis = client
	}
	server := NewServer(t, append(options, useProxy)...)
	return server, proxy
}

// NewServerWithDatabaseProxy is NewServer with a Proxy between the server and PostgreSQL.
func NewServerWithDatabaseProxy(t testing.TB, options ...Option) (*Server, *Proxy) {
	t.Helper()
	databaseConfig := *createDatabase(t)
	proxy := NewProxy(t, net.JoinHostPort(databaseConfig.Host, databaseConfig.Port))
	var err error
	databaseConfig.Host, databaseConfig.Port, err = net.SplitHostPort(proxy.Address)
	require.NoError(t, err)
	return NewServerOnDatabase(t, &databaseConfig, options...), proxy
}

// SetDown cuts all connections and refuses new ones, or accepts them again.
func (p *Proxy) SetDown(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = isDown
	if isDown {
		for _, connection := range p.connections {
			_ = connection.Close()
		}
		p.connections = nil
	}
}

func (p *Proxy) forwardConnection(client net.Conn, targetAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDown {
		_ = client.Close()
		return
	}
	target, err := net.Dial("tcp", targetAddress)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client, target)
	go copyAndClose(client, target)
	go copyAndClose(target, client)
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
