import pytest

from tests.builders import create_course, create_module, create_row, patch_row, pull_changes

pytestmark = pytest.mark.parametrize("resource_type", ["assignments", "resources"])


@pytest.fixture
def module(client, course):
    return create_module(client, course)


def test_item_links_to_a_module_of_its_course(client, course, module, resource_type):
    item = create_row(client, resource_type, course)

    response = patch_row(client, resource_type, item, moduleId=module["id"])

    assert response.json()["moduleId"] == module["id"]


def test_module_deletion_delivers_its_items_without_the_link(client, course, module, resource_type):
    item = create_row(client, resource_type, course, moduleId=module["id"])
    cursor = pull_changes(client)["cursor"]

    client.delete(f"/modules/{module['id']}")

    assert pull_changes(client, cursor)[resource_type] == [item | {"moduleId": None}]


def test_new_item_drops_its_link_to_a_deleted_module(client, course, module, resource_type):
    client.delete(f"/modules/{module['id']}")

    item = create_row(client, resource_type, course, moduleId=module["id"])

    assert item["moduleId"] is None


def test_edit_drops_its_link_to_a_deleted_module(client, course, module, resource_type):
    item = create_row(client, resource_type, course)
    client.delete(f"/modules/{module['id']}")

    edited = patch_row(client, resource_type, item, moduleId=module["id"], title="Kept").json()

    assert (edited["moduleId"], edited["title"]) == (None, "Kept")


def test_link_to_a_module_of_another_course_is_dropped(client, module, resource_type):
    other_course = create_course(client, name="Chemistry")

    item = create_row(client, resource_type, other_course, moduleId=module["id"])

    assert item["moduleId"] is None
