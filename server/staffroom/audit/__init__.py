"""The record of administrative actions and decisions."""
