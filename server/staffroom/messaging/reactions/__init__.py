"""Emoji reactions to messages."""
