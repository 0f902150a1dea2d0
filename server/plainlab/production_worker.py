"""The worker's production entry point."""

from plainlab.analysis.analyzer import LocalLabAnalyzer
from plainlab.settings import Settings
from plainlab.worker import create_worker

celery = create_worker(Settings(), analyzer=LocalLabAnalyzer())
