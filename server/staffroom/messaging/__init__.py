"""Channels, direct messages, threads and reactions."""
