"""Development tooling: stand-ins, the demo company and its logins. Not part of the package."""
