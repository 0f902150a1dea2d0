"""Reads an image of a page as words. `pipeline.recognize_page` runs the stages in order."""
