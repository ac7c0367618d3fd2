INDEX_HTML = "<!doctype html><title>Panel</title>"
PREVIEW_ORIGIN = "http://localhost:8082"
