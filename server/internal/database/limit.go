package database

import "gorm.io/gorm/clause"

// FastStartLimit is a LIMIT clause that makes PostgreSQL prefer reading an index in order.
// Given a plain count above its row estimate, the planner sorts every match instead, which is slow
// where it underestimates. It cannot see a count in a subquery, and plans for a tenth of the matches.
type FastStartLimit struct {
	RowCount int
	// WithTies adds the rows whose sort key equals that of the last one.
	WithTies bool
}

// Name implements clause.Interface.
func (FastStartLimit) Name() string {
	return "LIMIT"
}

// MergeClause implements clause.Interface.
func (l FastStartLimit) MergeClause(target *clause.Clause) {
	target.Name, target.Expression = "", l
}

// Build implements clause.Interface.
func (l FastStartLimit) Build(builder clause.Builder) {
	ending := "ONLY"
	if l.WithTies {
		ending = "WITH TIES"
	}
	clause.Expr{SQL: "FETCH FIRST (SELECT CAST(? AS bigint)) ROWS " + ending, Vars: []any{l.RowCount}}.Build(builder)
}
