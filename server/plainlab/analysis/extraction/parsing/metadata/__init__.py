"""What a report says besides its results: dates, language, lab and patient."""
