from dev.demo.devices import seed_devices
from dev.demo.employee_requests import seed_requests
from dev.demo.messaging.seed import seed_messaging
from dev.demo.people import seed_people
from staffroom.company.models import COMPANY_ID, Company
from staffroom.company.schemas import CompanyInput
from staffroom.company.service import initialize_company
from staffroom.extensions import db


def seed_demo_company(server_name: str) -> None:
    """Fill an empty database. The test server gets a smaller company than the live server."""
    if db.session.get(Company, COMPANY_ID):
        return

    is_live = server_name == "live"
    company_name = f"Harbor Logistics · {server_name.title()}"
    initialize_company(CompanyInput(name=company_name, time_zone="Europe/Berlin"))
    users = seed_people(is_live=is_live)
    seed_messaging(users, is_live=is_live)
    seed_requests(users, is_live=is_live)
    if is_live:
        seed_devices(users)
