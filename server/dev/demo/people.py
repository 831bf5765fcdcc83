from datetime import timedelta
from typing import NamedTuple

from argon2 import PasswordHasher, profiles

from staffroom.accounts.models import Role, User
from staffroom.accounts.schemas import UserInput
from staffroom.accounts.service import create_user
from staffroom.company.queries import get_company_today
from staffroom.extensions import db

ADMIN_EMAIL = "noah@harbor.example"
DEMO_PASSWORD = "harbor-demo-password"
# The cheapest parameters keep each start fast. The first sign-in stores a full-strength hash.
DEMO_PASSWORD_HASH = PasswordHasher.from_parameters(profiles.CHEAPEST).hash(DEMO_PASSWORD)


class Person(NamedTuple):
    username: str
    display_name: str
    job_title: str
    department: str
    manager_username: str | None
    role: Role = Role.EMPLOYEE
    employed_days: int = 1500


TEST_SERVER_PEOPLE = [
    Person("ingrid", "Ingrid Solberg", "Managing director", "Management", None),
    Person("aylin", "Aylin Demir", "HR manager", "People", "ingrid", Role.HR),
    Person("noah", "Noah Weber", "IT administrator", "IT", "ingrid", Role.ADMIN),
    Person("jonas", "Jonas Berg", "Head of logistics", "Management", "ingrid"),
    Person("maya", "Maya Chen", "Team lead", "Operations", "jonas"),
    Person("omar", "Omar Haddad", "Dock coordinator", "Operations", "maya"),
]

LIVE_SERVER_PEOPLE = [
    *TEST_SERVER_PEOPLE,
    Person("lena", "Lena Fischer", "Shift planner", "Operations", "maya"),
    Person("priya", "Priya Nair", "Customs specialist", "Operations", "maya"),
    Person("tom", "Tom Okafor", "Dispatcher", "Operations", "maya"),
    Person("sofia", "Sofia Rossi", "Dispatcher", "Operations", "maya"),
    Person("jose", "José Álvarez", "Yard supervisor", "Operations", "maya"),
    Person("marek", "Marek Nowak", "Fleet manager", "Fleet", "jonas"),
    Person("fatima", "Fatima El-Amin", "Driver", "Fleet", "marek"),
    Person("lars", "Lars Møller", "Driver", "Fleet", "marek"),
    Person("emre", "Emre Yıldız", "Mechanic", "Fleet", "marek", employed_days=200),
    Person("claire", "Claire Dubois", "Head of finance", "Finance", "ingrid"),
    Person("kenji", "Kenji Watanabe", "Payroll accountant", "Finance", "claire"),
    Person("daniel", "Daniel Mensah", "Head of sales", "Sales", "ingrid"),
    Person("hannah", "Hannah Schröder", "Account manager", "Sales", "daniel"),
    Person("zoe", "Zoë Papadopoulos", "Sales trainee", "Sales", "daniel", employed_days=40),
]


def seed_people(*, is_live: bool) -> dict[str, User]:
    """Create the users and return them by username."""
    users: dict[str, User] = {}
    for person in LIVE_SERVER_PEOPLE if is_live else TEST_SERVER_PEOPLE:
        user_input = UserInput(
            email=f"{person.username}@harbor.example",
            display_name=person.display_name,
            role=person.role,
            job_title=person.job_title,
            department=person.department,
            manager_id=users[person.manager_username].id if person.manager_username else None,
            hire_date=get_company_today() - timedelta(days=person.employed_days),
        )
        users[person.username] = create_user(user_input, actor=None)
        users[person.username].password_hash = DEMO_PASSWORD_HASH
    db.session.commit()
    return users
