"""The routes, commands and socket handlers of every feature."""

from apiflask import APIFlask

from staffroom.absences import routes as absence_routes
from staffroom.accounts import commands as account_commands
from staffroom.accounts import routes as account_routes
from staffroom.approvals import routes as approval_routes
from staffroom.attachments import routes as attachment_routes
from staffroom.balances import routes as balance_routes
from staffroom.calendars import commands as calendar_commands
from staffroom.calendars import routes as calendar_routes
from staffroom.company import commands as company_commands
from staffroom.devices import commands as device_commands
from staffroom.devices import routes as device_routes
from staffroom.employee_requests import routes as employee_request_routes
from staffroom.extensions import socketio
from staffroom.health import routes as health_routes
from staffroom.messaging.channels import routes as channel_routes
from staffroom.messaging.conversations import routes as conversation_routes
from staffroom.messaging.messages import routes as message_routes
from staffroom.messaging.reactions import routes as reaction_routes
from staffroom.messaging.threads import routes as thread_routes
from staffroom.messaging.typing_indicators.handlers import relay_typing
from staffroom.notifications import routes as notification_routes
from staffroom.realtime.handlers import connect_device
from staffroom.request_types import routes as request_type_routes
from staffroom.revocations import commands as revocation_commands

BLUEPRINTS = [
    absence_routes.blueprint,
    account_routes.blueprint,
    approval_routes.blueprint,
    attachment_routes.blueprint,
    attachment_routes.upload_blueprint,
    balance_routes.blueprint,
    calendar_routes.blueprint,
    channel_routes.blueprint,
    conversation_routes.blueprint,
    device_routes.blueprint,
    employee_request_routes.blueprint,
    health_routes.blueprint,
    message_routes.blueprint,
    notification_routes.blueprint,
    request_type_routes.blueprint,
    reaction_routes.blueprint,
    thread_routes.blueprint,
]

COMMAND_GROUPS = [
    account_commands.group,
    calendar_commands.group,
    company_commands.group,
    device_commands.group,
    revocation_commands.group,
]


def register_features(app: APIFlask) -> None:
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    for group in COMMAND_GROUPS:
        app.cli.add_command(group)
    socketio.on_event("connect", connect_device)
    socketio.on_event("typing", relay_typing)
