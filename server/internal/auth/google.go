package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"

	"google.golang.org/api/idtoken"
	"google.golang.org/api/option"

	"pawhail/server/internal/model"
)

var googleIssuers = []string{"accounts.google.com", "https://accounts.google.com"}

// GoogleVerifier verifies the ID tokens issued for one OAuth client.
type GoogleVerifier struct {
	validator *idtoken.Validator
	clientID  string
}

// NewGoogleVerifier returns a verifier that fetches Google's keys through httpClient.
func NewGoogleVerifier(ctx context.Context, clientID string, httpClient *http.Client) (*GoogleVerifier, error) {
	// idtoken skips the audience check when the audience is empty.
	if clientID == "" {
		return nil, errors.New("create Google verifier: clientID is empty")
	}
	validator, err := idtoken.NewValidator(ctx, option.WithHTTPClient(httpClient))
	if err != nil {
		return nil, fmt.Errorf("create Google verifier: %w", err)
	}
	return &GoogleVerifier{validator: validator, clientID: clientID}, nil
}

// VerifyIDToken checks the signature, audience, expiry and issuer, which idtoken leaves unchecked.
func (v *GoogleVerifier) VerifyIDToken(ctx context.Context, idToken string) (model.GoogleIdentity, error) {
	payload, err := v.validator.Validate(ctx, idToken, v.clientID)
	if _, isNetworkError := errors.AsType[*url.Error](err); isNetworkError {
		return model.GoogleIdentity{}, errors.Join(
			model.NewError(model.CodeUnavailable, "Google's keys are unreachable"),
			err,
		)
	}
	if err != nil || !slices.Contains(googleIssuers, payload.Issuer) || payload.Subject == "" {
		return model.GoogleIdentity{}, model.NewError(model.CodeUnauthorized, "idToken is invalid or expired")
	}
	identity := model.GoogleIdentity{Subject: payload.Subject}
	identity.Email, _ = payload.Claims["email"].(string)
	identity.EmailVerified, _ = payload.Claims["email_verified"].(bool)
	identity.HostedDomain, _ = payload.Claims["hd"].(string)
	return identity, nil
}
