from base64 import b64encode
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from sundue.tutor import photos
from sundue.tutor.quota import DAILY_MESSAGE_LIMIT
from sundue.tutor.replies import CONTEXT_PHOTO_COUNT, OMITTED_PHOTO_NOTE
from tests.chat_completions_server import ScriptedResponse
from tests.tutor.builders import (
    QUESTION,
    encode_photo,
    post_message,
    send_message,
    set_message_count,
)

MESSAGE_ID = str(uuid4())
PHOTO_PATH = f"/messages/{MESSAGE_ID}/photo"
EXIF_ROTATE_90 = 6


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def download_photo(client):
    return Image.open(BytesIO(client.get(PHOTO_PATH).content))


def build_image_part(client):
    encoded_photo = b64encode(client.get(PHOTO_PATH).content).decode()
    return {"type": "image_url", "image_url": {"url": f"data:image/jpeg;base64,{encoded_photo}"}}


def test_model_receives_stored_photo_with_text(client, conversation, model_server):
    send_message(client, conversation, id=MESSAGE_ID, photo=encode_photo())

    content = model_server.requests[0].body["messages"][-1]["content"]
    assert content == [build_image_part(client), {"type": "text", "text": QUESTION}]


def test_retry_without_upload_reuses_stored_photo(client, conversation, model_server):
    model_server.responses.append(ScriptedResponse(status_code=500))
    send_message(client, conversation, id=MESSAGE_ID, text="", photo=encode_photo())

    send_message(client, conversation, id=MESSAGE_ID, text="")

    assert model_server.requests[1].body["messages"][-1]["content"] == [build_image_part(client)]


def test_older_photo_is_replaced_with_note(client, conversation, model_server):
    for _ in range(CONTEXT_PHOTO_COUNT + 1):
        send_message(client, conversation, photo=encode_photo())

    oldest_message = model_server.requests[-1].body["messages"][1]
    assert oldest_message["content"] == f"{OMITTED_PHOTO_NOTE} {QUESTION}"


def test_metadata_is_removed(client, conversation):
    photo = encode_photo(exif=build_exif(ExifTags.Base.Artist, "Robin"), comment="Robin")

    send_message(client, conversation, id=MESSAGE_ID, photo=photo)

    assert b"Robin" not in client.get(PHOTO_PATH).raise_for_status().content


def test_orientation_is_applied(client, conversation):
    photo = encode_photo((40, 30), exif=build_exif(ExifTags.Base.Orientation, EXIF_ROTATE_90))

    send_message(client, conversation, id=MESSAGE_ID, photo=photo)

    assert download_photo(client).size == (30, 40)


def test_large_png_becomes_smaller_jpeg(client, conversation):
    send_message(client, conversation, id=MESSAGE_ID, photo=encode_photo((4096, 1024), "PNG"))

    photo = download_photo(client)
    assert (photo.format, photo.size) == ("JPEG", (2048, 512))


@pytest.mark.parametrize(
    "photo",
    [
        pytest.param(b64encode(b"%PDF-1.7").decode(), id="not an image"),
        pytest.param(encode_photo((400, 300))[:1200], id="truncated"),
        pytest.param("a", id="not base64"),
    ],
)
def test_unreadable_photo_is_field_error(client, conversation, photo):
    response = post_message(client, conversation, photo=photo)

    assert (response.status_code, response.json()["fieldErrors"][0]["field"]) == (422, "photo")


def test_photo_over_pixel_limit_is_refused(client, conversation, monkeypatch):
    monkeypatch.setattr(photos, "MAX_PIXEL_COUNT", 40 * 30 - 1)

    assert post_message(client, conversation, photo=encode_photo((40, 30))).status_code == 422


def test_photo_requires_token(client, anonymous_client, conversation):
    send_message(client, conversation, id=MESSAGE_ID, photo=encode_photo())

    assert anonymous_client.get(PHOTO_PATH).status_code == 401


def test_other_users_photo_is_not_found(client, other_client, conversation):
    send_message(client, conversation, id=MESSAGE_ID, photo=encode_photo())

    assert other_client.get(PHOTO_PATH).status_code == 404


def test_repeated_upload_stores_one_file(client, conversation, file_storage):
    send_message(client, conversation, id=MESSAGE_ID, photo=encode_photo())

    send_message(client, conversation, id=MESSAGE_ID, photo=encode_photo())

    assert len(file_storage.list_keys()) == 1


def test_refused_message_leaves_no_file(client, conversation, database, user, file_storage):
    send_message(client, conversation)
    set_message_count(database, user, DAILY_MESSAGE_LIMIT)

    post_message(client, conversation, photo=encode_photo())

    assert file_storage.list_keys() == []


def test_deleting_conversation_deletes_its_photos(client, conversation, file_storage):
    send_message(client, conversation, photo=encode_photo())

    client.delete(f"/conversations/{conversation['id']}")

    assert file_storage.list_keys() == []
