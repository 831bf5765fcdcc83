from datetime import UTC, datetime

from tests.support.import_files import import_lines

HEADER = "email,name,carried-over days"
EXPIRY_DAY = datetime(2027, 3, 31, 12, tzinfo=UTC)
DAY_AFTER_EXPIRY = datetime(2027, 4, 1, 12, tzinfo=UTC)


def test_expired_carry_over_gives_a_warning(time_machine):
    time_machine.move_to(DAY_AFTER_EXPIRY)

    [warning] = import_lines(HEADER, "ada@acme.example,Ada,3").warnings

    assert warning.startswith("Carried-over days expired on 31 March 2027")


def test_carry_over_gives_no_warning_on_its_last_day(time_machine):
    time_machine.move_to(EXPIRY_DAY)

    assert import_lines(HEADER, "ada@acme.example,Ada,3").warnings == []


def test_carry_over_of_zero_gives_no_warning(time_machine):
    time_machine.move_to(DAY_AFTER_EXPIRY)

    assert import_lines(HEADER, "ada@acme.example,Ada,0").warnings == []
