package auth

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"fmt"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/model"
)

const clientID = "client.apps.example"

var signingKey = lo.Must(rsa.GenerateKey(rand.Reader, 2048))

// keySetTransport answers every request with signingKey's public key, without any network.
type keySetTransport struct{}

func (keySetTransport) RoundTrip(*http.Request) (*http.Response, error) {
	modulus := base64.RawURLEncoding.EncodeToString(signingKey.N.Bytes())
	keySet := fmt.Sprintf(`{"keys": [{"kid": "test", "alg": "RS256", "e": "AQAB", "n": %q}]}`, modulus)
	return &http.Response{StatusCode: http.StatusOK, Body: io.NopCloser(strings.NewReader(keySet))}, nil
}

func verifyClaims(t *testing.T, key *rsa.PrivateKey, overrides jwt.MapClaims) (model.GoogleIdentity, error) {
	t.Helper()
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, lo.Assign(jwt.MapClaims{
		"iss": "https://accounts.google.com", "aud": clientID, "sub": "1", "exp": time.Now().Add(time.Hour).Unix(),
		"email": "owner@example.com", "email_verified": true, "hd": "example.com",
	}, overrides))
	token.Header["kid"] = "test"
	verifier := lo.Must(NewGoogleVerifier(t.Context(), clientID, &http.Client{Transport: keySetTransport{}}))
	return verifier.VerifyIDToken(t.Context(), lo.Must(token.SignedString(key)))
}

func TestVerifyIDToken_ReturnsTheIdentity(t *testing.T) {
	identity, err := verifyClaims(t, signingKey, nil)

	require.NoError(t, err)
	assert.Equal(
		t,
		model.GoogleIdentity{
			Subject:       "1",
			Email:         "owner@example.com",
			EmailVerified: true,
			HostedDomain:  "example.com",
		},
		identity,
	)
}

func TestVerifyIDToken_RejectsAWrongClaim(t *testing.T) {
	for name, value := range map[string]any{"aud": "another-client", "iss": "https://example.com", "exp": 1, "sub": ""} {
		_, err := verifyClaims(t, signingKey, jwt.MapClaims{name: value})

		assert.True(t, model.HasCode(err, model.CodeUnauthorized), name)
	}
}

func TestVerifyIDToken_RejectsAnotherKey(t *testing.T) {
	_, err := verifyClaims(t, lo.Must(rsa.GenerateKey(rand.Reader, 2048)), nil)

	assert.True(t, model.HasCode(err, model.CodeUnauthorized))
}

func TestNewGoogleVerifier_RequiresAClientID(t *testing.T) {
	_, err := NewGoogleVerifier(t.Context(), "", &http.Client{Transport: keySetTransport{}})

	assert.ErrorContains(t, err, "clientID")
}
