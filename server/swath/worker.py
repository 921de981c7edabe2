"""The background worker, which sends mail and push messages: `python -m swath.worker`."""

from typing import Any
from uuid import UUID

from celery import Celery
from celery.signals import setup_logging

from swath.broker import create_celery_app
from swath.mail.service import SEND_LINK_MAIL_TASK, build_link_mail
from swath.mail.smtp import send_mail
from swath.middleware import configure_logging
from swath.push.service import SEND_PUSH_MESSAGE_TASK, NullPushService, PushMessage, PushService
from swath.settings import Settings, load_settings

THREAD_COUNT = 4
# The delay doubles from 1 s to 60 s with jitter, so a task outlasts an outage of about three days.
RETRY_OPTIONS = {
    "autoretry_for": (OSError,),
    "retry_backoff": 1,
    "retry_backoff_max": 60,
    "max_retries": 9000,
}


def create_worker_app(settings: Settings, push_service: PushService) -> Celery:
    def send_link_mail(**arguments: Any) -> None:
        send_mail(settings.smtp_url, build_link_mail(settings, **arguments))

    def send_push_message(user_id: str, message: dict[str, Any]) -> None:
        push_service.send(UUID(user_id), PushMessage(**message))

    celery_app = create_celery_app(settings)
    celery_app.task(send_link_mail, name=SEND_LINK_MAIL_TASK, shared=False, **RETRY_OPTIONS)
    celery_app.task(send_push_message, name=SEND_PUSH_MESSAGE_TASK, shared=False, **RETRY_OPTIONS)
    return celery_app


def run_worker(settings: Settings, push_service: PushService) -> None:
    setup_logging.connect(lambda **_options: configure_logging(), weak=False)
    worker = create_worker_app(settings, push_service).Worker(
        pool="threads",
        concurrency=THREAD_COUNT,
        quiet=True,
        without_gossip=True,
        without_heartbeat=True,
        without_mingle=True,
    )
    worker.start()
    raise SystemExit(worker.exitcode)


if __name__ == "__main__":
    run_worker(load_settings(), NullPushService())
