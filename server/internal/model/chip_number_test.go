package model

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var validChipInputs = map[string]string{
	"985 120 018 088 900":           "985120018088900",
	"985.120.018.088.900":           "985120018088900",
	"985–120018088900":              "985120018088900",
	"985,120,018,088,900.00":        "985120018088900",
	"985120018088900.0":             "985120018088900",
	`="985120018088900"`:            "985120018088900",
	"Microchip No: 985120018088900": "985120018088900",
	"ISO 11784/5 985120018088900":   "985120018088900",
	"985120018088900 (FDX-B)":       "985120018088900",
	"９８５１２００１８０８８９００":               "985120018088900",
	"\ufeff985\u00a0120018088900":   "985120018088900",
	"3D9.1BF1A2B3C4":                "985120018088900",
	"3d91bf1a2b3c4":                 "985120018088900",
	"384.0000000010":                "900000000000016",
	"LA 982 000001088420\r\n":       "982000001088420",
	"040098100000001":               "040098100000001",
	"AVID*012*345*678":              "012345678",
	"٠١٢٣٤٥٦٧٨":                     "012345678",
	"FDX-A 0a01234567":              "0A01234567",
	"00-0123-ABCD":                  "000123ABCD",
	"4512345E14":                    "4512345E14",
}

var invalidChipInputs = map[string]FieldCode{
	" ":                FieldRequired,
	"98512001808890":   FieldChipDigitMissing,
	"98512001808890.0": FieldChipDigitMissing,
	"9851200180889001": FieldChipDigitExtra,
	"9.85121E+14":      FieldChipRounded,
	"9,85121e14":       FieldChipRounded,
	"3840000000010":    FieldChipInvalidLength,
	"985.1200180889":   FieldChipInvalidLength,
	"98512OO18088900":  FieldChipInvalidLength,
	"hello world":      FieldChipInvalidCharacter,
	"985120018088900🐶": FieldChipInvalidCharacter,
}

func TestParseChipNumber_NormalizesValidInput(t *testing.T) {
	for input, expected := range validChipInputs {
		actual, err := ParseChipNumber(input)

		require.NoError(t, err, input)
		assert.Equal(t, expected, actual, input)
	}
}

func TestParseChipNumber_NamesTheFault(t *testing.T) {
	for input, expected := range invalidChipInputs {
		_, err := ParseChipNumber(input)

		assert.Equal(t, expected, AsError(err).FieldCode, input)
	}
}

func TestParseChipNumber_ReadsEveryFormOfARandomNumber(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	for range 1000 {
		prefix, serial := random.IntN(1000), random.Int64N(1<<38)
		expected := fmt.Sprintf("%03d%012d", prefix, serial)
		for _, input := range []string{FormatChipNumber(expected), "FDX-B " + expected, fmt.Sprintf("%03X.%010X", prefix, serial)} {
			assert.Equal(t, expected, lo.Must(ParseChipNumber(input)), input)
		}
	}
}

func FuzzParseChipNumber(f *testing.F) {
	for _, input := range slices.Concat(lo.Keys(validChipInputs), lo.Keys(invalidChipInputs), []string{"A-VID12345"}) {
		f.Add(input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		number, err := ParseChipNumber(input)
		if err != nil {
			require.Equal(t, "number", AsError(err).Field)
			return
		}
		require.Regexp(t, `^(\d{15}|[0-9A-Z]{9,10})$`, number)
		reparsed, err := ParseChipNumber(number)
		require.NoError(t, err, "a stored number must be found by typing it")
		require.Equal(t, number, reparsed)
	})
}
