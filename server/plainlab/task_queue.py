from celery import Celery

from plainlab.settings import Settings

ANALYSE_NEXT_REPORT_TASK = "analyse_next_report"
CLEAN_UP_TASK = "clean_up"
BROKER_TIMEOUT_SECONDS = 2


def create_celery(settings: Settings) -> Celery:
    celery = Celery("plainlab", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
        task_ignore_result=True,
        # A lost message is harmless, because beat sends the same one periodically.
        task_publish_retry=False,
    )
    return celery
