from datetime import date, datetime
from zoneinfo import ZoneInfo

from flask import g

from staffroom.company.models import COMPANY_ID, Company
from staffroom.errors import NotFoundError
from staffroom.extensions import db


def get_company() -> Company:
    company = db.session.get(Company, COMPANY_ID)
    if company is None:
        raise NotFoundError("No company exists: run `company init` first")
    # The session's identity map holds weak references; this one saves later calls their query.
    g.company = company
    return company


def get_company_now() -> datetime:
    return datetime.now(ZoneInfo(get_company().time_zone))


def get_company_today() -> date:
    return get_company_now().date()
