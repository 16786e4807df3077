// Package teamgear shows an outing's participants the gear that they share, and nothing else
// of each other's checklists but totals.
package teamgear

import (
	"slices"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/checklist"
)

// Member is an accepted participant with the totals of their checklist.
type Member struct {
	account.PublicUser
	EntryCount        int
	PackedCount       int
	TotalWeightG      int
	IsWeightEstimated bool
}

// Team is an outing's members and their team entries.
type Team struct {
	Members []Member
	Entries []checklist.EntryDetail
}

// ToAPI returns the team's response.
func (t Team) ToAPI() api.TeamGear {
	return api.TeamGear{Members: api.MapSlice(t.Members, toAPIMember), Entries: api.MapSlice(t.Entries, t.toAPIEntry)}
}

func toAPIMember(member Member) api.TeamMember {
	return api.TeamMember{
		User:              *member.ToAPI(),
		EntryCount:        member.EntryCount,
		PackedCount:       member.PackedCount,
		TotalWeightG:      member.TotalWeightG,
		IsWeightEstimated: api.OmitZero(member.IsWeightEstimated),
	}
}

// toAPIEntry names the owner as the carrier when the stored carrier is hidden from other users.
func (t Team) toAPIEntry(entry checklist.EntryDetail) api.TeamEntry {
	carrierID := api.GetOrDefault(entry.CarrierID, entry.UserID)
	if !slices.ContainsFunc(t.Members, func(member Member) bool { return member.ID == carrierID }) {
		carrierID = entry.UserID
	}
	return api.TeamEntry{
		OwnerID:    entry.UserID,
		CarrierID:  carrierID,
		GearItemID: entry.GearItemID,
		Quantity:   entry.Quantity,
		Packed:     entry.Packed,
		Item:       entry.Item.ToAPI(),
	}
}
