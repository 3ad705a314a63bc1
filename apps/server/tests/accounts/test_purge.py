from datetime import timedelta
from unittest.mock import patch

import pytest

from sundue.accounts.tasks import purge_account
from sundue.auth.tasks import delete_expired_rows
from sundue.celery_app import BEAT_SCHEDULE
from sundue.integrations.file_storage import FileStorageUnavailableError
from sundue.models import metadata
from sundue.task_queue import TaskQueueUnavailableError
from tests.auth.builders import fetch_grant_code, start_authorization
from tests.builders import (
    complete_assignment,
    create_assignment,
    create_course,
    create_row,
    create_signed_in_client,
    create_user,
    pull_changes,
)
from tests.imports.builders import SAMPLE_PDF, create_import, upload_files
from tests.stored_rows import read_stored_rows
from tests.tutor.builders import create_conversation, encode_photo, send_message

NO_DATA = {"rows": {}, "file_keys": []}


def fill_account(client):
    course = create_course(client)
    for resource_type in ("sessions", "modules", "resources", "events"):
        create_row(client, resource_type, course)
    complete_assignment(client, create_assignment(client, course))
    client.delete(f"/assignments/{create_assignment(client, course)['id']}")
    create_import(client)
    send_message(client, create_conversation(client), photo=encode_photo())


@pytest.fixture
def filled_account(client, receive_code):
    receive_code("password_reset")
    fetch_grant_code(client)
    start_authorization(client)
    fill_account(client)


@pytest.fixture
def read_stored_data(database, file_storage):
    return lambda: {"rows": read_stored_rows(database), "file_keys": file_storage.list_keys()}


@pytest.fixture
def delete_and_purge(client, run_pending_tasks):
    def delete_account_and_run_tasks():
        client.delete("/account").raise_for_status()
        run_pending_tasks()

    return delete_account_and_run_tasks


@pytest.fixture
def run_beat_a_day_later(task_queue, run_pending_tasks, time_machine):
    def run_scheduled_tasks():
        time_machine.move_to(timedelta(days=1))
        for entry in BEAT_SCHEDULE.values():
            task_queue.enqueue(purge_account.app.tasks[entry["task"]])
        run_pending_tasks()

    return run_scheduled_tasks


def test_filled_account_has_a_row_in_every_table(database, filled_account):
    """A new table fails this test until `filled_account` covers it."""
    assert read_stored_rows(database).keys() == metadata.tables.keys() - {"account_purges"}


def test_filled_account_has_a_syllabus_and_a_photo(file_storage, filled_account):
    assert len(file_storage.list_keys()) == 2


def test_first_purge_leaves_only_rows_without_personal_data(
    filled_account, delete_and_purge, read_stored_data
):
    delete_and_purge()

    stored_data = read_stored_data()
    expected_tables = {"account_purges", "provider_authorizations", "rate_limit_counters"}
    assert stored_data["rows"].keys() == expected_tables
    assert stored_data["file_keys"] == []


def test_nothing_is_left_a_day_later(
    filled_account, delete_and_purge, run_beat_a_day_later, read_stored_data
):
    delete_and_purge()
    run_beat_a_day_later()

    assert read_stored_data() == NO_DATA


def test_nothing_is_left_after_the_file_storage_fails_once(
    file_storage, filled_account, delete_and_purge, run_beat_a_day_later, read_stored_data
):
    with (
        patch.object(file_storage, "delete_prefix", side_effect=FileStorageUnavailableError),
        pytest.raises(FileStorageUnavailableError),
    ):
        delete_and_purge()

    run_beat_a_day_later()

    assert read_stored_data() == NO_DATA


def test_purge_stays_scheduled_while_the_file_storage_fails(
    database, file_storage, delete_and_purge, run_beat_a_day_later
):
    delete_and_purge()

    with (
        patch.object(file_storage, "delete_prefix", side_effect=FileStorageUnavailableError),
        pytest.raises(FileStorageUnavailableError),
    ):
        run_beat_a_day_later()

    assert "account_purges" in read_stored_rows(database)


def test_nothing_is_left_after_a_deletion_while_the_broker_is_down(
    task_queue, filled_account, delete_and_purge, run_beat_a_day_later, read_stored_data
):
    with patch.object(task_queue, "enqueue", side_effect=TaskQueueUnavailableError):
        delete_and_purge()

    run_beat_a_day_later()

    assert read_stored_data() == NO_DATA


def test_nothing_is_left_after_a_deletion_during_an_upload(
    client, file_storage, delete_and_purge, run_beat_a_day_later, read_stored_data
):
    write_file = file_storage.write_file

    def delete_account_then_write(key, content):
        delete_and_purge()
        write_file(key, content)

    with patch.object(file_storage, "write_file", delete_account_then_write):
        upload_files(client, SAMPLE_PDF)
    run_beat_a_day_later()

    assert read_stored_data() == NO_DATA


def test_nothing_is_left_after_a_deletion_during_an_extraction(
    client,
    file_storage,
    run_pending_tasks,
    delete_and_purge,
    run_beat_a_day_later,
    read_stored_data,
):
    def delete_account_then_read(_key):
        delete_and_purge()
        return SAMPLE_PDF

    create_import(client)
    with patch.object(file_storage, "read_file", delete_account_then_read):
        run_pending_tasks()
    run_beat_a_day_later()

    assert read_stored_data() == NO_DATA


def test_nothing_is_left_after_a_deletion_during_a_tutor_reply(
    client, chat_model, delete_and_purge, run_beat_a_day_later, read_stored_data
):
    async def stream_across_the_deletion(_messages):
        yield "Subtract 3. "
        delete_and_purge()
        yield "What is left?"

    with patch.object(chat_model, "stream_reply", stream_across_the_deletion):
        send_message(client, create_conversation(client), photo=encode_photo())
    run_beat_a_day_later()

    assert read_stored_data() == NO_DATA


def test_purge_keeps_the_data_of_another_user(
    app, database, other_client, run_beat_a_day_later, read_stored_data
):
    fill_account(other_client)
    run_beat_a_day_later()
    expected_data = read_stored_data()
    client = create_signed_in_client(app, create_user(database))
    fill_account(client)

    client.delete("/account")
    run_beat_a_day_later()

    assert read_stored_data() == expected_data


def test_purge_task_ignores_an_active_account(user, client, course, task_queue, run_pending_tasks):
    task_queue.enqueue(purge_account, str(user.id))

    run_pending_tasks()

    assert pull_changes(client)["courses"] == [course]


def test_cleanup_keeps_rows_that_have_not_expired(filled_account, read_stored_data):
    expected_data = read_stored_data()

    delete_expired_rows()

    assert read_stored_data() == expected_data
