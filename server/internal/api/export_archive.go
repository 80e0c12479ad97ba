package api

import (
	"archive/zip"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"regexp"
	"strings"
	"time"

	"github.com/samber/lo"

	"pawhail/server/internal/media"
	"pawhail/server/internal/model"
)

const (
	exportPageSize     = 500
	maxFileTitleLength = 40
)

var unsafeFileNamePattern = regexp.MustCompile(`[^\p{L}\p{N}]+`)

// exportArchive writes ZIP entries. After the first error, which err keeps, JSON writes do nothing.
type exportArchive struct {
	writer     *zip.Writer
	modifiedAt time.Time
	entry      io.Writer
	err        error
}

type exportFile struct {
	directory string
	title     string
	objectKey string
}

func (a *exportArchive) startEntry(name string, method uint16) {
	if a.err == nil {
		a.entry, a.err = a.writer.CreateHeader(&zip.FileHeader{Name: name, Method: method, Modified: a.modifiedAt})
	}
}

func (a *exportArchive) writeText(text string) {
	if a.err == nil {
		_, a.err = io.WriteString(a.entry, text)
	}
}

func (a *exportArchive) writeJSON(value any) {
	if a.err == nil {
		encoder := json.NewEncoder(a.entry)
		encoder.SetEscapeHTML(false)
		a.err = encoder.Encode(value)
	}
}

func (a *exportArchive) writeObject(name string, value any) {
	a.startEntry(name, zip.Deflate)
	a.writeJSON(value)
}

// writeList writes every page of a list as one JSON array, holding one page in memory at a time.
func writeList[Filter, Row, Item any](
	ctx context.Context,
	archive *exportArchive,
	name string,
	listRows func(context.Context, Filter, model.PageRequest) (model.Page[Row], error),
	filter Filter,
	convert func(Row) Item,
) {
	archive.startEntry(name, zip.Deflate)
	archive.writeText("[")
	separator := ""
	for cursor := new(""); cursor != nil && archive.err == nil; {
		var page model.Page[Row]
		page, archive.err = listRows(ctx, filter, model.PageRequest{Cursor: *cursor, Limit: exportPageSize})
		for _, row := range page.Items {
			archive.writeText(separator)
			archive.writeJSON(convert(row))
			separator = ","
		}
		cursor = page.NextCursor
	}
	archive.writeText("]\n")
}

// writeFile stores and closes content. Only the letters and digits of the title enter the entry's
// name, so no title can form a path.
func (a *exportArchive) writeFile(file exportFile, content media.Content) error {
	defer content.Close()
	title := unsafeFileNamePattern.ReplaceAllString(lo.Substring(file.title, 0, maxFileTitleLength), "-")
	baseName := strings.TrimPrefix(strings.Trim(title, "-")+"_"+file.objectKey, "_")
	a.startEntry(fmt.Sprintf("%s/%s%s", file.directory, baseName, media.GetExtension(content.Mime)), zip.Store)
	if a.err == nil {
		_, a.err = io.Copy(a.entry, content)
	}
	return a.err
}
