from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app


def run_concurrently(*functions):
    """Start `functions` together, each on its own database connection, and return their results."""
    app = current_app._get_current_object()
    barrier = Barrier(len(functions))

    def run_function(function):
        with app.app_context():
            barrier.wait()
            return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
