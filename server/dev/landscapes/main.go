// Command landscapes renders the photos of the development seed from fractal terrain.
// Rendering takes seconds a photo, so the results are committed and the seed only reads them.
package main

import (
	"flag"
	"log"
	"path/filepath"
	"runtime"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/errgroup"
)

const (
	photoWidth  = 900
	photoHeight = 824
	// supersampling smooths the ridge lines.
	supersampling = 1.4
	jpegQuality   = 78
)

func main() {
	outputDirectory := flag.String("output", ".", "directory that receives one JPEG for each scene")
	flag.Parse()

	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for name, scene := range scenes {
		group.Go(func() error {
			width, height := float64(photoWidth), float64(photoHeight)
			frame := scene.render(int(width*supersampling), int(height*supersampling))
			photo := imaging.Resize(frame, photoWidth, photoHeight, imaging.CatmullRom)
			return imaging.Save(photo, filepath.Join(*outputDirectory, name+".jpg"), imaging.JPEGQuality(jpegQuality))
		})
	}
	if err := group.Wait(); err != nil {
		log.Fatal(err)
	}
}
