from wtforms import EmailField, PasswordField

from staffroom.accounts.schemas import (
    MIN_PASSWORD_LENGTH,
    EmailInput,
    NewPasswordInput,
    PasswordChangeInput,
    SignInInput,
)
from staffroom.portal.forms.base import PortalForm

EMAIL_FIELD = EmailField("Work email", render_kw={"autocomplete": "username"})
NEW_PASSWORD_FIELD = PasswordField(
    "New password",
    description=f"At least {MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.",
    render_kw={"autocomplete": "new-password"},
)


class SignInForm(PortalForm[SignInInput]):
    input_model = SignInInput

    email = EMAIL_FIELD
    password = PasswordField("Password", render_kw={"autocomplete": "current-password"})


class PasswordResetForm(PortalForm[EmailInput]):
    input_model = EmailInput

    email = EMAIL_FIELD


class NewPasswordForm(PortalForm[NewPasswordInput]):
    input_model = NewPasswordInput

    new_password = NEW_PASSWORD_FIELD


class PasswordChangeForm(PortalForm[PasswordChangeInput]):
    input_model = PasswordChangeInput

    current_password = PasswordField(
        "Current password", render_kw={"autocomplete": "current-password"}
    )
    new_password = NEW_PASSWORD_FIELD
