from sqlalchemy import event

from staffroom.extensions import db


def count_statements(function):
    """Call `function` and return the number of SQL statements that it executed."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement, named=True)
    try:
        function()
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)
