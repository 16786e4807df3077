package media

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"os"
	"path/filepath"
)

// Storage holds files by key. All server instances must share it.
type Storage interface {
	Put(ctx context.Context, key string, data []byte) error
	// Open returns a file and its size in bytes, or an error that matches fs.ErrNotExist.
	Open(ctx context.Context, key string) (io.ReadCloser, int64, error)
	// Delete succeeds if the file is missing.
	Delete(ctx context.Context, key string) error
}

// DiskStorage is a Storage in a directory, sharded by the first two characters of the key.
type DiskStorage struct {
	Directory string
}

func (s DiskStorage) getPath(key string) string {
	return filepath.Join(s.Directory, key[:2], key)
}

// Put implements Storage.
func (s DiskStorage) Put(_ context.Context, key string, data []byte) error {
	path := s.getPath(key)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	return os.WriteFile(path, data, 0o600)
}

// RequireWritable creates the directory if it is missing, and returns an error unless a file can be created in it.
func (s DiskStorage) RequireWritable() error {
	if err := os.MkdirAll(s.Directory, 0o700); err != nil {
		return err
	}
	file, err := os.CreateTemp(s.Directory, "write-check-*")
	if err != nil {
		return err
	}
	return errors.Join(file.Close(), os.Remove(file.Name()))
}

// Open implements Storage.
func (s DiskStorage) Open(_ context.Context, key string) (io.ReadCloser, int64, error) {
	file, err := os.Open(s.getPath(key))
	if err != nil {
		return nil, 0, err
	}
	info, err := file.Stat()
	if err != nil {
		return nil, 0, errors.Join(err, file.Close())
	}
	return file, info.Size(), nil
}

// Delete implements Storage.
func (s DiskStorage) Delete(_ context.Context, key string) error {
	if err := os.Remove(s.getPath(key)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
