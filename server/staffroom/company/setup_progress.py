"""Which steps of its initial setup the company has completed."""

from typing import NamedTuple

from sqlalchemy import exists, select

from staffroom.accounts.models import User
from staffroom.calendars.queries import count_holidays_by_calendar
from staffroom.company.queries import get_company_today
from staffroom.devices.models import Device
from staffroom.extensions import db


class SetupProgress(NamedTuple):
    has_colleagues: bool
    has_holidays: bool
    has_devices: bool

    @property
    def is_complete(self) -> bool:
        return all(self)


def get_setup_progress() -> SetupProgress:
    has_colleagues, has_devices = db.session.execute(
        select(select(User.id).offset(1).exists(), exists(Device.id))
    ).one()
    has_holidays = bool(count_holidays_by_calendar(get_company_today().year))
    return SetupProgress(has_colleagues, has_holidays, has_devices)
