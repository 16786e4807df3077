// Package datasync tells a phone what changed. It compares content, and keeps no
// timestamp or sequence, so a late commit or a restored backup cannot make it skip a change.
package datasync

import (
	"bytes"
	"encoding/binary"
	"slices"
	"strconv"

	"github.com/google/uuid"
)

const (
	idByteCount       = len(uuid.Nil)
	revisionByteCount = 4
	rowByteCount      = idByteCount + revisionByteCount
	versionRadix      = 36
)

// revisionMap maps the id of each row of a list to a hash of the row's id and content.
type revisionMap map[uuid.UUID]uint32

func compareIDs(first, second uuid.UUID) int {
	return bytes.Compare(first[:], second[:])
}

func (r revisionMap) computeChecksum() int64 {
	var checksum int64
	for _, revision := range r {
		checksum += int64(revision)
	}
	return checksum
}

func (r revisionMap) encodeRows() []byte {
	encodedRows := make([]byte, 0, len(r)*rowByteCount)
	for id, revision := range r {
		encodedRows = binary.BigEndian.AppendUint32(append(encodedRows, id[:]...), revision)
	}
	return encodedRows
}

func decodeRows(encodedRows []byte) revisionMap {
	revisions := make(revisionMap, len(encodedRows)/rowByteCount)
	for row := range slices.Chunk(encodedRows, rowByteCount) {
		revisions[uuid.UUID(row[:idByteCount])] = binary.BigEndian.Uint32(row[idByteCount:])
	}
	return revisions
}

// formatVersion names a state of a list by its checksum, which the database can compute alone.
func formatVersion(checksum int64) string {
	return strconv.FormatInt(checksum, versionRadix)
}
