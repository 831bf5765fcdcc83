"""The kinds of leave and duty, with their approval routes and accrual policies."""
