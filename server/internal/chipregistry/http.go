// Package chipregistry reaches outside microchip databases. docs/operations.md gives the contract.
package chipregistry

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"pawhail/server/internal/httpclient"
	"pawhail/server/internal/model"
)

// HTTPRegistry is a database that stores each chip at {baseURL}/{number}.
type HTTPRegistry struct {
	baseURL string
	token   string
}

// NewHTTPRegistry returns an adapter that sends token, if not empty, as a bearer token.
func NewHTTPRegistry(baseURL, token string) *HTTPRegistry {
	return &HTTPRegistry{baseURL: strings.TrimSuffix(baseURL, "/"), token: token}
}

// PutChip creates or replaces the record. Status 202 is no confirmation, so it counts as a failure.
func (r *HTTPRegistry) PutChip(ctx context.Context, record model.ChipRecord) error {
	return r.sendRequest(
		ctx,
		http.MethodPut,
		record.Number,
		record,
		http.StatusOK,
		http.StatusCreated,
		http.StatusNoContent,
	)
}

// DeleteChip removes the record. A record that is already absent counts as removed.
func (r *HTTPRegistry) DeleteChip(ctx context.Context, number string) error {
	return r.sendRequest(ctx, http.MethodDelete, number, nil, http.StatusOK, http.StatusNoContent, http.StatusNotFound)
}

func (r *HTTPRegistry) sendRequest(ctx context.Context, method, number string, body any, successStatuses ...int) error {
	status, err := httpclient.SendRequest(ctx, httpclient.Request{
		Method: method, URL: r.baseURL + "/" + number, BearerToken: r.token, Body: body,
	})
	if err != nil {
		return fmt.Errorf("%s chip record: %w", method, err)
	}
	if !slices.Contains(successStatuses, status) {
		return fmt.Errorf("%s chip record: status %d", method, status)
	}
	return nil
}
