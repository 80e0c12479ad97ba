package model

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
)

const (
	isoNumberLength = 15
	// An ISO 11784 number is a 3-digit country or manufacturer code and a 38-bit serial number.
	maxISOPrefix     = 999
	isoSerialBitSize = 38
)

var (
	// A short label could begin a legacy code, so it counts only as a whole word.
	chipLabelPattern = regexp.MustCompile(`\b(FDX[- ]?[AB]|HDX|AVID|TROVAN|HOME ?AGAIN|DATAMARS|PETLINK|` +
		`24 ?PETWATCH|(MICRO)?CHIP|NUMBER|ISO( ?1178[45](/(1178)?5)?\b)?|(LA|LR|ID|NO|AKC)\b)`)
	scientificNotationPattern = regexp.MustCompile(`^\d([.,]\d+ ?E ?\+? ?| ?E ?\+ ?)\d{1,3}$`)
	zeroFractionPattern       = regexp.MustCompile(`^(\d+|\d{1,3}(,\d{3})+)[.,]00?$`)
	hexadecimalISOPattern     = regexp.MustCompile(`^[0-9A-F]{13}$`)
	legacyNumberPattern       = regexp.MustCompile(`^[0-9A-Z]{9,10}$`)
	alphanumericPattern       = regexp.MustCompile(`^[0-9A-Z]+$`)
	digitsPattern             = regexp.MustCompile(`^\d+$`)
	wordPattern               = regexp.MustCompile(`^[A-F]*[G-Z][A-Z]*$`)
)

var chipBrandsByPrefix = map[string]string{
	"985": "HomeAgain",
	"982": "24Petwatch",
	"981": "PetLink (Datamars)",
	"977": "AVID",
	"956": "AKC Reunite (Trovan)",
	"933": "BuddyID",
	"987": "SmartTag",
}

// ParseChipNumber turns what a person typed or a reader printed into 15 digits or a legacy code of
// 9 or 10 upper-case characters. Its errors are on the field "number".
func ParseChipNumber(input string) (string, error) {
	text := strings.ToUpper(NormalizeLine(foldTypedInput(input)))
	if text == "" {
		return "", NewFieldError("number", FieldRequired)
	}
	text = strings.Trim(chipLabelPattern.ReplaceAllString(text, " "), ` :#='"`)
	if scientificNotationPattern.MatchString(text) {
		return "", NewFieldError("number", FieldChipRounded)
	}
	number := removeSeparators(zeroFractionPattern.ReplaceAllString(text, "$1"))
	isNumeric := digitsPattern.MatchString(number)

	// Thirteen decimal digits are hexadecimal only in the reader's form, with one dot after the third.
	if !isNumeric || strings.LastIndex(text, ".") == 3 {
		if isoNumber, ok := convertHexadecimalISO(number); ok {
			return isoNumber, nil
		}
	}

	switch {
	case !alphanumericPattern.MatchString(number),
		wordPattern.MatchString(number),
		chipLabelPattern.MatchString(number):
		return "", NewFieldError("number", FieldChipInvalidCharacter)
	case isNumeric && len(number) == isoNumberLength, legacyNumberPattern.MatchString(number):
		return number, nil
	case isNumeric && len(number) == isoNumberLength-1:
		return "", NewFieldError("number", FieldChipDigitMissing)
	case isNumeric && len(number) == isoNumberLength+1:
		return "", NewFieldError("number", FieldChipDigitExtra)
	default:
		return "", NewFieldError("number", FieldChipInvalidLength)
	}
}

// convertHexadecimalISO converts 3 and 10 hexadecimal digits to the 15-digit decimal form.
func convertHexadecimalISO(number string) (isoNumber string, ok bool) {
	if !hexadecimalISOPattern.MatchString(number) {
		return "", false
	}
	prefix, prefixErr := strconv.ParseUint(number[:3], 16, 16)
	serial, serialErr := strconv.ParseUint(number[3:], 16, isoSerialBitSize)
	if prefixErr != nil || serialErr != nil || prefix > maxISOPrefix {
		return "", false
	}
	return fmt.Sprintf("%03d%012d", prefix, serial), true
}

// GuessChipBrand returns the brand that an ISO number's prefix suggests, or "".
func GuessChipBrand(number string) string {
	if len(number) != isoNumberLength {
		return ""
	}
	return chipBrandsByPrefix[number[:3]]
}

// FormatChipNumber splits a parsed number into groups of three, or of five for 10 characters.
func FormatChipNumber(number string) string {
	groupSize := 3
	if len(number)%groupSize != 0 {
		groupSize = 5
	}
	var groups []string
	for start := 0; start < len(number); start += groupSize {
		groups = append(groups, number[start:min(start+groupSize, len(number))])
	}
	return strings.Join(groups, " ")
}
