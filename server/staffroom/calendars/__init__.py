"""Working weeks and their holidays."""
