"""The demo company's requests. Nobody's annual leave exceeds 20 days, so any date can seed them."""

from typing import Literal, NamedTuple


class RequestPlan(NamedTuple):
    username: str
    type_code: str
    # In working days; 0 is the first working date from today on.
    start_offset: int
    day_count: int
    reason: str = ""
    outcome: Literal["pending", "with_hr", "approved", "rejected", "cancelled"] = "approved"
    comment: str | None = None
    destination: str | None = None
    half_day: bool = False
    # The minimum number of calendar days between the submission and the start.
    notice_days: int = 21
    # Moves the start to today, also when that is not a working date.
    starts_today: bool = False
    # Makes the first decision for a manager who is on leave at that time.
    delegate_username: str | None = None


TEST_SERVER_PLANS = [
    RequestPlan("omar", "remote", 3, 1, "Trying out the new app", "pending", notice_days=0),
    RequestPlan("maya", "annual", 30, 2, "Test request", comment="Looks good."),
]

MAYA_PLANS = [
    RequestPlan(
        "maya",
        "annual",
        27,
        5,
        "School holidays with the kids",
        "with_hr",
        comment="Enjoy! Sofia covers the weekly review.",
        notice_days=0,
    ),
    RequestPlan("maya", "remote", 4, 1, "Writing the quarterly plan", notice_days=9),
    RequestPlan("maya", "excused", -2, 1, "Moving house"),
    RequestPlan("maya", "annual", -5, 3, "Visiting my parents", notice_days=30),
    RequestPlan(
        "maya",
        "out_of_town",
        -18,
        2,
        "Port technology fair",
        "rejected",
        comment="We need you here for the stock count. Let's plan for the next one.",
        destination="Rotterdam",
    ),
    RequestPlan("maya", "annual", -32, 2, "A short break", "cancelled"),
    RequestPlan("maya", "sick", -45, 2, "Flu", comment="Get well soon.", notice_days=0),
    RequestPlan("maya", "annual", -115, 10, "Two weeks in Portugal"),
]

OPERATIONS_PLANS = [
    RequestPlan("omar", "annual", 7, 5, "My sister's wedding", "pending", notice_days=0),
    # Maya's approval is the only one it needs, so the status appears in chat at once.
    RequestPlan(
        "lena",
        "field",
        0,
        2,
        "Shift planning workshop at the terminal",
        "pending",
        destination="Hamburg",
        notice_days=0,
        starts_today=True,
    ),
    RequestPlan("omar", "field", -3, 1, "Container inspection", destination="East terminal"),
    RequestPlan("omar", "excused", -9, 1, "Dentist", half_day=True, notice_days=5),
    RequestPlan("omar", "annual", 44, 4, "Trip to Marseille", notice_days=80),
    RequestPlan(
        "omar", "remote", -14, 1, "", "rejected", comment="Two ships arrive that day, sorry."
    ),
    RequestPlan("omar", "unpaid", -28, 3, "Helping a friend move", "cancelled"),
    RequestPlan("priya", "annual", -2, 7, "Hiking in the Alps", comment="Enjoy the mountains!"),
    RequestPlan("tom", "remote", -1, 4, "Builders at home", notice_days=6),
    RequestPlan("tom", "annual", 7, 5, "Family visit", notice_days=35),
    RequestPlan("sofia", "annual", 7, 2, "A few days in Bologna", notice_days=30),
    RequestPlan("jose", "annual", 18, 5, "Seville", notice_days=40),
]

OTHER_PLANS = [
    RequestPlan("jonas", "out_of_town", 11, 3, "Carrier negotiations", destination="Antwerp"),
    RequestPlan("jonas", "annual", 37, 5, "Sailing course", "pending", notice_days=0),
    RequestPlan("jonas", "annual", -22, 4, "Cabin trip"),
    RequestPlan("aylin", "annual", 22, 3, "Visiting family in Izmir", notice_days=40),
    RequestPlan("aylin", "remote", 6, 1, "Salary review", "pending", notice_days=0),
    RequestPlan("aylin", "in_town", -7, 1, "Careers fair", destination="Chamber of Commerce"),
    RequestPlan("marek", "annual", 14, 3, "Renovating the kitchen", "pending", notice_days=0),
    RequestPlan("fatima", "annual", 12, 5, notice_days=30),
    RequestPlan("lars", "unpaid", 32, 10, "Caring for my father", "with_hr", notice_days=0),
    RequestPlan("kenji", "excused", 25, 1, "Graduation ceremony", notice_days=45),
    RequestPlan("hannah", "field", 0, 2, "Customer site visits", destination="Bremerhaven"),
]

DELEGATION_PLANS = [
    RequestPlan("marek", "annual", -1, 4, "Fishing trip"),
    RequestPlan("emre", "excused", 3, 1, "Driving test", "pending", notice_days=0),
    RequestPlan("maya", "remote", -20, 1, "Rail strike", notice_days=1, delegate_username="ingrid"),
]

LIVE_SERVER_PLANS = [*MAYA_PLANS, *OPERATIONS_PLANS, *OTHER_PLANS, *DELEGATION_PLANS]
