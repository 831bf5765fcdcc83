from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from staffroom.api.schemas import ApiInput, ApiModel, PageQuery
from staffroom.devices.models import DevicePlatform, SecurityLevel

EnrollmentStatus = Literal["pending", "active", "rejected"]


class EnrollmentInput(ApiInput):
    code: str = Field(max_length=40)
    public_key_pem: str = Field(max_length=1000)
    device_name: str | None = Field(default=None, max_length=100)
    platform: DevicePlatform | None = None
    security_level: SecurityLevel | None = None


class DeviceQuery(PageQuery):
    query: str = Field(default="", max_length=100)
    status: Literal["pending", "active", "removed"] | None = None
    platform: DevicePlatform | None = None
    security_level: SecurityLevel | None = None


class CodeDistributionInput(ApiInput):
    audience: Literal["without_device", "selected"]
    user_ids: list[UUID] = Field(default_factory=list)
    delivery: Literal["mail", "print"]


class EnrollmentResponse(ApiModel):
    device_id: UUID
    user_id: UUID
    status: EnrollmentStatus
    server_name: str
    verification_code: str


class EnrollmentStatusResponse(ApiModel):
    status: EnrollmentStatus


class SessionResponse(ApiModel):
    access_token: str
    expires_at: datetime


class DeviceRevokedEvent(ApiModel):
    device_id: UUID
