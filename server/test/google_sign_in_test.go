package test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/config"
	"pawhail/server/internal/model"
	"pawhail/server/internal/service"
	"pawhail/server/test/testserver"
)

// fakeGoogleVerifier maps each ID token to its identity.
type fakeGoogleVerifier map[string]model.GoogleIdentity

func (v fakeGoogleVerifier) VerifyIDToken(_ context.Context, idToken string) (model.GoogleIdentity, error) {
	return v[idToken], nil
}

func withGoogleIdentities(_ *config.Config, dependencies *service.Dependencies) {
	dependencies.Google = fakeGoogleVerifier{
		"gmail":         {Subject: "1", Email: "owner@gmail.com", EmailVerified: true},
		"renamed":       {Subject: "1", Email: "renamed@example.com"},
		"other subject": {Subject: "2", Email: "owner@gmail.com", EmailVerified: true},
		"workspace":     {Subject: "3", Email: "owner@example.com", EmailVerified: true, HostedDomain: "example.com"},
		"external":      {Subject: "4", Email: "owner@example.com", EmailVerified: true},
		"unverified":    {Subject: "5", Email: "unverified@gmail.com"},
	}
}

func signInWithGoogle(server *testserver.Server, idToken string) testserver.Response {
	return server.NewClient().Post("/auth/google", body{"idToken": idToken})
}

func TestGoogleSignIn_LinksAddressThatGoogleHosts(t *testing.T) {
	for idToken, email := range map[string]string{"gmail": "owner@gmail.com", "workspace": "owner@example.com"} {
		t.Run(idToken, func(t *testing.T) {
			server := testserver.Start(t, withGoogleIdentities)
			expected := signIn(t, server, email).User

			assert.Equal(
				t,
				expected.ID,
				testserver.DecodeBody[openapi.Session](signInWithGoogle(server, idToken)).User.ID,
			)
		})
	}
}

func TestGoogleSignIn_MatchesBySubject(t *testing.T) {
	server := testserver.Start(t, withGoogleIdentities)
	expected := testserver.DecodeBody[openapi.Session](signInWithGoogle(server, "gmail")).User

	assert.Equal(t, expected.ID, testserver.DecodeBody[openapi.Session](signInWithGoogle(server, "renamed")).User.ID)
}

func TestGoogleSignIn_AsksForEmailCodeOtherwise(t *testing.T) {
	server := testserver.Start(t, withGoogleIdentities)
	signInWithGoogle(server, "gmail").RequireSuccess()

	for _, idToken := range []string{"external", "unverified", "other subject"} {
		signInWithGoogle(server, idToken).RequireProblem(http.StatusForbidden, "email_code_required")
	}
}
