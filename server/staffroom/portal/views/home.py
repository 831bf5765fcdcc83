from flask import redirect, url_for
from flask.typing import ResponseReturnValue

from staffroom.portal.access import ALL_ROLES, PortalBlueprint
from staffroom.portal.navigation import get_navigation

blueprint = PortalBlueprint("home", __name__, roles=ALL_ROLES)


@blueprint.get("/")
def redirect_to_start_page() -> ResponseReturnValue:
    """Redirect to the first page in the user's sidebar."""
    first_section = next(iter(get_navigation().values()))
    return redirect(url_for(first_section[0].endpoint))
