// Package auth signs the server's own tokens and verifies Google ID tokens.
package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"pawhail/server/internal/model"
)

// Signer issues and verifies HS256 tokens and hashes verification codes with one secret.
type Signer struct {
	secret []byte
	now    func() time.Time
}

// NewSigner returns a Signer that checks expiry against now.
func NewSigner(secret string, now func() time.Time) *Signer {
	return &Signer{secret: []byte(secret), now: now}
}

// SignToken returns a JWT for one audience. With a lifetime of 0, the token has no expiry.
func (s *Signer) SignToken(audience, subject string, lifetime time.Duration) (string, error) {
	claims := jwt.RegisteredClaims{Audience: jwt.ClaimStrings{audience}, Subject: subject}
	if lifetime > 0 {
		claims.ExpiresAt = jwt.NewNumericDate(s.now().Add(lifetime))
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return "", fmt.Errorf("sign %s token: %w", audience, err)
	}
	return token, nil
}

// VerifyToken returns the subject of a valid token for the audience, or a CodeUnauthorized error.
func (s *Signer) VerifyToken(audience, token string) (subject string, err error) {
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithAudience(audience),
		jwt.WithTimeFunc(s.now))
	if err != nil {
		return "", model.NewError(model.CodeUnauthorized, "%s token is missing, invalid or expired", audience)
	}
	return claims.Subject, nil
}

// HashCode is keyed, because a plain hash of six digits could be reversed from a database dump.
func (s *Signer) HashCode(subject, code string) []byte {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte("verification code\x00" + subject + "\x00" + code))
	return mac.Sum(nil)
}
