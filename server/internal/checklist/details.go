package checklist

import "gorm.io/gorm"

// detailColumns are the columns that queryDetails scans, in order.
const detailColumns = `entry.gear_item_id, entry.quantity, packed, worn_quantity, is_team, carrier_id,
	name, category, weight_g, gear_type, is_consumable, condition, expires_on`

// queryDetails runs a statement that returns detailColumns. It scans them itself, because
// GORM's mapping by reflection is the largest cost of reading a checklist.
func queryDetails(db *gorm.DB, statement string, arguments map[string]any) ([]EntryDetail, error) {
	rows, err := db.Raw(statement, arguments).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	var details []EntryDetail
	var row EntryDetail
	fields := []any{
		&row.GearItemID, &row.Quantity, &row.Packed, &row.WornQuantity, &row.IsTeam, &row.CarrierID,
		&row.Name, &row.Category, &row.WeightG, &row.GearType, &row.IsConsumable, &row.Condition, &row.ExpiresOn,
	}
	for rows.Next() {
		if err := rows.Scan(fields...); err != nil {
			return nil, err
		}
		details = append(details, row)
	}
	return details, rows.Err()
}
