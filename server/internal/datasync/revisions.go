// Package datasync tells a phone what changed. It compares the content of responses, and keeps no
// timestamp or sequence, so a late commit or a restored backup cannot make it skip a change.
package datasync

import (
	"bytes"
	"crypto/sha256"
	"encoding/base64"
	"encoding/binary"
	"encoding/json"
	"fmt"
	"hash/crc32"
	"maps"
	"slices"

	"github.com/google/uuid"
)

const (
	idByteCount      = len(uuid.Nil)
	rowByteCount     = idByteCount + crc32.Size
	versionByteCount = 12
)

// ComputeRevision returns a hash of row's JSON. It panics if row is not encodable.
func ComputeRevision(row any) uint32 {
	hash := crc32.NewIEEE()
	if err := json.NewEncoder(hash).Encode(row); err != nil {
		panic(fmt.Sprintf("datasync: encode row of type %T: %v", row, err))
	}
	return hash.Sum32()
}

// Revisions maps the id of each row of a list to the row's revision.
type Revisions map[uuid.UUID]uint32

func (r Revisions) listIDs() []uuid.UUID {
	return slices.SortedFunc(maps.Keys(r), func(first, second uuid.UUID) int { return bytes.Compare(first[:], second[:]) })
}

func (r Revisions) computeChecksum() int64 {
	var checksum int64
	for _, revision := range r {
		checksum += int64(revision)
	}
	return checksum
}

func (r Revisions) encodeRows() []byte {
	encodedRows := make([]byte, 0, len(r)*rowByteCount)
	for _, id := range r.listIDs() {
		encodedRows = binary.BigEndian.AppendUint32(append(encodedRows, id[:]...), r[id])
	}
	return encodedRows
}

func decodeRows(encodedRows []byte) Revisions {
	revisions := Revisions{}
	for row := range slices.Chunk(encodedRows, rowByteCount) {
		revisions[uuid.UUID(row[:idByteCount])] = binary.BigEndian.Uint32(row[idByteCount:])
	}
	return revisions
}

func computeVersion(encodedRows []byte) string {
	hash := sha256.Sum256(encodedRows)
	return base64.RawURLEncoding.EncodeToString(hash[:versionByteCount])
}
