// Package httpclient sends the server's requests to gateways and chip databases.
package httpclient

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"
)

const maxResponseSizeBytes = 1 << 20

var client = &http.Client{
	Transport: &http.Transport{Proxy: http.ProxyFromEnvironment, MaxIdleConnsPerHost: 32, IdleConnTimeout: time.Minute},
	// Following a redirect turns a write into a GET, whose 200 would be mistaken for success.
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Request describes one call.
type Request struct {
	Method      string
	URL         string
	BearerToken string
	// Body is sent as JSON unless it is nil.
	Body any
	// ResponseBody receives the JSON of a 200 response unless it is nil.
	ResponseBody any
}

// SendRequest returns the response status. Its errors omit the URL, which can hold a password or a
// phone number.
func SendRequest(ctx context.Context, request Request) (status int, err error) {
	httpRequest, err := buildRequest(ctx, request)
	if err != nil {
		return 0, removeURL(err)
	}
	response, err := client.Do(httpRequest)
	if err != nil {
		return 0, removeURL(err)
	}
	defer response.Body.Close()

	content, err := io.ReadAll(io.LimitReader(response.Body, maxResponseSizeBytes))
	if err != nil {
		return 0, fmt.Errorf("read response: %w", err)
	}
	if request.ResponseBody != nil && response.StatusCode == http.StatusOK {
		if err := json.Unmarshal(content, request.ResponseBody); err != nil {
			return 0, fmt.Errorf("decode response: %w", err)
		}
	}
	return response.StatusCode, nil
}

func buildRequest(ctx context.Context, request Request) (*http.Request, error) {
	var body bytes.Buffer
	if request.Body != nil {
		if err := json.NewEncoder(&body).Encode(request.Body); err != nil {
			return nil, fmt.Errorf("encode request: %w", err)
		}
	}
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, request.URL, &body)
	if err != nil {
		return nil, err
	}
	if request.Body != nil {
		httpRequest.Header.Set("Content-Type", "application/json")
	}
	if request.BearerToken != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+request.BearerToken)
	}
	return httpRequest, nil
}

func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
