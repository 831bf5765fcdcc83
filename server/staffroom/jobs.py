"""Celery set-up. Each task runs in an application context of its own."""

from typing import Any

from celery import Celery, Task
from flask import Flask

from staffroom.redis_calls import call_redis
from staffroom.request_logging import REQUEST_ID_HEADER, get_request_id


def init_celery(app: Flask, celery_config: dict[str, Any]) -> None:
    class AppContextTask(Task[Any, Any]):
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.config_from_object(celery_config)
    celery.set_default()
    app.extensions["celery"] = celery


def enqueue_task(task: Task[Any, Any], *args: object) -> bool:
    """Enqueue `task` and return whether the broker took it. A broker failure is only logged."""
    headers = {REQUEST_ID_HEADER: get_request_id()}
    return call_redis(lambda: task.apply_async(args, retry=False, headers=headers))
