package test

import (
	"fmt"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
	"pawhail/server/test/testserver"
)

const signInEmail = "owner@example.com"

func requestSignInCode(t *testing.T, server *testserver.Server, email string) string {
	t.Helper()
	server.NewClient().Post("/auth/code", body{"email": email}).RequireSuccess()
	return findInLatestNotification(t, server, model.ChannelEmail, `\d{6}`)
}

func verifySignInCode(server *testserver.Server, email, code string) testserver.Response {
	return server.NewClient().Post("/auth/verify", body{"email": email, "code": code})
}

func signIn(t *testing.T, server *testserver.Server, email string) openapi.Session {
	t.Helper()
	return testserver.DecodeBody[openapi.Session](verifySignInCode(server, email, requestSignInCode(t, server, email)))
}

func TestSignIn_CreatesAccountWithAlertsOnAndNoDisplayName(t *testing.T) {
	server := testserver.Start(t)

	user := signIn(t, server, signInEmail).User

	assert.True(t, user.PushEnabled)
	assert.True(t, user.SmsEnabled)
	assert.Empty(t, user.DisplayName)
}

func TestSignIn_AcceptsAddressAndCodeAsTyped(t *testing.T) {
	server := testserver.Start(t)
	expected := signIn(t, server, signInEmail).User
	code := requestSignInCode(t, server, " Owner@Example.com ")

	session := testserver.DecodeBody[openapi.Session](
		verifySignInCode(server, "OWNER@example.com", code[:3]+" "+code[3:]),
	)

	assert.Equal(t, expected.ID, session.User.ID)
}

func TestSignIn_RejectsMalformedEmail(t *testing.T) {
	server := testserver.Start(t)

	server.NewClient().
		Post("/auth/code", body{"email": "owner@example.com\r\nBcc: x@example.com"}).
		RequireFieldError("email", "invalid_email")
}

func TestSignIn_SendsCodeInRequestedLanguage(t *testing.T) {
	server := testserver.Start(t)

	server.NewClient().Post("/auth/code", body{"email": signInEmail, "locale": "es"}).RequireSuccess()

	assert.Contains(t, server.ListSent(model.ChannelEmail)[0].Title, "Tu código")
}

func TestSignIn_RejectsExpiredCode(t *testing.T) {
	server := testserver.Start(t)
	code := requestSignInCode(t, server, signInEmail)

	server.Clock.AdvanceBy(10 * time.Minute)

	verifySignInCode(server, signInEmail, code).RequireProblem(http.StatusUnauthorized, "invalid_code")
}

func TestSignIn_AllowsFiveAttempts(t *testing.T) {
	for wrongAttemptCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusUnauthorized} {
		t.Run(strconv.Itoa(wrongAttemptCount), func(t *testing.T) {
			server := testserver.Start(t)
			code := requestSignInCode(t, server, signInEmail)
			for range wrongAttemptCount {
				verifySignInCode(server, signInEmail, "wrong").RequireProblem(http.StatusUnauthorized, "invalid_code")
			}

			assert.Equal(t, expectedStatus, verifySignInCode(server, signInEmail, code).Status)
		})
	}
}

func TestSignIn_ConsumesCodeOnceUnderConcurrency(t *testing.T) {
	server := testserver.Start(t)
	code := requestSignInCode(t, server, signInEmail)

	statusCounts := sendConcurrently(
		5,
		func(int) testserver.Response { return verifySignInCode(server, signInEmail, code) },
	)

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 4}, statusCounts)
}

func TestSignIn_LimitsCodesPerAddress(t *testing.T) {
	server := testserver.Start(t)
	for range 5 {
		requestSignInCode(t, server, signInEmail)
	}

	response := server.NewClient().Post("/auth/code", body{"email": signInEmail})

	response.RequireProblem(http.StatusTooManyRequests, "rate_limited")
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestSignIn_LimitsRequestsPerIPDespiteForwardedHeader(t *testing.T) {
	server := testserver.Start(t)

	client := server.NewClient()
	var response testserver.Response
	for index := range 210 {
		client.Header.Set("X-Forwarded-For", fmt.Sprintf("192.0.2.%d", index))
		response = client.Post("/auth/code", body{"email": fmt.Sprintf("owner%d@example.com", index)})
	}

	response.RequireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestSession_IsRevokedBySignOut(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateOwner()

	owner.Delete("/auth/session").RequireSuccess()

	owner.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthorized")
}

func TestSession_IsRenewedByUse(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateOwner()
	server.Clock.AdvanceBy(300 * 24 * time.Hour)
	owner.Get("/me").RequireSuccess()

	server.Clock.AdvanceBy(300 * 24 * time.Hour)

	assert.Equal(t, http.StatusOK, owner.Get("/me").Status)
}

func TestSession_ExpiresAfterAYearWithoutUse(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateOwner()

	server.Clock.AdvanceBy(366 * 24 * time.Hour)

	owner.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthorized")
}

func TestSignIn_AcceptsCodeUntilItExpires(t *testing.T) {
	server := testserver.Start(t)
	code := requestSignInCode(t, server, signInEmail)

	server.Clock.AdvanceBy(10*time.Minute - time.Second)

	assert.Equal(t, http.StatusOK, verifySignInCode(server, signInEmail, code).Status)
}
