package media

import (
	"context"
	"errors"
	"io"
	"io/fs"

	"github.com/google/uuid"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/auth"
	"firnline/internal/database"
)

// ErrNotFound answers an upload that is unknown, expired or not for the caller.
var ErrNotFound = apperror.NotFound("This file is no longer available.")

// Authorizer reports whether caller may download an attached upload. It is not asked about the owner.
type Authorizer func(ctx context.Context, caller auth.Caller, upload Media) (bool, error)

// File is an open download. The receiver closes Body.
type File struct {
	Body        io.ReadCloser
	Size        int64
	ContentType string
}

// Open returns an upload that caller may download, or ErrNotFound.
func (s *Service) Open(ctx context.Context, caller auth.Caller, mediaID uuid.UUID, isThumbnail bool) (File, error) {
	var upload Media
	err := s.db.WithContext(ctx).Where("expires_at IS NULL OR expires_at > ?", s.clock.Now()).
		Take(&upload, "id = ? AND owner_id IS NOT NULL", mediaID).Error
	if err != nil {
		return File{}, database.MapNotFound(err, ErrNotFound)
	}
	isAllowed, err := s.authorizeDownload(ctx, caller, upload)
	if err != nil {
		return File{}, err
	}
	if !isAllowed {
		return File{}, ErrNotFound
	}

	key := upload.getFileKey()
	if isThumbnail && upload.hasThumbnail() {
		key = upload.getThumbnailKey()
	}
	body, size, err := s.storage.Open(ctx, key)
	if errors.Is(err, fs.ErrNotExist) {
		return File{}, ErrNotFound
	}
	return File{Body: body, Size: size, ContentType: upload.ContentType}, err
}

func (s *Service) authorizeDownload(ctx context.Context, caller auth.Caller, upload Media) (bool, error) {
	if *upload.OwnerID == caller.UserID {
		return true, nil
	}
	authorize, hasAuthorizer := s.authorizers[upload.Purpose]
	if !hasAuthorizer || upload.ExpiresAt != nil {
		return false, nil
	}
	return authorize(ctx, caller, upload)
}

// authorizeProfilePhoto admits every signed-in user, but only moderators while the owner is suspended.
func (s *Service) authorizeProfilePhoto(ctx context.Context, caller auth.Caller, upload Media) (bool, error) {
	ownerScope := account.WhereActive
	if caller.Role == api.RoleModerator {
		ownerScope = account.WhereNotDeleted
	}
	return database.Exists(s.db.WithContext(ctx).Model(&account.User{}).Scopes(ownerScope).Where("id = ?", upload.OwnerID))
}

func authorizeCertificate(_ context.Context, caller auth.Caller, _ Media) (bool, error) {
	return caller.Role == api.RoleModerator, nil
}
