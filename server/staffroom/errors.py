"""Errors that services raise. The API, the portal and the CLI each present them."""

from enum import StrEnum, auto
from typing import Any


class ErrorCode(StrEnum):
    DEVICE_REVOKED = auto()
    DEVICE_PENDING = auto()
    DEVICE_REJECTED = auto()
    DEVICE_UNKNOWN = auto()
    SIGNATURE_INVALID = auto()
    CLOCK_SKEW = auto()
    NONCE_REUSED = auto()
    TOKEN_INVALID = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    ALREADY_DECIDED = auto()
    PAYLOAD_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    ENROLLMENT_CODE_INVALID = auto()
    INSUFFICIENT_BALANCE = auto()
    REQUEST_OVERLAP = auto()
    NO_WORKING_DAYS = auto()
    NO_APPROVER = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class ServiceError(Exception):
    """A refused operation. `message` is technical; clients choose their words from `code`."""

    status_code: int
    code: ErrorCode

    def __init__(self, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.details = details or {}


class AuthenticationError(ServiceError):
    status_code = 401

    def __init__(
        self, code: ErrorCode, message: str, details: dict[str, Any] | None = None
    ) -> None:
        super().__init__(message, details)
        self.code = code


class ForbiddenError(ServiceError):
    status_code = 403
    code = ErrorCode.FORBIDDEN


class NotFoundError(ServiceError):
    """The resource does not exist, or the caller may not see it."""

    status_code = 404
    code = ErrorCode.NOT_FOUND


class AlreadyDecidedError(ServiceError):
    status_code = 409
    code = ErrorCode.ALREADY_DECIDED


class PayloadTooLargeError(ServiceError):
    status_code = 413
    code = ErrorCode.PAYLOAD_TOO_LARGE


class ValidationFailedError(ServiceError):
    """The value of `field` breaks the rule that `reason` identifies, such as `end_before_start`."""

    status_code = 422
    code = ErrorCode.VALIDATION_FAILED

    def __init__(self, message: str, *, field: str, reason: str) -> None:
        super().__init__(message, {"fields": {field: [message]}, "reason": reason})
        self.field = field
        self.reason = reason


class ImportFileError(ValidationFailedError):
    """An import file is refused as a whole. `message` gives its author the cause and the fix."""

    def __init__(self, message: str) -> None:
        super().__init__(message, field="file", reason="file_invalid")


class EnrollmentCodeInvalidError(ServiceError):
    status_code = 422
    code = ErrorCode.ENROLLMENT_CODE_INVALID


class InsufficientBalanceError(ServiceError):
    status_code = 422
    code = ErrorCode.INSUFFICIENT_BALANCE


class RequestOverlapError(ServiceError):
    status_code = 422
    code = ErrorCode.REQUEST_OVERLAP


class NoWorkingDaysError(ServiceError):
    status_code = 422
    code = ErrorCode.NO_WORKING_DAYS


class NoApproverError(ServiceError):
    status_code = 422
    code = ErrorCode.NO_APPROVER


class ServiceUnavailableError(ServiceError):
    status_code = 503
    code = ErrorCode.SERVICE_UNAVAILABLE
