"""Conventions that every API endpoint shares: schemas, pagination, errors and headers."""
