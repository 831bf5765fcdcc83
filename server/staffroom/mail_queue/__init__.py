"""Keeps each outgoing mail in PostgreSQL until the SMTP server has taken it."""
