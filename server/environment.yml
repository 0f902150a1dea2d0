name: plainlab
channels:
  - conda-forge
dependencies:
  - python=3.13
  # API, database and queue
  - fastapi-core
  - uvicorn-standard
  - sqlalchemy
  - alembic
  - psycopg
  - pydantic-settings
  - email-validator
  - python-multipart
  - celery
  - redis-py<6.5
  - limits
  # Accounts
  - pyjwt
  - fido2>=2
  - aiosmtplib
  - cryptography
  # Reading reports
  - pypdfium2
  - py-opencv=*=headless*
  - numpy
  - pillow
  - pillow-heif
  - tesserocr
  - rapidfuzz
  # Text, assistant and PDF output
  - babel
  - pyyaml
  - python-dateutil
  - scikit-learn
  - reportlab
  # Development
  - ruff
  - mypy
  - types-pyyaml
  - pytest
  - pytest-xdist
  - threadpoolctl
  - hypothesis
  - httpx
  - time-machine
  - aiosmtpd
  - pdfplumber
