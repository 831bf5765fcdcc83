"""Approved leave and duty by calendar month, for the payroll department."""
