"""Keeps a long computation from pausing the gevent worker's other calls and sockets."""

from collections.abc import Callable
from contextvars import copy_context
from functools import partial, wraps
from threading import Lock
from typing import ParamSpec, TypeVar, cast

import gevent
from gevent.util import wrap_errors

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


class ThreadRunner:
    """A decorator whose functions run in a native thread, one at a time.

    Two native threads that contend for a lock that gevent has patched, such as that of a lazy
    import, can hang. So a function uses neither the database nor Redis, and no library with a lock
    that other code takes. It calls no function of the same runner. It can read the settings.
    """

    def __init__(self) -> None:
        self.lock = Lock()

    def __call__(self, function: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
        @wraps(function)
        def call_function(*args: Parameters.args, **kwargs: Parameters.kwargs) -> ResultT:
            # The thread pool prints a traceback for a raised error; `wrap_errors` returns it.
            task = wrap_errors((Exception,), partial(function, *args, **kwargs))
            with self.lock:
                result = gevent.get_hub().threadpool.spawn(copy_context().run, task).get()
            if isinstance(result, Exception):
                raise result
            return cast(ResultT, result)

        return call_function


# For Python code. A library that releases the GIL can have a runner of its own.
run_in_thread = ThreadRunner()
