//go:build kannel

package notify

import (
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"strings"
	"testing"
	"text/template"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"pawhail/server/internal/model"
	"pawhail/server/test/process"
)

// The paths are those of Debian's packages kannel and kannel-extras.
const (
	bearerboxPath = "/usr/sbin/bearerbox"
	smsboxPath    = "/usr/sbin/smsbox"
	fakeSMSCPath  = "/usr/lib/kannel/test/fakesmsc"
)

// segmentPattern matches fakesmsc's log entry for a segment: sender, recipient, type and content.
var segmentPattern = regexp.MustCompile(`(?s)Got message \d+: <(\S+) (\S+) (text|ucs-2|udh \S+ data) (.*?)>\n`)

// kannelGateway is a running Kannel whose only SMS centre is fakesmsc.
type kannelGateway struct {
	url  string
	smsc *process.Process
}

type segment struct {
	sender, recipient, kind, content string
}

func startKannel(t *testing.T) kannelGateway {
	t.Helper()
	directory, ports := t.TempDir(), process.FindFreePorts(4)
	settings := struct{ AdminPort, SMSBoxPort, SMSCPort, SendSMSPort int }{ports[0], ports[1], ports[2], ports[3]}
	configFile := lo.Must(os.Create(filepath.Join(directory, "kannel.conf")))
	require.NoError(t, template.Must(template.ParseFiles("testdata/kannel.conf")).Execute(configFile, settings))
	require.NoError(t, configFile.Close())

	startDaemon := func(path string, arguments ...string) *process.Process {
		daemon, err := process.Start(exec.CommandContext(t.Context(), path, arguments...), directory)
		require.NoError(t, err, "install the packages kannel and kannel-extras")
		t.Cleanup(daemon.Kill)
		return daemon
	}
	bearerbox := startDaemon(bearerboxPath, configFile.Name())
	require.NoError(t, bearerbox.WaitForPort(t.Context(), settings.SMSBoxPort))
	require.NoError(t, bearerbox.WaitForPort(t.Context(), settings.SMSCPort))
	// fakesmsc requires a message to send, and -m 0 keeps it from sending any.
	smsc := startDaemon(fakeSMSCPath, "-H", "127.0.0.1", "-r", strconv.Itoa(settings.SMSCPort), "-m", "0", "1 2 text x")
	require.NoError(t, startDaemon(smsboxPath, configFile.Name()).WaitForPort(t.Context(), settings.SendSMSPort))
	return kannelGateway{url: "http://" + process.FormatAddress(settings.SendSMSPort), smsc: smsc}
}

// waitForSegments returns the segments that reached the SMS centre, with their content as raw bytes.
func (g kannelGateway) waitForSegments(t *testing.T, segmentCount int) []segment {
	t.Helper()
	findMatches := func() [][]string { return segmentPattern.FindAllStringSubmatch(g.smsc.ReadLog(), -1) }
	require.EventuallyWithT(t, func(collector *assert.CollectT) {
		assert.Len(collector, findMatches(), segmentCount, g.smsc.ReadLog())
	}, 20*time.Second, 20*time.Millisecond)
	return lo.Map(findMatches(), func(match []string, _ int) segment {
		received := segment{sender: match[1], recipient: match[2], kind: match[3], content: match[4]}
		if received.kind != "text" {
			received.content = lo.Must(url.QueryUnescape(received.content))
		}
		return received
	})
}

func joinContent(segments []segment) string {
	return strings.Join(lo.Map(segments, func(received segment, _ int) string { return received.content }), "")
}

func encodeUTF16(text string) string {
	return lo.Must(unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewEncoder().String(text))
}

func TestKannelGateway_DeliversASCIIText(t *testing.T) {
	const text = "Biscuit's tag was scanned & 100% read. +12025550177 https://maps.google.com/?q=40.72310,-73.95120"
	gateway := startKannel(t)

	require.NoError(t, sendSMS(t, gateway.url, "secret", text))

	assert.Equal(t, []segment{{"Pawhail", "+12025550142", "text", text}}, gateway.waitForSegments(t, 1))
}

func TestKannelGateway_DeliversUnicodeText(t *testing.T) {
	const text = "¡Łatka 🐶 está aquí! 小白"
	gateway := startKannel(t)

	require.NoError(t, sendSMS(t, gateway.url, "secret", text))

	assert.Equal(t, []segment{{"Pawhail", "+12025550142", "ucs-2", encodeUTF16(text)}}, gateway.waitForSegments(t, 1))
}

// Line breaks are checked here because fakesmsc's line protocol escapes only concatenated and UCS-2 text.
func TestKannelGateway_ConcatenatesLongText(t *testing.T) {
	text := strings.Repeat("Biscuit was\nscanned.", 20)
	gateway := startKannel(t)

	require.NoError(t, sendSMS(t, gateway.url, "secret", text))

	assert.Equal(t, text, joinContent(gateway.waitForSegments(t, 3)))
}

func TestKannelGateway_ConcatenatesLongUnicodeText(t *testing.T) {
	text := strings.Repeat("Łatka está en casa. ", 12)
	gateway := startKannel(t)

	require.NoError(t, sendSMS(t, gateway.url, "secret", text))

	assert.Equal(t, encodeUTF16(text), joinContent(gateway.waitForSegments(t, 4)))
}

func TestKannelGateway_RefusesAWrongPasswordAsRetryable(t *testing.T) {
	gateway := startKannel(t)

	err := sendSMS(t, gateway.url, "incorrect", "Hello")

	require.ErrorContains(t, err, "status 403")
	assert.NotErrorIs(t, err, model.ErrPermanent)
}
