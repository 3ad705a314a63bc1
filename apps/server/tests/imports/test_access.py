import pytest

from tests.imports.builders import build_save_body, create_import


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("DELETE", ""), ("POST", "/retry"), ("POST", "/save")]
)
def test_another_users_import_is_not_found(other_client, ready_import, method, suffix):
    url = f"/imports/{ready_import['id']}{suffix}"

    assert other_client.request(method, url, json=build_save_body()).status_code == 404


def test_list_has_the_users_own_imports_newest_first(client, other_client):
    first, second = create_import(client), create_import(client)
    create_import(other_client)

    assert [item["id"] for item in client.get("/imports").json()] == [second["id"], first["id"]]


def test_discard_deletes_the_import_and_its_files(client, ready_import, file_storage):
    client.delete(f"/imports/{ready_import['id']}")

    assert client.get("/imports").json() == file_storage.list_keys() == []


def test_deleting_a_course_deletes_its_imports(client, course):
    create_import(client, courseId=course["id"])

    client.delete(f"/courses/{course['id']}")

    assert client.get("/imports").json() == []
