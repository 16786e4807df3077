package testkit

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/require"

	"firnline/internal/api"
)

// PDF is enough of a PDF to upload as a certificate.
var PDF = []byte("%PDF-1.4\n%%EOF\n")

// UploadFile sends data to POST /media.
func (c *Client) UploadFile(purpose api.MediaPurpose, data []byte) *Response {
	t := c.server.t
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "upload")
	require.NoError(t, err)
	_, err = part.Write(data)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.SendRaw(http.MethodPost, "/media?purpose="+string(purpose), form.FormDataContentType(), body.Bytes())
}

// UploadPhoto stores an unattached JPEG of 32 by 24 pixels.
func (c *Client) UploadPhoto(purpose api.MediaPurpose) api.Media {
	c.server.t.Helper()
	var photo bytes.Buffer
	require.NoError(c.server.t, jpeg.Encode(&photo, image.NewGray(image.Rect(0, 0, 32, 24)), nil))
	return Decode[api.Media](c.UploadFile(purpose, photo.Bytes()), http.StatusCreated)
}
