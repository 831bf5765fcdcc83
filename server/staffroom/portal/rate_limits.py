"""Limits on password attempts and reset mail. Sign-ins that succeed are not counted."""

from flask import Response, request

from staffroom.extensions import limiter
from staffroom.portal.access import get_portal_user


def has_form_errors(response: Response) -> bool:
    return response.status_code == 422


def get_submitted_email() -> str:
    return request.form.get("email", "").strip().lower()


limit_failures_by_email = limiter.limit(
    "10 per 15 minutes", key_func=get_submitted_email, methods=["POST"], deduct_when=has_form_errors
)
limit_failures_by_address = limiter.limit(
    "100 per 15 minutes", methods=["POST"], deduct_when=has_form_errors
)
limit_failures_by_user = limiter.limit(
    "10 per 15 minutes",
    key_func=lambda: get_portal_user().email,
    methods=["POST"],
    deduct_when=has_form_errors,
)
limit_submissions_by_email = limiter.limit(
    "3 per 15 minutes", key_func=get_submitted_email, methods=["POST"]
)
limit_submissions_by_address = limiter.limit("100 per 15 minutes", methods=["POST"])
