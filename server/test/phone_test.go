package test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
	"pawhail/server/test/testserver"
)

func requestPhoneCode(t *testing.T, fixture petFixture, phone string) string {
	t.Helper()
	fixture.owner.Post("/me/phone/code", body{"phone": phone}).RequireSuccess()
	return findInLatestNotification(t, fixture.Server, model.ChannelSMS, `\d{6}`)
}

func TestPhone_IsVerifiedInE164Form(t *testing.T) {
	fixture := createPetFixture(t)
	code := requestPhoneCode(t, fixture, "(202) 555-0142")

	user := testserver.DecodeBody[openapi.User](fixture.owner.Post("/me/phone/verify", body{"code": code}))

	assert.Equal(t, "+12025550142", user.Phone.MustGet())
	assert.True(t, user.PhoneVerified)
}

func TestPhone_ChangeClearsVerification(t *testing.T) {
	fixture := createPetFixture(t)

	user := testserver.DecodeBody[openapi.User](fixture.owner.Post("/me/phone/code", body{"phone": "+12025550142"}))

	assert.False(t, user.PhoneVerified)
}

func TestPhone_CodeDoesNotVerifyAnotherNumber(t *testing.T) {
	fixture := createPetFixture(t)

	firstCode := requestPhoneCode(t, fixture, "+12025550142")
	requestPhoneCode(t, fixture, "+12025550143")

	fixture.owner.Post("/me/phone/verify", body{"code": firstCode}).
		RequireProblem(http.StatusUnauthorized, "invalid_code")
}

func TestPhone_StaysVerifiedWhenTheGatewayFails(t *testing.T) {
	fixture := createPetFixture(t)
	fixture.Gateway.SetError(errors.New("gateway is down"))

	fixture.owner.Post("/me/phone/code", body{"phone": "+12025550142"}).
		RequireProblem(http.StatusServiceUnavailable, "unavailable")

	assert.True(t, testserver.DecodeBody[openapi.User](fixture.owner.Get("/me")).PhoneVerified)
}
