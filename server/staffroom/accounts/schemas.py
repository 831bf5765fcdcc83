from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from staffroom.accounts.models import Role
from staffroom.api.schemas import ApiInput, ApiModel, Page, PageQuery
from staffroom.request_types.schemas import AllowanceDays

MAX_NAME_LENGTH = 100
MIN_PASSWORD_LENGTH = 12

# Not `EmailStr`, which refuses the internal domains that companies use, such as `.local`.
Email = Annotated[
    str,
    StringConstraints(to_lower=True, max_length=254, pattern=r"^[^@\s,;<>]+@[\w-]+(\.[\w-]+)+$"),
]


Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=200)]


class UserInput(ApiInput):
    email: Email
    display_name: str = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    role: Role = Role.EMPLOYEE
    job_title: str | None = Field(default=None, max_length=MAX_NAME_LENGTH)
    department: str | None = Field(default=None, max_length=MAX_NAME_LENGTH)
    manager_id: UUID | None = None
    calendar_id: UUID | None = None
    hire_date: date | None = None
    # The user's own annual leave allowance. None selects the type's.
    annual_days: AllowanceDays | None = None


class ColleagueQuery(PageQuery):
    query: str = Field(default="", max_length=MAX_NAME_LENGTH)


class DirectoryQuery(ColleagueQuery):
    department: str | None = None
    role: Role | None = None
    is_active: bool = True


class EmailInput(ApiInput):
    email: Email


class SignInInput(EmailInput):
    password: Password


class NewPasswordInput(ApiInput):
    new_password: Password = Field(min_length=MIN_PASSWORD_LENGTH)


class PasswordChangeInput(NewPasswordInput):
    current_password: Password


class UserSummary(ApiModel):
    """What a row needs to show a user."""

    id: UUID
    display_name: str


class UserResponse(UserSummary):
    job_title: str | None
    department: str | None


class UserPage(Page[UserResponse]):
    pass


class CurrentUserResponse(UserResponse):
    email: str
    role: Role
    is_approver: bool
    server_name: str
    time_zone: str
