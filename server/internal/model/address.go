package model

import (
	"net/mail"
	"strings"

	"github.com/nyaruka/phonenumbers"
)

// ParseEmail returns the trimmed, lower-case address, or an error on the given field.
func ParseEmail(field, input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(foldTypedInput(input)))
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || !strings.Contains(domain, ".") {
		return "", NewFieldError(field, FieldInvalidEmail)
	}
	return email, nil
}

// ParsePhone returns the number in E.164 form, or an error on the given field. A number without a
// country code is read as a national number of region, an ISO 3166 code.
func ParsePhone(field, input, region string) (string, error) {
	number, err := phonenumbers.Parse(foldTypedInput(input), region)
	if err != nil || phonenumbers.IsPossibleNumberWithReason(number) != phonenumbers.IS_POSSIBLE {
		return "", NewFieldError(field, FieldInvalidPhone)
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}

// FormatPhone groups the digits of an E.164 number for display.
func FormatPhone(phone string) string {
	number, err := phonenumbers.Parse(phone, "")
	if err != nil {
		return phone
	}
	return phonenumbers.Format(number, phonenumbers.INTERNATIONAL)
}

// GetPhoneRegion returns the main region of an E.164 number's country code, or "" without a number.
func GetPhoneRegion(phone string) string {
	number, err := phonenumbers.Parse(phone, "")
	if err != nil {
		return ""
	}
	return phonenumbers.GetRegionCodeForCountryCode(int(number.GetCountryCode()))
}
