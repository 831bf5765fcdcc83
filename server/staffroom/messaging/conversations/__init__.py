"""A user's own channels and DMs, with their read state and notification level."""
