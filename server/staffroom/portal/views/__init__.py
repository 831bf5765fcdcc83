"""One blueprint per group of pages that the same roles may open."""
