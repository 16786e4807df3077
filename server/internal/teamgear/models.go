// Package teamgear shows an outing's participants the gear that they share, and nothing else
// of each other's checklists but totals and whether they cover the required gear.
package teamgear

import (
	"slices"

	"github.com/google/uuid"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/checklist"
	"firnline/internal/outings"
)

// Member is an accepted participant with the totals of their checklist.
type Member struct {
	account.PublicUser
	EntryCount        int
	PackedCount       int
	TotalWeightG      int
	IsWeightEstimated bool
}

// EntryKey identifies a team entry. OwnerID is a user or a guest.
type EntryKey struct {
	OutingID   uuid.UUID `gorm:"primaryKey"`
	OwnerID    uuid.UUID `gorm:"primaryKey"`
	GearItemID uuid.UUID `gorm:"primaryKey"`
}

// Entry is a row of the view team_entries.
type Entry struct {
	EntryKey
	// AuthorID is the user who edits the entry: its owner, or the organizer for a guest.
	AuthorID uuid.UUID
	// CarrierID is a user or a guest, and OwnerID unless the entry was handed over.
	CarrierID uuid.UUID
	Quantity  int
	Packed    bool
	Item      checklist.ItemSnapshot `gorm:"serializer:json"`
}

// TableName implements GORM's schema.Tabler.
func (Entry) TableName() string {
	return "team_entries"
}

// Team is an outing's members, its guests and their team entries.
type Team struct {
	Members []Member
	Guests  []outings.Guest
	Entries []Entry
	// CoveredGear holds the required gear that each member's checklist covers, by user id.
	CoveredGear map[uuid.UUID][]api.RequiredGear
}

// ToAPI returns the team's response, in which the guests follow the members.
func (t Team) ToAPI() api.TeamGear {
	members := slices.Concat(api.MapSlice(t.Members, t.toAPIMember), api.MapSlice(t.Guests, t.toAPIGuest))
	entries := api.MapSlice(t.Entries, func(entry Entry) api.TeamEntry { return toAPIEntry(entry, members) })
	return api.TeamGear{Members: members, Entries: entries}
}

func (t Team) toAPIMember(member Member) api.TeamMember {
	user := member.ToAPI()
	return api.TeamMember{
		User:              api.PartyMember{ID: user.ID, DisplayName: user.DisplayName, Level: &user.Level, PhotoURL: user.PhotoURL},
		EntryCount:        member.EntryCount,
		PackedCount:       member.PackedCount,
		TotalWeightG:      member.TotalWeightG,
		IsWeightEstimated: api.OmitZero(member.IsWeightEstimated),
		CoveredGear:       api.OmitEmpty(t.CoveredGear[member.ID]),
	}
}

func (t Team) toAPIGuest(guest outings.Guest) api.TeamMember {
	member := api.TeamMember{
		User:    api.PartyMember{ID: guest.ID, DisplayName: guest.Name, PhotoURL: api.ToNullable[string](nil)},
		IsGuest: new(true),
	}
	for _, entry := range t.Entries {
		if entry.OwnerID != guest.ID {
			continue
		}
		member.EntryCount++
		member.TotalWeightG += entry.Item.WeightG * entry.Quantity
		if entry.Packed {
			member.PackedCount++
		}
		if entry.Item.IsWeightEstimated {
			member.IsWeightEstimated = new(true)
		}
	}
	return member
}

// toAPIEntry names the owner as the carrier when the stored carrier is hidden from other users.
func toAPIEntry(entry Entry, members []api.TeamMember) api.TeamEntry {
	carrierID := entry.CarrierID
	if !slices.ContainsFunc(members, func(member api.TeamMember) bool { return member.User.ID == carrierID }) {
		carrierID = entry.OwnerID
	}
	return api.TeamEntry{
		OwnerID:    entry.OwnerID,
		CarrierID:  carrierID,
		GearItemID: entry.GearItemID,
		Quantity:   entry.Quantity,
		Packed:     entry.Packed,
		Item:       entry.Item.ToAPI(),
	}
}
