"""The Staffroom server: API, company portal and background jobs."""
