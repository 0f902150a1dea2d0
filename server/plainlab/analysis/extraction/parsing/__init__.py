"""One geometric parser from Pages of Words to printed rows. docs/reading-reports.md describes its stages."""
