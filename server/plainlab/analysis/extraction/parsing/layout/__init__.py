"""The geometry of a page: lines, cells, panes, headers and columns."""
