package media

import (
	"context"
	"io"
	"mime/multipart"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/auth"
)

var errMissingFile = apperror.InvalidField("file", "Choose a file to upload.")

// downloadHeaders let a client cache a file for its current token only.
var downloadHeaders = api.DownloadMedia200ResponseHeaders{CacheControl: "private, max-age=3600", Vary: "Authorization, Origin"}

// Handler implements this package's operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) Handler {
	return Handler{service: service}
}

// UploadMedia serves POST /media.
func (h Handler) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	data, err := readFilePart(request.Body)
	if err != nil {
		return nil, errMissingFile
	}
	upload, err := h.service.Upload(ctx, auth.GetUserID(ctx), request.Params.Purpose, data)
	if err != nil {
		return nil, err
	}
	return api.UploadMedia201JSONResponse(upload.ToAPI()), nil
}

// DownloadMedia serves GET /media/{id}.
func (h Handler) DownloadMedia(ctx context.Context, request api.DownloadMediaRequestObject) (api.DownloadMediaResponseObject, error) {
	file, err := h.service.Open(ctx, auth.GetCaller(ctx), request.ID, api.GetOrDefault(request.Params.Thumbnail, false))
	if err != nil {
		return nil, err
	}
	return api.DownloadMedia200AsteriskResponse{
		Body: file.Body, ContentType: file.ContentType, ContentLength: file.Size, Headers: downloadHeaders,
	}, nil
}

// readFilePart returns the part named "file". The router's body limit bounds its size.
func readFilePart(form *multipart.Reader) ([]byte, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, err
		}
		if part.FormName() == "file" {
			return io.ReadAll(part)
		}
	}
}
