package model

import (
	"crypto/rand"
	"math/big"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

// Lengths of the two kinds of code that open a public profile.
const (
	TagCodeLength  = 10
	PublicIDLength = 8
)

// codeAlphabet omits 0, 1, I, L and O, which are misread on a worn tag.
const codeAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"

var profileURLPattern = regexp.MustCompile(`/P/([^/?#]+)`)

// NewID returns a time-ordered UUID, which keeps inserts at the end of an index.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// GenerateCode returns a random tag code or public id of the given length.
func GenerateCode(length int) string {
	return generateRandomString(codeAlphabet, length)
}

// ParseCode extracts a tag code or public id from typed input or from a profile URL.
func ParseCode(input string) (code string, ok bool) {
	code = strings.ToUpper(foldTypedInput(input))
	if match := profileURLPattern.FindStringSubmatch(code); match != nil {
		code = match[1]
	}
	// The app shows a public id after the label "ID". No code contains an I.
	code = strings.TrimPrefix(removeSeparators(code), "ID")
	hasValidLength := len(code) == TagCodeLength || len(code) == PublicIDLength
	if !hasValidLength || strings.Trim(code, codeAlphabet) != "" {
		return "", false
	}
	return code, true
}

func generateRandomString(alphabet string, length int) string {
	characters := make([]byte, length)
	for index := range characters {
		characters[index] = alphabet[lo.Must(rand.Int(rand.Reader, big.NewInt(int64(len(alphabet))))).Int64()]
	}
	return string(characters)
}
