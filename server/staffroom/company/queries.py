from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select

from staffroom.company.models import Company
from staffroom.errors import NotFoundError
from staffroom.extensions import db

COMPANY = select(Company)


def get_company() -> Company:
    """Return the company, which is loaded once per session."""
    company: Company | None = db.session.info.get("company") or db.session.scalar(COMPANY)
    if company is None:
        raise NotFoundError("No company exists: run `company init` first")
    cache_company(company)
    return company


def cache_company(company: Company) -> None:
    db.session.info["company"] = company


def get_company_now() -> datetime:
    return datetime.now(ZoneInfo(get_company().time_zone))


def get_company_today() -> date:
    return get_company_now().date()
