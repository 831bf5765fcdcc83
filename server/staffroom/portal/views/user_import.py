from base64 import urlsafe_b64encode
from io import BytesIO

from flask import render_template, request, url_for
from flask.typing import ResponseReturnValue
from pydantic import Base64UrlBytes, TypeAdapter

from staffroom.accounts.invitees import count_invitees
from staffroom.portal.access import get_portal_user
from staffroom.portal.formatting import format_count
from staffroom.portal.forms.import_files import UserFileForm
from staffroom.portal.responses import redirect_with_message, render_form_page, send_download
from staffroom.portal.uploads import create_import_blueprint
from staffroom.user_import import service
from staffroom.user_import.columns import COLUMNS, build_template
from staffroom.user_import.plan import ImportPlan, RowAction

CONTENT_ADAPTER = TypeAdapter(Base64UrlBytes)

blueprint = create_import_blueprint("user_import", __name__)


@blueprint.route("/people/import", methods=["GET", "POST"])
def preview_import() -> ResponseReturnValue:
    form = UserFileForm()
    if form.is_submitted():
        with form.capture_errors():
            content = form.read_file()
            plan = service.preview_import(content, actor=get_portal_user())
            return render_cell_errors(plan) if plan.errors else render_preview(plan, content)
    return render_form_page("user_import/upload.html", form)


@blueprint.post("/people/import/confirm")
def import_users() -> ResponseReturnValue:
    content = CONTENT_ADAPTER.validate_python(request.form["content"])
    plan = service.import_users(content, actor=get_portal_user())
    if plan.errors:
        return render_cell_errors(plan)
    return redirect_with_message(describe_result(plan), url_for(".show_next_steps"))


@blueprint.get("/people/import/next-steps")
def show_next_steps() -> ResponseReturnValue:
    return render_template("user_import/next_steps.html", invitee_count=count_invitees())


@blueprint.get("/people/import/template.csv")
def download_template() -> ResponseReturnValue:
    return send_download(BytesIO(build_template()), "people.csv", "text/csv")


def describe_result(plan: ImportPlan) -> str:
    sentences = [
        f"{verb} {format_count(len(rows), 'person', 'people')}."
        for verb, action in [("Added", RowAction.CREATE), ("Updated", RowAction.UPDATE)]
        if (rows := plan.list_rows(action))
    ]
    return " ".join(sentences) or "Everyone in this file was already up to date."


def render_preview(plan: ImportPlan, content: bytes) -> ResponseReturnValue:
    """The page embeds `content`, so that the server stores nothing until the confirmation."""
    return render_template(
        "user_import/preview.html",
        plan=plan,
        columns=COLUMNS,
        encoded_content=urlsafe_b64encode(content).decode(),
    )


def render_cell_errors(plan: ImportPlan) -> ResponseReturnValue:
    return render_template("user_import/errors.html", form=UserFileForm(), plan=plan), 422
