"""Leave and duty requests."""
