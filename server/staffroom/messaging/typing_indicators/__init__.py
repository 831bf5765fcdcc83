"""Relays the `typing` socket event to the other members of a conversation."""
