"""Three weeks of routine dispatch messages, so that one channel has several pages."""

from itertools import cycle
from random import Random

from dev.demo.messaging.schemas import DemoMessage

CITIES = ["Bremen", "Rotterdam", "Antwerp", "Gdańsk", "Leipzig", "Aarhus", "Lübeck"]
CUSTOMERS = ["Nordlicht Foods", "Brandt & Söhne", "Velora", "Kestrel Tools", "Alster Papier"]
EXCHANGES = [
    [
        ("tom", "The {city} truck is running {minutes} minutes late, roadworks on the A1"),
        ("omar", "OK, I'll give dock {dock} to the next one in the queue"),
        ("tom", "Thanks, I've told the driver"),
    ],
    [
        ("priya", "Customs is holding the {customer} container. They want the packing list."),
        ("sofia", "It's in the shipment file, I'll forward it now"),
        ("priya", "Released. It can go out this afternoon."),
    ],
    [
        ("jose", "Forklift {dock} has a flat battery again"),
        ("marek", "Emre can look at it in {minutes} minutes. Take the spare until then."),
    ],
    [
        ("lena", "I'm one person short on the late shift tomorrow. Any takers?"),
        ("sofia", "I can stay until eight"),
        ("lena", "You're a star, it's in the plan"),
    ],
    [
        ("omar", "{count} pallets for {customer} are loaded and sealed"),
        ("maya", "Ahead of schedule, nice work"),
    ],
    [
        ("sofia", "{customer} asks whether we can collect {count} more pallets today"),
        ("tom", "Fatima comes back empty from {city}, she could stop there"),
        ("maya", "Do it, as long as she stays within her driving hours"),
        ("sofia", "Booked"),
    ],
    [
        ("jose", "Two cartons arrived wet at dock {dock}. I've noted it on the delivery slip."),
        ("maya", "Please set them aside, I'll call {customer}"),
    ],
    [
        ("jonas", "How is the {city} backlog looking?"),
        ("maya", "Down to {count} containers. We should be clear by tomorrow noon."),
        ("jonas", "Good, I'll let sales know"),
    ],
    [
        ("omar", "Has anyone seen the scanner from dock {dock}?"),
        ("jose", "On the charger in the break room"),
    ],
    [
        ("priya", "The export papers for {city} are signed and in the driver's tray"),
        ("tom", "Lars leaves in {minutes} minutes, I'll remind him"),
    ],
    [
        ("marek", "Trailer {count} is due for inspection, please don't plan it tomorrow"),
        ("tom", "Noted. I've moved the {customer} run to the rental."),
        ("marek", "Perfect"),
    ],
]


def generate_dispatch_history() -> list[DemoMessage]:
    generator = Random(1)
    exchanges = cycle(EXCHANGES)
    messages = []
    for weekday_count in range(18, 3, -1):
        for hour in (8, 11, 15):
            values = {
                "city": generator.choice(CITIES),
                "customer": generator.choice(CUSTOMERS),
                "dock": generator.randint(1, 6),
                "count": generator.randint(4, 24),
                "minutes": generator.choice([15, 20, 30, 45]),
            }
            minute = generator.randint(0, 30)
            for author, template in next(exchanges):
                minute += generator.randint(1, 7)
                sent_at = (weekday_count, f"{hour:02d}:{minute:02d}")
                body = template.format(**values)
                messages.append(DemoMessage(at=sent_at, author=author, body=body))
    return messages
