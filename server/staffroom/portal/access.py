"""The portal's cookie session, and the roles that may open each group of pages."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import cast
from uuid import UUID

from apiflask import APIBlueprint
from flask import current_app, request, session
from flask.typing import ResponseReturnValue
from flask_login import LoginManager, current_user, login_user, logout_user
from flask_wtf.csrf import CSRFProtect

from staffroom.accounts.models import Role, User
from staffroom.errors import ForbiddenError
from staffroom.extensions import db
from staffroom.portal.responses import redirect_to_sign_in

ALL_ROLES = frozenset(Role)
HR_ROLES = frozenset({Role.HR, Role.ADMIN})
ADMIN_ROLES = frozenset({Role.ADMIN})

csrf = CSRFProtect()
login_manager = LoginManager()


class PortalBlueprint(APIBlueprint):
    """Pages that check the CSRF token and require one of `roles`. None requires no sign-in."""

    def __init__(self, name: str, import_name: str, *, roles: Collection[Role] | None) -> None:
        super().__init__(name, import_name, enable_openapi=False)
        self.roles = roles
        self.before_request(self.require_role)
        self.before_request(csrf.protect)

    def require_role(self) -> ResponseReturnValue | None:
        if self.roles is None:
            return None
        if not current_user.is_authenticated:
            return redirect_to_sign_in()
        if (role := get_portal_user().role) not in self.roles:
            raise ForbiddenError(f"role={role} may not open endpoint={request.endpoint}")
        return None


@dataclass(frozen=True)
class PortalIdentity:
    """A user in the interface that Flask-Login expects."""

    user: User
    is_authenticated = True
    is_active = True
    is_anonymous = False

    def get_id(self) -> str:
        return f"{self.user.id}:{self.user.credential_version}"


def load_identity(identity_id: str) -> PortalIdentity | None:
    user_id, credential_version = identity_id.split(":")
    user = db.session.get(User, UUID(user_id))
    if user and user.is_active and user.credential_version == int(credential_version):
        return PortalIdentity(user)
    return None


login_manager.user_loader(load_identity)


def get_portal_user() -> User:
    return cast(User, current_user.user)


def start_portal_session(user: User) -> None:
    session.clear()
    login_user(PortalIdentity(user))


def end_portal_session() -> None:
    logout_user()
    session.clear()


def can_open_endpoint(endpoint: str) -> bool:
    blueprint = cast(PortalBlueprint, current_app.blueprints[endpoint.rpartition(".")[0]])
    return blueprint.roles is None or get_portal_user().role in blueprint.roles
