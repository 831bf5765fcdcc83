"""Notification previews that only the recipient's phone can decrypt, and their delivery."""
