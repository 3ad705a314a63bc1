import json
from base64 import b64encode
from contextlib import contextmanager
from io import BytesIO
from uuid import uuid4

from PIL import Image
from sqlalchemy import update

from sundue.tutor.models import TutorQuota

QUESTION = "Can you help me solve 2x + 3 = 11?"


def create_conversation(client, **overrides):
    body = {"id": str(uuid4()), "title": "Solving for x", **overrides}
    response = client.post("/conversations", json=body)
    assert response.status_code == 201, response.text
    return response.json()


def get_conversation(client, conversation):
    return client.get(f"/conversations/{conversation['id']}").json()


def build_message_body(conversation, **overrides):
    settings = {key: conversation[key] for key in ("stepMode", "courseId", "assignmentId")}
    return {"id": str(uuid4()), "text": QUESTION, **settings, **overrides}


def post_message(client, conversation, **overrides):
    body = build_message_body(conversation, **overrides)
    return client.post(f"/conversations/{conversation['id']}/messages", json=body)


def send_message(client, conversation, **overrides):
    """Return the events of the whole stream."""
    response = post_message(client, conversation, **overrides)
    assert response.status_code == 200, response.text
    return list(parse_events(response))


@contextmanager
def open_stream(socket_client, conversation, **overrides):
    """Yield an iterator of events, and disconnect on exit."""
    body = build_message_body(conversation, **overrides)
    path = f"/conversations/{conversation['id']}/messages"
    with socket_client.stream("POST", path, json=body) as response:
        yield parse_events(response)


def parse_events(response):
    lines = response.iter_lines()
    return (json.loads(line.removeprefix("data:")) for line in lines if line.startswith("data:"))


def read_until(events, event_type):
    return next(event for event in events if event["type"] == event_type)


def list_messages(client, conversation):
    """Return the newest page, oldest first."""
    return client.get(f"/conversations/{conversation['id']}/messages").json()["messages"][::-1]


def list_transcript(client, conversation):
    return [(message["text"], message["status"]) for message in list_messages(client, conversation)]


def encode_photo(size=(40, 30), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, image_format, **save_options)
    return b64encode(output.getvalue()).decode()


def get_message_count(database, user):
    with database.begin() as session:
        return session.get(TutorQuota, user.id).message_count


def set_message_count(database, user, message_count):
    """Change the count of a user who has sent a message today."""
    with database.begin() as session:
        statement = update(TutorQuota).filter_by(user_id=user.id)
        session.execute(statement.values(message_count=message_count))
