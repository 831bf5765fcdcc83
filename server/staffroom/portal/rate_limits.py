"""Limits on password attempts and reset mail. Sign-ins that succeed are not counted."""

from flask import Response, request

from staffroom.extensions import limiter
from staffroom.portal.access import get_portal_user


def has_form_errors(response: Response) -> bool:
    return response.status_code == 422


def get_submitted_email() -> str:
    return request.form.get("email", "").strip().lower()


def clear_attempts(email: str) -> None:
    """Reset the current page's count for `email`, after a correct password."""
    for limit in limiter.current_limits:
        if email in limit.request_args:
            limiter.limiter.clear(limit.limit, *limit.request_args)


# These two count an attempt before its password is checked, so that concurrent ones count too.
limit_attempts_by_email = limiter.limit(
    "10 per 15 minutes", key_func=get_submitted_email, methods=["POST"]
)
limit_attempts_by_user = limiter.limit(
    "10 per 15 minutes", key_func=lambda: get_portal_user().email, methods=["POST"]
)
limit_failures_by_address = limiter.limit(
    "100 per 15 minutes", methods=["POST"], deduct_when=has_form_errors
)
limit_submissions_by_email = limiter.limit(
    "3 per 15 minutes", key_func=get_submitted_email, methods=["POST"]
)
limit_submissions_by_address = limiter.limit("100 per 15 minutes", methods=["POST"])
