package model

import (
	"strings"
	"unicode"

	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"
)

// NormalizeText trims multi-line text and removes the control characters and invalid UTF-8 that
// PostgreSQL would refuse or that would corrupt a terminal.
func NormalizeText(text string) string {
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\t' {
			return -1
		}
		return character
	}, strings.ToValidUTF8(text, "")))
}

// NormalizeLine is NormalizeText for single-line values: each run of white space becomes a space.
func NormalizeLine(text string) string {
	return strings.Join(strings.Fields(NormalizeText(text)), " ")
}

// normalizeOptional applies normalize to an optional value and turns an empty result into nil.
func normalizeOptional(text *string, normalize func(string) string) *string {
	return lo.EmptyableToPtr(normalize(lo.FromPtr(text)))
}

func requireText(field, text string) error {
	if strings.TrimSpace(foldTypedInput(text)) == "" {
		return NewFieldError(field, FieldRequired)
	}
	return nil
}

// foldTypedInput prepares an identifier for parsing: full-width forms and the digits of any script
// become ASCII, and invisible formatting characters are removed.
func foldTypedInput(input string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case unicode.Is(unicode.Cf, character):
			return -1
		case unicode.IsControl(character):
			return ' '
		case unicode.IsDigit(character):
			return '0' + getDigitValue(character)
		default:
			return character
		}
	}, norm.NFKC.String(input))
}

// getDigitValue relies on Unicode encoding decimal digits in contiguous runs from zero to nine.
func getDigitValue(digit rune) rune {
	firstDigit := digit
	for unicode.IsDigit(firstDigit - 1) {
		firstDigit--
	}
	return (digit - firstDigit) % 10
}

// removeSeparators removes the spaces and punctuation that people put between groups of digits.
func removeSeparators(input string) string {
	return strings.Map(func(character rune) rune {
		isSeparator := unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Quotation_Mark) ||
			strings.ContainsRune(".,:;*_/#=()·", character)
		if isSeparator {
			return -1
		}
		return character
	}, input)
}
