from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Exists, exists, func, or_, select

from staffroom.accounts.models import User
from staffroom.api.pagination import PAGE_SIZE, RowPage, fetch_page
from staffroom.database import contains_text
from staffroom.devices.models import ENROLLED_STATUSES, Device, DeviceStatus
from staffroom.devices.schemas import DeviceQuery
from staffroom.errors import NotFoundError
from staffroom.extensions import db


def list_devices(query: DeviceQuery, page_size: int = PAGE_SIZE) -> RowPage:
    statement = select(Device)
    if query.query:
        statement = statement.join(Device.user).where(
            or_(
                contains_text(User.display_name, query.query),
                contains_text(Device.name, query.query),
                Device.verification_code == query.query.replace(" ", ""),
            )
        )
    if query.status == "removed":
        statement = statement.where(Device.status.not_in(ENROLLED_STATUSES))
    elif query.status:
        statement = statement.where(Device.status == query.status)
    if query.platform:
        statement = statement.where(Device.platform == query.platform)
    if query.security_level:
        statement = statement.where(Device.security_level == query.security_level)
    return fetch_page(
        statement,
        order_by=[Device.created_at, Device.id],
        cursor=query.cursor,
        descending=True,
        page_size=page_size,
    )


def list_user_devices(user: User) -> Sequence[Device]:
    """List the enrolled devices of `user`, then the most recent of the others."""
    return db.session.scalars(
        select(Device)
        .where(Device.user_id == user.id)
        .order_by(Device.status.not_in(ENROLLED_STATUSES), Device.created_at.desc())
        .limit(PAGE_SIZE)
    ).all()


def get_user_device(device_id: UUID, user: User) -> Device:
    device = db.session.get(Device, device_id)
    if device is None or device.user_id != user.id:
        raise NotFoundError(f"user_id={user.id} has no device with device_id={device_id}")
    return device


def count_pending_devices() -> int:
    statement = select(func.count()).where(Device.status == DeviceStatus.PENDING)
    return db.session.execute(statement).scalar_one()


def list_users_without_device() -> Sequence[User]:
    statement = select(User).where(User.is_active, ~has_device(ENROLLED_STATUSES))
    return db.session.scalars(statement.order_by(User.display_name)).all()


def count_users_without_device() -> int:
    statement = select(func.count(User.id)).where(User.is_active, ~has_device(ENROLLED_STATUSES))
    return db.session.execute(statement).scalar_one()


def has_device(statuses: Collection[DeviceStatus]) -> Exists:
    """Build the condition that the enclosing query's user has a device in one of `statuses`."""
    return exists().where(Device.user_id == User.id, Device.status.in_(statuses))
