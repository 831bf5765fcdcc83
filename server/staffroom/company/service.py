from staffroom.accounts.models import User
from staffroom.audit.service import record_audit_event
from staffroom.calendars.models import Calendar
from staffroom.company.models import COMPANY_ID, Company
from staffroom.company.queries import get_company
from staffroom.company.schemas import CompanyInput
from staffroom.errors import ForbiddenError
from staffroom.extensions import db
from staffroom.messaging.channels.administration import add_general_channel
from staffroom.request_types.service import add_default_request_types


def initialize_company(company_input: CompanyInput) -> Company:
    if existing_company := db.session.get(Company, COMPANY_ID):
        raise ForbiddenError(f"A company already exists, with name={existing_company.name!r}")

    company = Company(
        name=company_input.name,
        time_zone=company_input.time_zone,
        default_calendar=Calendar(name="Default", working_weekdays=[1, 2, 3, 4, 5]),
    )
    db.session.add(company)
    add_default_request_types()
    add_general_channel()
    record_audit_event("company.created", actor=None, name=company.name)
    db.session.commit()
    return company


def update_company(company_input: CompanyInput, *, actor: User) -> Company:
    company = get_company()
    company.name = company_input.name
    company.time_zone = company_input.time_zone
    record_audit_event(
        "company.updated", actor=actor, name=company.name, time_zone=company.time_zone
    )
    db.session.commit()
    return company
