"""Harbor Logistics, a fictional company whose data is seeded relative to today."""
