package realtime

import (
	"context"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"pawhail/server/internal/model"
)

const (
	frameTimeout      = 10 * time.Second
	pingInterval      = 30 * time.Second
	maxFrameSizeBytes = 2048
)

// Authenticator resolves a bearer token.
type Authenticator interface {
	AuthenticateToken(ctx context.Context, token string) (model.Session, error)
}

// The first frame carries the credential and no cookie is read, so the origin does not matter.
var upgrader = websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}

// NewHandler serves the WebSocket route. The client sends {"token"} and then receives {"resource"}
// frames, the first of which is "all".
func (h *Hub) NewHandler(authenticator Authenticator) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		socket, err := upgrader.Upgrade(writer, request, nil)
		if err != nil {
			// Upgrade has written the error response.
			return
		}
		defer socket.Close()
		if err := h.serveSocket(request.Context(), socket, authenticator); err != nil {
			h.logger.Debug("WebSocket closed", "error", err)
		}
	}
}

// serveSocket is the socket's only writer, as gorilla/websocket requires.
func (h *Hub) serveSocket(ctx context.Context, socket *websocket.Conn, authenticator Authenticator) error {
	token, err := readToken(socket)
	if err != nil {
		return err
	}
	session, err := authenticator.AuthenticateToken(ctx, token)
	if err != nil {
		return err
	}

	ctx, disconnect := context.WithCancel(ctx)
	defer disconnect()
	connection := &subscriber{resources: make(chan model.Resource, subscriberBufferSize), disconnect: disconnect}
	h.addSubscriber(session.UserID, connection)
	defer h.removeSubscriber(session.UserID, connection)
	connection.sendResource(resourceAll)
	go func() {
		readUntilClosed(socket)
		disconnect()
	}()

	ticker := time.NewTicker(pingInterval)
	defer ticker.Stop()
	for err == nil {
		select {
		case <-ctx.Done():
			return nil
		case resource := <-connection.resources:
			// Checking the session for each frame ends the stream at sign-out or account deletion.
			if _, err = authenticator.AuthenticateToken(ctx, token); err == nil {
				err = writeResource(socket, resource)
			}
		case <-ticker.C:
			err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(frameTimeout))
		}
	}
	return err
}

func readToken(socket *websocket.Conn) (string, error) {
	socket.SetReadLimit(maxFrameSizeBytes)
	if err := socket.SetReadDeadline(time.Now().Add(frameTimeout)); err != nil {
		return "", err
	}
	var frame struct {
		Token string `json:"token"`
	}
	err := socket.ReadJSON(&frame)
	return frame.Token, err
}

func writeResource(socket *websocket.Conn, resource model.Resource) error {
	if err := socket.SetWriteDeadline(time.Now().Add(frameTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(map[string]model.Resource{"resource": resource})
}

// readUntilClosed processes control frames, and returns when the peer closes or stops answering pings.
func readUntilClosed(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pingInterval + frameTimeout)) }
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.NextReader()
	}
}
