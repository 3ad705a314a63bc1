from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from sundue.accounts.deletion import purge_user_data
from sundue.accounts.models import AccountPurge
from sundue.services import get_worker_services


@shared_task(name="accounts.purge_account")
def purge_account(user_id: str) -> None:
    purge_user_data(get_worker_services(), UUID(user_id))


@shared_task(name="accounts.repeat_purges")
def repeat_purges() -> None:
    """Enqueue every unfinished purge. This also retries those that failed or were lost."""
    services = get_worker_services()
    with services.database.begin() as session:
        user_ids = session.scalars(select(AccountPurge.user_id)).all()
    for user_id in user_ids:
        services.task_queue.enqueue(purge_account, str(user_id))
