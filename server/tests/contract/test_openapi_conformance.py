"""Schemathesis sends each operation of openapi.json valid and invalid input, signed."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from pydantic_core import to_jsonable_python
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)
from werkzeug import Request

from tests.contract.routes import ALL_ROUTES, QUERIES, build_body

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# Each call can change the data, so Hypothesis cannot replay an example to shrink it.
GENERATION_SETTINGS = settings(
    max_examples=30,
    phases=[Phase.generate],
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)


def get_operation(route):
    method, path = route.split()
    return SCHEMA[path][method]


def create_signing_app(client):
    """Create a WSGI application that signs each request as `client` and forwards it."""

    @Request.application
    def forward_request(request):
        target = request.full_path.removesuffix("?")
        return client.send_request_body(
            request.method, target, request.get_data(), request.content_type
        )

    return forward_request


@st.composite
def generate_cases(draw, route, client, resource_ids):
    """Generate a call, and make some of its fields valid, so that it passes their checks."""
    operation = get_operation(route)
    has_input = len(operation.query) > 0 or len(operation.body) > 0
    modes = list(schemathesis.GenerationMode) if has_input else ["positive"]
    mode = schemathesis.GenerationMode(draw(st.sampled_from(modes)))
    path_parameters = {item.name: resource_ids[item.name] for item in operation.path_parameters}
    case = draw(operation.as_strategy(generation_mode=mode, path_parameters=path_parameters))

    valid_body = to_jsonable_python(build_body(route, client, resource_ids))
    for fields, valid_fields in [(case.query, QUERIES.get(route)), (case.body, valid_body)]:
        if isinstance(fields, dict) and valid_fields:
            generated_name = draw(st.sampled_from([None, *valid_fields]))
            fields.update(item for item in valid_fields.items() if item[0] != generated_name)
    return case


def test_document_has_every_route():
    labels = [result.ok().label for result in SCHEMA.get_all_operations()]

    assert sorted(labels) == sorted(ALL_ROUTES)


@pytest.mark.parametrize("route", ALL_ROUTES)
def test_responses_match_the_document(route, authorized_client, resource_ids):
    signing_app = create_signing_app(authorized_client)
    status_codes = set()

    @seed(1)
    @GENERATION_SETTINGS
    @given(generate_cases(route, authorized_client, resource_ids))
    def check_case(case):
        response = case.call(app=signing_app)
        status_codes.add(response.status_code)
        case.validate_response(response, checks=CHECKS)

    check_case()

    assert status_codes & {200, 204}
