"""Sending, editing, deleting, listing and searching messages."""
