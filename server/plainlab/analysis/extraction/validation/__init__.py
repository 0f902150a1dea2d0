"""Checks on parsed rows. A row that fails one is kept and sent to review."""
