"""Prints the OpenAPI schema: `python -m plainlab.openapi`."""

import json

from plainlab.app import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False))
