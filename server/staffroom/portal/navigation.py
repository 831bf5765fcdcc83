"""The sidebar. An item is listed for the roles that its blueprint admits."""

from collections.abc import Callable
from typing import NamedTuple

from flask import request, url_for

from staffroom.devices.queries import count_pending_devices
from staffroom.portal.access import can_open_endpoint


class NavigationItem(NamedTuple):
    label: str
    icon_name: str
    endpoint: str
    get_badge_count: Callable[[], int] | None = None

    @property
    def is_current(self) -> bool:
        return f"{request.path}/".startswith(f"{url_for(self.endpoint)}/")


SECTIONS = {
    "Company": [
        NavigationItem("Overview", "home", "portal.overview.show_overview"),
        NavigationItem("People", "users", "portal.users.list_users"),
    ],
    "Leave and duty": [
        NavigationItem("Requests", "inbox", "portal.employee_requests.list_requests"),
        NavigationItem("Balances", "pie-chart", "portal.balances.list_balances"),
        NavigationItem("Payroll", "file-text", "portal.payroll.list_months"),
        NavigationItem("Request types", "tag", "portal.request_types.list_types"),
        NavigationItem("Calendars", "calendar", "portal.calendars.list_calendars"),
    ],
    "Administration": [
        NavigationItem(
            "All devices", "shield", "portal.devices.list_devices", count_pending_devices
        ),
        NavigationItem("Channels", "hash", "portal.channels.list_channels"),
        NavigationItem("Audit log", "list", "portal.audit.list_events"),
        NavigationItem("Settings", "settings", "portal.company.edit_company"),
    ],
    "Security": [
        NavigationItem("Devices", "smartphone", "portal.security.list_devices"),
        NavigationItem("Password", "key", "portal.security.change_password"),
    ],
}


def get_navigation() -> dict[str, list[NavigationItem]]:
    """Return the current user's items by section title."""
    return {
        title: visible_items
        for title, items in SECTIONS.items()
        if (visible_items := [item for item in items if can_open_endpoint(item.endpoint)])
    }
