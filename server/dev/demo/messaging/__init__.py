"""The demo company's channels and DMs. Their content is in the TOML files of this package."""
