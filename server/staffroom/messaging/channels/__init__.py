"""Browsing, joining and administering channels, and their members."""
