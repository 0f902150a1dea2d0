"""The worker's development entry point: `celery -A dev.worker worker --beat`."""

from dev.fake_analyzer import FakeLabAnalyzer
from dev.settings import DevSettings
from plainlab.analysis.analyzer import LocalLabAnalyzer
from plainlab.worker import create_worker

settings = DevSettings()
celery = create_worker(settings, analyzer=FakeLabAnalyzer() if settings.use_fake_analyzer else LocalLabAnalyzer())
