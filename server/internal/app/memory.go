package app

import (
	"os"
	"runtime/debug"
)

// defaultMemoryLimitBytes leaves room below 512 MB for the binary and for allocations between collections.
const defaultMemoryLimitBytes = 380 << 20

// SetDefaultMemoryLimit makes the garbage collector keep the process small, unless GOMEMLIMIT is set.
func SetDefaultMemoryLimit() {
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(defaultMemoryLimitBytes)
	}
}
