"""Enrollment, request authentication and revocation of phones."""
