"""From a detected result and the lines around it to a PrintedRow."""
