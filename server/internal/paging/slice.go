package paging

// SlicePage returns a page of rows, a short ranked list that each request computes in full.
// The cursor is an offset, because a rank is not a stable key.
func SlicePage[Row any](rows []Row, cursor *string, limit int) (Page[Row], error) {
	offset, err := DecodeCursor[uint16](cursor)
	if err != nil {
		return Page[Row]{}, err
	}
	start := 0
	if offset != nil {
		start = min(int(*offset), len(rows))
	}
	if start+limit >= len(rows) {
		return Page[Row]{Rows: rows[start:]}, nil
	}
	nextCursor, err := encodeCursor(start + limit)
	return Page[Row]{Rows: rows[start : start+limit], NextCursor: nextCursor}, err
}
