package peaklist

import (
	"archive/zip"
	"compress/gzip"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"
)

// ReadFile is Read for a path, which may end in .gz, or in .zip as GeoNames' downloads do.
func ReadFile(path string) (List, error) {
	extension := strings.ToLower(filepath.Ext(path))
	if extension == ".zip" {
		return readZIP(path)
	}
	file, err := os.Open(path)
	if err != nil {
		return List{}, err
	}
	defer file.Close()
	if extension != ".gz" {
		return Read(file)
	}
	content, err := gzip.NewReader(file)
	if err != nil {
		return List{}, err
	}
	return Read(content)
}

func readZIP(path string) (List, error) {
	archive, err := zip.OpenReader(path)
	if err != nil {
		return List{}, err
	}
	defer archive.Close()
	files := slices.DeleteFunc(archive.File, func(file *zip.File) bool {
		return file.FileInfo().IsDir() || strings.EqualFold(file.Name, "readme.txt") || strings.HasPrefix(file.Name, "__MACOSX/")
	})
	if len(files) != 1 {
		return List{}, fmt.Errorf("the archive has %d files besides readme.txt: unpack it and import one file", len(files))
	}
	content, err := files[0].Open()
	if err != nil {
		return List{}, err
	}
	defer content.Close()
	return Read(content)
}
