"""Creates and updates users from a CSV or XLSX file."""
