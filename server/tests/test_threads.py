import time
from threading import Event

import gevent
import pytest

from staffroom.context import get_settings
from staffroom.threads import run_in_thread
from tests.support.concurrency import run_concurrently


def test_other_greenlets_run_during_the_call():
    has_greenlet_run = Event()
    gevent.spawn_later(0.01, has_greenlet_run.set)

    assert run_in_thread(has_greenlet_run.wait)(timeout=30)


def test_functions_run_one_at_a_time():
    events = []

    @run_in_thread
    def record_events():
        events.append("start")
        time.sleep(0.05)
        events.append("end")

    run_concurrently(record_events, record_events)

    assert events == ["start", "end", "start", "end"]


def test_function_can_read_the_settings():
    assert run_in_thread(get_settings)() is get_settings()


def test_error_is_raised_and_not_printed(capfd):
    with pytest.raises(ValueError, match="secret"):
        run_in_thread(int)("secret")

    assert capfd.readouterr().err == ""
