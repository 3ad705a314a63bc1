from tests.builders import RESOURCE_TYPES, create_course, create_row
from tests.imports.builders import create_import
from tests.tutor.builders import create_conversation, encode_photo, send_message


def create_row_ids(client, run_pending_tasks):
    """Returns the id of one new row in each collection, keyed by its path segment."""
    course = create_course(client, name="Chemistry")
    conversation = create_conversation(client)
    rows = {
        **{
            type_: create_row(client, type_, course)
            for type_ in RESOURCE_TYPES
            if type_ != "courses"
        },
        "courses": course,
        "imports": create_import(client),
        "conversations": conversation,
        "messages": send_message(client, conversation, photo=encode_photo())[0]["message"],
    }
    run_pending_tasks()
    return {collection: row["id"] for collection, row in rows.items()}
