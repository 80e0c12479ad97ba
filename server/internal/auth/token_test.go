package auth

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"pawhail/server/internal/model"
)

func TestVerifyToken_RejectsTokensThatAreNotItsOwn(t *testing.T) {
	signer := NewSigner("secret", time.Now)
	earlierSigner := NewSigner("secret", func() time.Time { return time.Now().Add(-2 * time.Hour) })

	for name, token := range map[string]string{
		"another audience": lo.Must(signer.SignToken("preview", "subject", 0)),
		"another secret":   lo.Must(NewSigner("other", time.Now).SignToken("session", "subject", 0)),
		"expired":          lo.Must(earlierSigner.SignToken("session", "subject", time.Hour)),
		"unsigned":         lo.Must(jwt.NewWithClaims(jwt.SigningMethodNone, jwt.MapClaims{"aud": "session"}).SignedString(jwt.UnsafeAllowNoneSignatureType)),
	} {
		_, err := signer.VerifyToken("session", token)

		assert.True(t, model.HasCode(err, model.CodeUnauthorized), name)
	}
}
