"""Uploaded photos and files, which messages and requests attach."""
