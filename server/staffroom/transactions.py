"""Spares reads the cost of a transaction: BEGIN and COMMIT each take as long as a small query."""

import logging

from sqlalchemy.exc import OperationalError

from staffroom.extensions import db

logger = logging.getLogger(__name__)


def start_autocommit() -> None:
    """Run each statement without a transaction, until the session's next commit or rollback."""
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def end_read_transaction() -> None:
    """Commit, because psycopg discards its prepared statements on a rollback."""
    try:
        db.session.commit()
    except OperationalError as error:
        # What the transaction has read is still valid.
        logger.error("Could not end a read transaction: %s", error)
