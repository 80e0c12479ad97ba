package i18n

import (
	"encoding/json"
	"io/fs"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// readParameters returns the parameter names of each message in a catalog file, by message id.
func readParameters(t *testing.T, path string) map[string][]string {
	t.Helper()
	var messages map[string]json.RawMessage
	require.NoError(t, json.Unmarshal(lo.Must(localeFiles.ReadFile(path)), &messages))
	return lo.MapValues(messages, func(message json.RawMessage, _ string) []string {
		return slices.Sorted(
			slices.Values(lo.Uniq(regexp.MustCompile(`\{\{.+?\}\}`).FindAllString(string(message), -1))),
		)
	})
}

func TestCatalogs_MatchTheEnglishMessagesAndParameters(t *testing.T) {
	for _, path := range lo.Must(fs.Glob(localeFiles, "locales/*.json")) {
		baseName, _, _ := strings.Cut(path, ".")

		assert.Equal(t, readParameters(t, baseName+".en.json"), readParameters(t, path), path)
	}
}
