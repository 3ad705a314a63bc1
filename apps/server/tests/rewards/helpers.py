from tests.builders import complete_assignment, create_assignment


def format_october_noon(day):
    return f"2026-10-{day:02}T12:00:00-04:00"


def complete_new_task(client, course, completed_at, due_at=None):
    assignment = create_assignment(client, course, dueAt=due_at)
    return complete_assignment(client, assignment, completed_at).json()


def complete_tasks_on_days(client, course, october_days):
    return [complete_new_task(client, course, format_october_noon(day)) for day in october_days]


def get_profile(client):
    return client.get("/me").json()


def get_balance(client):
    return get_profile(client)["sunsetBalance"]


def list_entries(client):
    return client.get("/sunset-entries").json()


def list_amounts(client):
    return sorted((entry["reason"], entry["amount"]) for entry in list_entries(client))


def list_bonuses(client, reason):
    entries = [entry for entry in list_entries(client) if entry["reason"] == reason]
    return sorted((entry["threshold"], entry["amount"]) for entry in entries)
