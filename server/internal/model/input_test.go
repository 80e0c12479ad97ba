package model

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

func TestParseCode_AcceptsTypedForms(t *testing.T) {
	for _, input := range []string{"H7K2M9QXD4", "h7k2m 9qxd4", " H7K2M-9QXD4\n", "https://example.com/p/h7k2m9qxd4/?e=1#found"} {
		code, _ := ParseCode(input)

		assert.Equal(t, "H7K2M9QXD4", code, input)
	}
}

func TestParseCode_RejectsOtherInput(t *testing.T) {
	for _, input := range []string{"", "H7K2M9QXD", "H7K2M0QXD4", "https://example.com/", "H7K2\x00éQXD4"} {
		_, ok := ParseCode(input)

		assert.False(t, ok, input)
	}
}

func TestParsePhone_AcceptsTypedForms(t *testing.T) {
	for _, input := range []string{"(202) 555-0142", "202.555.0142", "\u202a+1 202 555 0142\u202c", "1-202-555-0142", "２０２５５５０１４２"} {
		assert.Equal(t, "+12025550142", lo.Must(ParsePhone("phone", input, "US")), input)
	}
}

func TestParsePhone_RejectsANumberWithoutAreaCode(t *testing.T) {
	_, err := ParsePhone("phone", "555-0142", "US")

	assert.Equal(t, FieldInvalidPhone, AsError(err).FieldCode)
}

func TestParseEmail_RejectsAnythingButOneAddress(t *testing.T) {
	for _, input := range []string{"owner", "owner@example", "a@example.com, b@example.com", "Owner <owner@example.com>"} {
		_, err := ParseEmail("email", input)

		assert.Equal(t, FieldInvalidEmail, AsError(err).FieldCode, input)
	}
}

func TestGenerateCode_HasNoAmbiguousCharacter(t *testing.T) {
	assert.NotRegexp(t, `[01ILO]`, GenerateCode(10_000))
}
