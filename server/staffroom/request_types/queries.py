from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from staffroom.api.pagination import RowPage, fetch_page
from staffroom.errors import NotFoundError
from staffroom.extensions import db
from staffroom.request_types.models import RequestType, RouteStep
from staffroom.request_types.schemas import RequestTypePage, RequestTypeQuery

ACTIVE_TYPES = select(RequestType).where(~RequestType.is_archived).order_by(RequestType.sort_index)
BALANCE_TYPES = ACTIVE_TYPES.where(RequestType.uses_balance)


def get_request_type(type_id: UUID) -> RequestType:
    request_type = db.session.get(RequestType, type_id)
    if request_type is None:
        raise NotFoundError(f"No request type has type_id={type_id}")
    return request_type


def find_request_type_by_code(code: str) -> RequestType | None:
    return db.session.scalar(select(RequestType).where(RequestType.code == code))


def get_request_type_by_code(code: str) -> RequestType:
    request_type = find_request_type_by_code(code)
    if request_type is None:
        raise NotFoundError(f"No request type has code={code!r}")
    return request_type


def list_request_types() -> RequestTypePage:
    return RequestTypePage(items=db.session.scalars(ACTIVE_TYPES).all(), next_cursor=None)


def list_types_with_rules(query: RequestTypeQuery) -> RowPage:
    statement = (
        select(RequestType)
        .filter_by(is_archived=query.is_archived)
        .options(
            selectinload(RequestType.route).joinedload(RouteStep.named_user),
            selectinload(RequestType.policies),
        )
    )
    return fetch_page(statement, order_by=[RequestType.sort_index], cursor=query.cursor)


def list_all_types() -> Sequence[RequestType]:
    return db.session.scalars(select(RequestType).order_by(RequestType.sort_index)).all()


def list_balance_types() -> Sequence[RequestType]:
    return db.session.scalars(BALANCE_TYPES).all()
