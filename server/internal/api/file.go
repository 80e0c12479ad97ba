package api

import (
	"context"
	"io"
	"net/http"
	"strconv"

	"github.com/samber/lo"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/media"
	"pawhail/server/internal/model"
)

func (h *handler) UploadFile(
	ctx context.Context, request openapi.UploadFileRequestObject,
) (openapi.UploadFileResponseObject, error) {
	part, err := request.Body.NextPart()
	for err == nil && part.FormName() != "file" {
		part, err = request.Body.NextPart()
	}
	if err != nil {
		return nil, model.NewFieldError("file", model.FieldRequired)
	}
	file, err := h.service.UploadFile(ctx, getUserID(ctx), part)
	return openapi.UploadFile201JSONResponse{ObjectKey: file.ObjectKey, Mime: file.Mime, SizeBytes: file.SizeBytes}, err
}

func (h *handler) DownloadFile(
	ctx context.Context, request openapi.DownloadFileRequestObject,
) (openapi.DownloadFileResponseObject, error) {
	content, err := h.service.OpenFile(ctx, getUserID(ctx), request.Key, lo.FromPtr(request.Params.Thumbnail))
	return attachmentResponse(content), err
}

// attachmentResponse keeps a browser from rendering an uploaded file on this origin.
type attachmentResponse media.Content

func (r attachmentResponse) VisitDownloadFileResponse(writer http.ResponseWriter) error {
	defer r.Close()
	writer.Header().Set("Content-Type", r.Mime)
	writer.Header().Set("Content-Length", strconv.FormatInt(r.SizeBytes, 10))
	writer.Header().Set("Content-Disposition", "attachment")
	_, err := io.Copy(writer, r)
	return err
}
