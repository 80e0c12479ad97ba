package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/test/testserver"
)

func dialSocket(t *testing.T, server *testserver.Server, token string) *websocket.Conn {
	t.Helper()
	header := http.Header{"Accept-Encoding": {"gzip"}}
	socket, response, err := websocket.DefaultDialer.Dial(
		strings.Replace(server.URL, "http", "ws", 1)+"/events",
		header,
	)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(time.Minute)))
	require.NoError(t, socket.WriteJSON(body{"token": token}))
	return socket
}

// connectSocket returns once the server has subscribed the socket.
func connectSocket(t *testing.T, server *testserver.Server, owner *testserver.Owner) *websocket.Conn {
	t.Helper()
	socket := dialSocket(t, server, owner.Token)
	_, _, err := socket.ReadMessage()
	require.NoError(t, err)
	return socket
}

// readResource skips "all", which also follows the instance's own subscription to Redis.
func readResource(t *testing.T, socket *websocket.Conn) string {
	t.Helper()
	frame := struct{ Resource string }{"all"}
	for frame.Resource == "all" {
		require.NoError(t, socket.ReadJSON(&frame))
	}
	return frame.Resource
}

func TestRealtime_ScanReachesASocketOnAnotherInstance(t *testing.T) {
	fixture := createPetFixture(t)
	socket := connectSocket(t, fixture.StartSecondInstance(), fixture.owner)

	fixture.scanTag()

	assert.Equal(t, "scans", readResource(t, socket))
}

func TestRealtime_ClosesWithoutAValidToken(t *testing.T) {
	server := testserver.Start(t)

	_, _, err := dialSocket(t, server, "invalid").ReadMessage()

	assert.True(t, websocket.IsUnexpectedCloseError(err), "error: %v", err)
}

func TestRealtime_ClosesAfterSignOut(t *testing.T) {
	fixture := createPetFixture(t)
	socket := connectSocket(t, fixture.Server, fixture.owner)
	fixture.owner.Delete("/auth/session").RequireSuccess()

	fixture.scanTag()

	_, _, err := socket.ReadMessage()
	assert.True(t, websocket.IsUnexpectedCloseError(err), "error: %v", err)
}
