"""The company that a server belongs to."""
