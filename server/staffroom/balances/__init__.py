"""Leave balances. They are computed on each read from policies, adjustments and day rows."""
