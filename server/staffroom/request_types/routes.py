from staffroom.devices.request_guards import create_signed_blueprint
from staffroom.request_types import queries
from staffroom.request_types.schemas import RequestTypePage

blueprint = create_signed_blueprint("request_types", __name__)


@blueprint.get("/request-types")
@blueprint.output(RequestTypePage)
def list_request_types() -> RequestTypePage:
    """List the types that can be requested."""
    return queries.list_request_types()
