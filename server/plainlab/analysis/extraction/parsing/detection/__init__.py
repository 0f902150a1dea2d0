"""Which lines are results, and which of their cells are the name, value, unit and range."""
