from uuid import uuid4


def create_channel(client, title="operations", members=(), **fields):
    member_ids = [member.id for member in members]
    body = {"kind": "channel", "title": title, "memberIds": member_ids, **fields}
    return client.post("/conversations", json=body)


def open_dm(client, other_user):
    return client.post("/conversations", json={"kind": "dm", "memberIds": [other_user.id]})


def get_conversation(client, conversation_id):
    return client.get(f"/conversations/{conversation_id}").json


def mark_read(client, conversation_id, sequence_number):
    body = {"sequenceNumber": sequence_number}
    return client.post(f"/conversations/{conversation_id}/read", json=body)


def set_notification_level(client, conversation_id, level):
    body = {"notificationLevel": level}
    return client.put(f"/conversations/{conversation_id}/notification-level", json=body)


def send_message(client, conversation_id, body="Dock 4 is open", **fields):
    message = {"idempotencyKey": uuid4(), "body": body, **fields}
    return client.post(f"/conversations/{conversation_id}/messages", json=message)


def send_numbered_messages(client, conversation_id, count):
    """Send messages with the bodies "1" to `count`, and return them."""
    return [send_message(client, conversation_id, str(index + 1)).json for index in range(count)]


def send_reply(client, root, body="On my way"):
    return send_message(client, root["conversationId"], body, threadRootId=root["id"])


def add_reaction(client, message, emoji="👍"):
    return client.post(f"/messages/{message['id']}/reactions", json={"emoji": emoji})


def get_item_values(response, field_name):
    return [item[field_name] for item in response.json["items"]]


def get_display_names(users):
    return [user["displayName"] for user in users]


def get_refusal(response):
    return response.status_code, response.json["details"].get("reason")
