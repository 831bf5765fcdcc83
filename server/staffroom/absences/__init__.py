"""What colleagues see of approved requests, and what changes while a user is on leave."""
