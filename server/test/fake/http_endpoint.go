package fake

import (
	"io"
	"net/http"
	"net/http/httptest"

	"github.com/samber/lo"
)

// HTTPEndpoint is a loopback server that gives one fixed response and records the last request.
type HTTPEndpoint struct {
	*httptest.Server
	LastRequest *http.Request
	LastBody    string
}

// StartHTTPEndpoint serves until the test ends.
func StartHTTPEndpoint(test interface{ Cleanup(func()) }, status int, responseBody string) *HTTPEndpoint {
	endpoint := &HTTPEndpoint{}
	endpoint.Server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		endpoint.LastRequest, endpoint.LastBody = request, string(lo.Must(io.ReadAll(request.Body)))
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, responseBody)
	}))
	test.Cleanup(endpoint.Close)
	return endpoint
}
