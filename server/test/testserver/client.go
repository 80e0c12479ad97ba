package testserver

import (
	"bytes"
	"encoding/json"
	"html"
	"io"
	"maps"
	"net/http"
	"net/http/cookiejar"
	"net/url"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/api/openapi"
)

// Body is a JSON request body.
type Body = map[string]any

// Client sends requests with a cookie jar of its own, like one browser or one phone.
type Client struct {
	Header     http.Header
	BaseURL    string
	httpClient *http.Client
	t          *testing.T
}

// Response is a response that has been read to its end.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      *testing.T
}

// NewClient returns an anonymous client.
func (s *Server) NewClient() *Client {
	// A connection that was opened but never used would delay the server's shutdown.
	httpClient := &http.Client{Jar: lo.Must(cookiejar.New(nil)), Transport: &http.Transport{DisableKeepAlives: true}}
	return &Client{Header: http.Header{}, BaseURL: s.URL, httpClient: httpClient, t: s.t}
}

// SendRequest sends a raw body.
func (c *Client) SendRequest(method, path, contentType string, body io.Reader) Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.BaseURL+path, body)
	require.NoError(c.t, err)
	maps.Copy(request.Header, c.Header)
	request.Header.Set("Content-Type", contentType)
	response, err := c.httpClient.Do(request)
	require.NoError(c.t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: content, t: c.t}
}

// SendJSON sends body, unless it is nil, as JSON.
func (c *Client) SendJSON(method, path string, body Body) Response {
	c.t.Helper()
	var content []byte
	if body != nil {
		content = lo.Must(json.Marshal(body))
	}
	return c.SendRequest(method, path, "application/json", bytes.NewReader(content))
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.SendJSON(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body Body) Response {
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body Body) Response { return c.SendJSON(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body Body) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.SendJSON(http.MethodDelete, path, nil) }

// PostForm submits an HTML form and follows its redirect.
func (c *Client) PostForm(path string, form url.Values) Response {
	return c.SendRequest(http.MethodPost, path, "application/x-www-form-urlencoded", strings.NewReader(form.Encode()))
}

// GetText returns the body with its HTML entities decoded.
func (r Response) GetText() string {
	return html.UnescapeString(string(r.Body))
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() Response {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, string(r.Body))
	return r
}

// RequireProblem fails the test unless the response is a problem with this status and code.
func (r Response) RequireProblem(status int, code openapi.ErrorCode) openapi.Problem {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, string(r.Body))
	var problem openapi.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &problem))
	require.Equal(r.t, code, problem.Code)
	return problem
}

// RequireFieldError fails the test unless the response refuses exactly this field.
func (r Response) RequireFieldError(field string, code openapi.FieldErrorCode) {
	r.t.Helper()
	problem := r.RequireProblem(http.StatusBadRequest, "invalid_request")
	require.Equal(r.t, &[]openapi.FieldError{{Field: field, Code: code}}, problem.Errors)
}

// DecodeBody requires success and decodes the JSON body.
func DecodeBody[Value any](response Response) Value {
	response.t.Helper()
	var value Value
	require.NoError(response.t, json.Unmarshal(response.RequireSuccess().Body, &value))
	return value
}

// DecodeItems requires success and decodes the items of a page.
func DecodeItems[Item any](response Response) []Item {
	response.t.Helper()
	return DecodeBody[struct{ Items []Item }](response).Items
}
