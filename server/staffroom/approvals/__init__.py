"""The steps of a request, who decides them, and their decisions."""
