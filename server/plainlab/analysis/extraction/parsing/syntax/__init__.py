"""What a piece of text says, without regard to where it stands: numbers, dates, ranges, labels."""
