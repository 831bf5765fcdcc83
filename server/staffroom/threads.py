"""Keeps a long computation from pausing the gevent worker's other calls and sockets."""

from collections.abc import Callable
from contextvars import copy_context
from functools import partial, wraps
from typing import ParamSpec, TypeVar, cast

import gevent
from gevent.util import wrap_errors

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


def run_in_thread(function: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
    """Make `function` run in a native thread, while only the calling greenlet waits.

    It can read the settings, but must use neither the database nor Redis.
    """

    @wraps(function)
    def call_function(*args: Parameters.args, **kwargs: Parameters.kwargs) -> ResultT:
        # The thread pool prints a traceback for a raised error; `wrap_errors` returns it instead.
        task = wrap_errors((Exception,), partial(function, *args, **kwargs))
        result = gevent.get_hub().threadpool.spawn(copy_context().run, task).get()
        if isinstance(result, Exception):
            raise result
        return cast(ResultT, result)

    return call_function
