from dev.demo.messaging.seed import seed_messaging
from dev.demo.people import seed_people
from tests.support.clients import DeviceClient


def test_live_demo_shows_the_manager_three_unread_conversations():
    users = seed_people(is_live=True)
    seed_messaging(users, is_live=True)

    response = DeviceClient(users["maya"]).get("/conversations?filter=unread")

    assert [(item["title"], item["unreadCount"]) for item in response.json["items"]] == [
        ("operations", 6),
        ("Lena Fischer", 2),
        ("announcements", 1),
    ]
