"""Replies to a message, and their read state for each participant."""
