"""Photos and scanned PDF pages to the same page model as a PDF's text layer."""
