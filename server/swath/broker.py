"""The Celery configuration that the API and the worker share."""

from typing import Any

from celery import Celery

from swath.outbox import PublishTask
from swath.settings import Settings

SOCKET_TIMEOUT_SECONDS = 5
# Redis redelivers the task of a killed worker after this time. It must exceed the longest retry delay.
VISIBILITY_TIMEOUT_SECONDS = 120


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("swath", broker=settings.redis_url, set_as_current=False)
    celery_app.conf.update(
        task_acks_late=True,
        task_ignore_result=True,
        task_reject_on_worker_lost=True,
        worker_enable_remote_control=False,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": SOCKET_TIMEOUT_SECONDS,
            "socket_timeout": SOCKET_TIMEOUT_SECONDS,
            "visibility_timeout": VISIBILITY_TIMEOUT_SECONDS,
        },
    )
    return celery_app


def create_task_publisher(settings: Settings) -> PublishTask:
    celery_app = create_celery_app(settings)
    # The outbox relay retries, so a publisher fails at once instead of reconnecting.
    celery_app.conf.broker_transport_options["max_retries"] = 0

    def publish_task(task_name: str, arguments: dict[str, Any]) -> None:
        # Celery logs `kwargsrepr`, which would otherwise hold e-mail addresses.
        celery_app.send_task(task_name, kwargs=arguments, kwargsrepr="(hidden)", ignore_result=True)

    return publish_task
