"""The worker with the fake push transport: `python -m dev.worker`."""

from dev.fake_push import FakePushService
from swath.settings import load_settings
from swath.worker import run_worker

if __name__ == "__main__":
    settings = load_settings()
    run_worker(settings, FakePushService(settings))
