from staffroom.accounts.models import User
from staffroom.audit.service import record_audit_event
from staffroom.employee_requests.models import EmployeeRequest


def record_request_event(
    action: str, employee_request: EmployeeRequest, actor: User | None, **details: object
) -> None:
    record_audit_event(
        action,
        actor=actor,
        subject=employee_request.requester,
        request_id=employee_request.id,
        start_date=employee_request.start.date(),
        end_date=employee_request.end.date(),
        **details,
    )
