from sqlalchemy import event

from staffroom.extensions import db


def test_successful_read_ends_without_a_rollback(employee_client):
    rolled_back_connections = []
    record_rollback = rolled_back_connections.append
    event.listen(db.engine, "rollback", record_rollback)

    employee_client.get("/me")

    event.remove(db.engine, "rollback", record_rollback)
    assert rolled_back_connections == []
