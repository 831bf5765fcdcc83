"""Keeps a database restore from undoing revocations and deactivations."""
