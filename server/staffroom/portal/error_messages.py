"""User-facing messages for validation errors."""

from pydantic_core import ErrorDetails

from staffroom.devices.code_distribution import MAX_PRINTED_CODE_COUNT
from staffroom.employee_requests.validation import (
    MAX_BACKDATING,
    MAX_DESTINATION_LENGTH,
    MAX_REASON_LENGTH,
    MAX_SPAN_DAYS,
)
from staffroom.errors import ErrorCode, ImportFileError, ServiceError, ValidationFailedError

DEFAULT_MESSAGE = "Check this value and try again."

# By the `reason` of a `ValidationFailedError`, and by the `code` of any other `ServiceError`.
SERVICE_ERROR_MESSAGES: dict[str, str] = {
    ErrorCode.ALREADY_DECIDED: "Already decided by someone else.",
    ErrorCode.INSUFFICIENT_BALANCE: "Their balance is too low. Adjust it, or choose another type.",
    ErrorCode.NO_WORKING_DAYS: "They don’t work on any of these days.",
    ErrorCode.REQUEST_OVERLAP: "They already have leave on some of these days.",
    "approver_already_asked": "Choose someone else: this person approved an earlier step.",
    "approver_inactive": "Choose someone whose account is active.",
    "approver_is_requester": "Choose someone else: nobody decides their own request.",
    "calendar_in_use": "This calendar is in use. Give its people another one first.",
    "code_taken": "Another type, active or archived, has this code.",
    "days_zero": "Enter more or less than 0.",
    "default_channel_private": "A default channel includes everyone, so it can’t also be private.",
    "destination_required": "This type needs a destination.",
    "destination_too_long": f"Use at most {MAX_DESTINATION_LENGTH} characters.",
    "email_taken": "Someone already has this email address.",
    "end_before_start": "Choose the first day or a later one.",
    "end_too_late": "Choose a day no later than the end of next year.",
    "half_day_not_allowed": "This type has no half days.",
    "last_admin": "Make someone else an administrator first. The company needs at least one.",
    "manager_cycle": "Choose someone else: people can’t report to themselves or their own team.",
    "member_unavailable": "One of these people has been deactivated.",
    "name_taken": "A calendar with this name already exists.",
    "no_balance": "This type no longer has a balance.",
    "no_holidays": "No holidays are known for this place. Import a calendar file instead.",
    "no_recipients": "Choose at least one person.",
    "own_request": "Send your own requests from the app.",
    "password_incorrect": "This isn’t your current password.",
    "reason_required": "Give a reason.",
    "reason_too_long": f"Use at most {MAX_REASON_LENGTH} characters.",
    "sign_in_failed": "The email or password is incorrect.",
    "span_too_long": f"A request can cover at most {MAX_SPAN_DAYS} days.",
    "start_too_early": f"Choose a day at most {MAX_BACKDATING.days} days ago.",
    "title_taken": "A channel with this name already exists.",
    "too_many_printed_codes": f"You can print up to {MAX_PRINTED_CODE_COUNT:,} codes at a time.",
    "type_archived": "This type is archived.",
    "user_deactivated": "This person’s account is deactivated.",
}

# By Pydantic's error type, optionally with a field name. Placeholders read the error's context.
INPUT_ERROR_MESSAGES = {
    "missing": "Fill in this field.",
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use at most {max_length} characters.",
    "too_short": "Choose at least {min_length}.",
    "too_long": "Choose at most {max_length}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "decimal_parsing": "Enter a number, such as 20 or 22.5.",
    "decimal_max_places": "Use at most {decimal_places} decimal places.",
    "int_parsing": "Enter a whole number.",
    "date_from_datetime_parsing": "Enter a valid date.",
    "enum": "Choose one of the options.",
    "literal_error": "Choose one of the options.",
    "approver_id.missing": "Choose a person.",
    "code.string_pattern_mismatch": "Use lowercase letters, digits and _, as in study_leave.",
    "email.string_pattern_mismatch": "Enter an email address, such as name@company.com.",
    "route.value_error": "Choose the person for each step with a named approver.",
    "time_zone.value_error": "Choose a time zone from the list.",
    "type_id.missing": "Choose a type.",
    "user_id.missing": "Choose a person.",
    "title.value_error": "Enter a name after the #.",
    "working_weekdays.missing": "Choose at least one day.",
}


def is_input_error(error: ServiceError) -> bool:
    """Whether `error` is about the submitted values, as opposed to a permission or the URL."""
    return error.status_code in (409, 422)


def describe_service_error(error: ServiceError) -> str:
    if isinstance(error, ImportFileError):
        return error.message
    key = error.reason if isinstance(error, ValidationFailedError) else error.code
    return SERVICE_ERROR_MESSAGES.get(key, DEFAULT_MESSAGE)


def describe_input_error(field_name: str, error: ErrorDetails) -> str:
    general_message = INPUT_ERROR_MESSAGES.get(error["type"], DEFAULT_MESSAGE)
    message = INPUT_ERROR_MESSAGES.get(f"{field_name}.{error['type']}", general_message)
    return message.format_map(error.get("ctx", {}))
